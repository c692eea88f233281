import type { TextStyle } from 'react-native';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { inner: 4, badge: 12, field: 16, card: 20, sheet: 28, round: 999 } as const;

export const sizes = {
  touchTarget: 48,
  /** Panels and sheets beside the globe. */
  maxPanelWidth: 420,
  /** The content column of a full screen. */
  maxContentWidth: 640,
} as const;

export const opacities = { disabled: 0.4, pressed: 0.7 } as const;

export const typography = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
  headline: { fontSize: 22, lineHeight: 27, fontWeight: '700', letterSpacing: -0.3 },
  section: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  button: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  row: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
  body: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 13.5, lineHeight: 18, fontWeight: '500' },
  caption: { fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Limits on the system's text size multiplier. */
export const fontScaleLimits = {
  /** Text that can wrap and scroll. */
  content: 2,
  /** Text over the globe or inside a control of fixed size. */
  compact: 1.3,
} as const;

export const springs = {
  press: { mass: 1, stiffness: 1400, damping: 67 },
  panel: { mass: 1, stiffness: 700, damping: 48 },
  large: { mass: 1, stiffness: 300, damping: 31 },
} as const;

export const FADE_DURATION_MS = 160;
/** A panel's spring and a screen's transition have both ended after this time. */
export const TRANSITION_DURATION_MS = 400;
export const PRESSED_SCALE = 0.97;
