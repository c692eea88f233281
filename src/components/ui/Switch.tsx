import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '@/theme/tokens';

import { ScalePressable } from './ScalePressable';
import { SwitchIndicator } from './SwitchIndicator';

interface SwitchProps {
  /** The accessible name. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch beside another control. When the whole row toggles, use `SwitchRow`. */
export function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
  return (
    <ScalePressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <SwitchIndicator isOn={isOn} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
