import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

interface PanelCardProps {
  leading?: ReactNode;
  title: string;
  detail: string;
  trailing?: ReactNode;
}

/** The card inside a panel over the globe. */
export function PanelCard({ leading, title, detail, trailing }: PanelCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.group }]}>
      {leading}
      <View style={[styles.texts, !leading && styles.indented]}>
        <AppText variant="row" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {detail}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.card,
  },
  texts: { flex: 1 },
  indented: { paddingLeft: spacing.sm },
});
