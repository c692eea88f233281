import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { spacing } from '@/theme/tokens';

const BENEFITS = [
  { id: 'playback', icon: 'play-circle' },
  { id: 'depth', icon: 'box' },
  { id: 'history', icon: 'clock' },
  { id: 'trends', icon: 'bar-chart-2' },
  { id: 'filters', icon: 'sliders' },
  { id: 'alerts', icon: 'bell' },
  { id: 'noAds', icon: 'zap' },
] as const;

export type BenefitId = (typeof BENEFITS)[number]['id'];

interface BenefitListProps {
  /** Comes first, and dims the others. */
  featuredId?: BenefitId;
}

export function BenefitList({ featuredId }: BenefitListProps): ReactElement {
  const { t } = useTranslation();
  // In landscape the column runs under the notch, so that the artwork reaches the edge.
  const paddingHorizontal = Math.max(spacing.lg, useSafeAreaInsets().left);
  const benefits = [
    ...BENEFITS.filter(({ id }) => id === featuredId),
    ...BENEFITS.filter(({ id }) => id !== featuredId),
  ];

  return (
    <View role="list" style={[styles.list, { paddingHorizontal }]}>
      {benefits.map(({ id, icon }) => {
        const color = featuredId && id !== featuredId ? 'secondaryText' : 'text';
        return (
          <View key={id} accessible role="listitem" style={styles.benefit}>
            <Icon name={icon} size={18} color={color} />
            <AppText variant="row" color={color} style={styles.text}>
              {t(`paywall.benefit.${id}`)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    maxWidth: '100%',
    alignSelf: 'center',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xl,
  },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flexShrink: 1 },
});
