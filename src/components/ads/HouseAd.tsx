import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/app/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { joinDetails } from '@/i18n/textFormat';
import type { AdSlotProps } from '@/services/services';
import { useTheme } from '@/theme/ThemeContext';
import { radii, sizes, spacing } from '@/theme/tokens';

import { Caption } from '../ui/AppText';

/** The free tier's banner. It advertises Pro, so the app needs no ad network. */
export function HouseAd({ onUpgradePress }: AdSlotProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tonalFill = { backgroundColor: colors.tonalFill };

  return (
    <ScalePressable
      aria-label={joinDetails(
        t('paywall.houseAd.badge'),
        t('paywall.houseAd.message'),
        t('paywall.houseAd.action'),
      )}
      onPress={() => onUpgradePress()}
      style={[styles.banner, { backgroundColor: colors.background }]}
      testID="house-ad"
    >
      <AppIcon size={32} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="label" numberOfLines={1} style={styles.title}>
            {t('paywall.title')}
          </AppText>
          <View style={[styles.badge, tonalFill]}>
            <Caption>{t('paywall.houseAd.badge')}</Caption>
          </View>
        </View>
        <Caption>{t('paywall.houseAd.message')}</Caption>
      </View>
      <View style={[styles.action, tonalFill]}>
        <AppText variant="label">{t('paywall.houseAd.action')}</AppText>
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
  },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
  badge: { paddingHorizontal: spacing.xs, borderRadius: radii.inner },
  action: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.round },
});
