import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { ThemeColors } from '@/theme/themes';
import { spacing, typography } from '@/theme/tokens';

interface IconCaptionProps {
  icon: IconName;
  text: string;
  color?: keyof ThemeColors;
}

export function IconCaption({
  icon,
  text,
  color = 'secondaryText',
}: IconCaptionProps): ReactElement {
  return (
    <View style={styles.caption}>
      <Icon name={icon} size={typography.caption.fontSize} color={color} />
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, flexShrink: 1 },
  text: { flexShrink: 1 },
});
