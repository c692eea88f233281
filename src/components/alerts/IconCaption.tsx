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
      <View style={styles.icon}>
        <Icon name={icon} size={typography.caption.fontSize} color={color} />
      </View>
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', gap: spacing.xs, flexShrink: 1 },
  icon: { height: typography.caption.lineHeight, justifyContent: 'center' },
  text: { flexShrink: 1 },
});
