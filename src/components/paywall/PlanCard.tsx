import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { getMonthlyPrice, type Plan } from '@/domain/plans';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/textFormat';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

import { Caption } from '../ui/AppText';

const CARD_MIN_HEIGHT = 96;
const CHECK_SIZE = 20;

interface PlanCardProps {
  plan: Plan;
  savingPercent: number;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PlanCard({
  plan,
  savingPercent,
  isSelected,
  isDisabled,
  onPress,
}: PlanCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPrice } = useFormatters();
  const name = t(`paywall.plan.${plan.id}.name`);
  const saving = savingPercent > 0 && t('paywall.saving', { percent: savingPercent });
  const detail =
    plan.id === 'monthly'
      ? t('paywall.billedMonthly')
      : t('paywall.pricePerMonth', { price: formatPrice(getMonthlyPrice(plan), plan.currency) });
  const borderColor = isSelected ? colors.accent : colors.hairline;

  return (
    <ScalePressable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinDetails(name, plan.displayPrice, detail, saving)}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.group, borderColor }]}
    >
      <View style={styles.header}>
        <AppText variant="row" isCompact>
          {name}
        </AppText>
        {isSelected ? (
          <View style={[styles.check, { backgroundColor: colors.accent }]}>
            <Icon name="check" size={14} color="onAccent" />
          </View>
        ) : (
          <View style={[styles.check, styles.unchecked, { borderColor: colors.secondaryText }]} />
        )}
      </View>
      <AppText variant="headline" isCompact numberOfLines={1} adjustsFontSizeToFit>
        {plan.displayPrice}
      </AppText>
      <Caption isCompact>{detail}</Caption>
      {saving && (
        <View style={[styles.saving, { backgroundColor: colors.accent }]}>
          <AppText variant="label" color="onAccent" isCompact>
            {saving}
          </AppText>
        </View>
      )}
    </ScalePressable>
  );
}

export function PlanCardSkeleton(): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.card, { backgroundColor: colors.group, borderColor: colors.hairline }]}>
      <SkeletonBlock width="40%" height={14} />
      <SkeletonBlock width="55%" height={22} />
      <SkeletonBlock width="70%" height={12} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    minHeight: CARD_MIN_HEIGHT,
    justifyContent: 'space-between',
    padding: spacing.md,
    borderWidth: 2,
    borderRadius: radii.card,
  },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  check: {
    width: CHECK_SIZE,
    height: CHECK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  unchecked: { borderWidth: 2 },
  // Sits on the border, because a narrow card has no space for it beside the name.
  saving: {
    position: 'absolute',
    top: -(spacing.sm + spacing.xxs),
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.round,
  },
});
