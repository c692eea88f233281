import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';
import { radii } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';

const ICON_TO_DISC_RATIO = 0.45;

interface IconDiscProps {
  icon: IconName;
  size?: number;
  isFilled?: boolean;
}

/** A decorative icon on a tonal or filled circle. */
export function IconDisc({ icon, size = 40, isFilled = false }: IconDiscProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isFilled ? colors.accent : colors.tonalFill;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon
        name={icon}
        size={Math.round(size * ICON_TO_DISC_RATIO)}
        color={isFilled ? 'onAccent' : 'text'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
