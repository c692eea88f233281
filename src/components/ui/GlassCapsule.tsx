import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { sizes } from '@/theme/tokens';

import { GlassPanel } from './GlassPanel';

/** A row of controls over the globe, such as `plain` icon buttons. */
export function GlassCapsule({ style, ...viewProps }: ViewProps): ReactElement {
  return (
    <GlassPanel
      borderRadius={sizes.touchTarget / 2}
      style={[styles.capsule, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  capsule: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
});
