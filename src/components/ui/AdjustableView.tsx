import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AdjustableViewProps extends Pick<ViewProps, 'accessibilityHint' | 'children' | 'style'> {
  label: string;
  valueText: string;
  onAdjust: (stepCount: 1 | -1) => void;
}

/** Presents its children to screen readers as one slider. */
export function AdjustableView({
  label,
  valueText,
  onAdjust,
  ...viewProps
}: AdjustableViewProps): ReactElement {
  return (
    // iOS derives its adjustable trait from "adjustable" only, not from role="slider".
    // No numeric range: with one, screen readers announce a percentage in place of valueText.
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={event =>
        onAdjust(event.nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      {...viewProps}
    />
  );
}
