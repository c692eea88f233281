import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { spacing } from '@/theme/tokens';

const BENEFITS = [
  { key: 'playback', icon: 'play-circle' },
  { key: 'depth', icon: 'box' },
  { key: 'filters', icon: 'sliders' },
  { key: 'alerts', icon: 'bell' },
  { key: 'refresh', icon: 'zap' },
  { key: 'glass', icon: 'droplet' },
] as const;

export function BenefitList(): ReactElement {
  const { t } = useTranslation();
  // In landscape the column runs under the notch, so that the artwork reaches the edge.
  const paddingHorizontal = Math.max(spacing.lg, useSafeAreaInsets().left);

  return (
    <View role="list" style={[styles.list, { paddingHorizontal }]}>
      {BENEFITS.map(({ key, icon }) => (
        <View key={key} role="listitem" style={styles.benefit}>
          <Icon name={icon} />
          <AppText variant="row" style={styles.text}>
            {t(`paywall.benefit.${key}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    maxWidth: '100%',
    alignSelf: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xl,
  },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flexShrink: 1 },
});
