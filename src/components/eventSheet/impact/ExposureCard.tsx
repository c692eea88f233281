import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IntensityBadge } from '@/components/intensity/IntensityBadge';
import { AppText } from '@/components/ui/AppText';
import {
  findHeadlineExposure,
  listLevelExposures,
  type Exposure,
  type LevelExposure,
} from '@/domain/impact/exposure';
import { useFormatters } from '@/hooks/useFormatters';
import { formatPopulation, formatShaking } from '@/i18n/eventFormat';
import { joinDetails } from '@/i18n/textFormat';
import { INTENSITY_COLORS } from '@/theme/impactColors';
import { spacing } from '@/theme/tokens';

import { SectionCard } from '../SheetSection';
import { ValueBar } from '../ValueBar';

function LevelRow({
  level,
  peopleCount,
  isUndercounted,
  maxCount,
}: LevelExposure & { maxCount: number }): ReactElement {
  const { t } = useTranslation();
  const population = formatPopulation(peopleCount, useFormatters());
  const people = isUndercounted
    ? t('impact.exposure.lowerBound', { people: population })
    : population;
  return (
    <View
      accessible
      aria-label={joinDetails(formatShaking({ level }), t('impact.spokenPeople', { people }))}
      style={styles.row}
    >
      <IntensityBadge level={level} size="tile" />
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText>{t(`shaking.level.${level}`)}</AppText>
          <AppText variant="label">{people}</AppText>
        </View>
        <ValueBar fraction={peopleCount / maxCount} color={INTENSITY_COLORS[level].fill} />
      </View>
    </View>
  );
}

/** The people at each intensity. */
export function ExposureCard({ exposure }: { exposure: Exposure }): ReactElement | null {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const headline = findHeadlineExposure(exposure);
  if (!headline) {
    return null;
  }
  const levels = listLevelExposures(exposure);
  const maxCount = Math.max(...levels.map(({ peopleCount }) => peopleCount));
  return (
    <SectionCard style={styles.card}>
      <AppText variant="row">
        {t(`impact.exposure.${headline.isUndercounted ? 'atLeast' : 'about'}.${headline.level}`, {
          people: formatPopulation(headline.peopleCount, formatters),
        })}
      </AppText>
      {levels.map(row => (
        <LevelRow key={row.level} {...row} maxCount={maxCount} />
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingLeft: spacing.xs },
  content: { flex: 1, gap: spacing.xs },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
