import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionCard } from '@/components/eventSheet/SheetSection';
import { useClassLabels } from '@/components/legend/ColorScale';
import { RegionResults } from '@/components/search/RegionResults';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { TRENDS_MIN_MAGNITUDE, type Trends } from '@/domain/archive/trends';
import { DEPTH_CLASSES } from '@/domain/event/depthClass';
import { DEFAULT_CRITERIA, type FilterCriteria } from '@/domain/filters/filter';
import { getMagnitudeClassIndex } from '@/domain/magnitude';
import { useFormatters } from '@/hooks/useFormatters';
import { DEPTH_COLORS, getMagnitudeColor } from '@/theme/dataColors';
import { radii, spacing } from '@/theme/tokens';

import { Caption } from '../ui/AppText';
import { UsualRangeGauge } from './UsualRangeGauge';

const MIN_COUNT_WIDTH = 40;
const COUNTED_CRITERIA: FilterCriteria = {
  ...DEFAULT_CRITERIA,
  period: '30d',
  magMin: TRENDS_MIN_MAGNITUDE,
  sources: ['US'],
};

function MagnitudeRow({
  minMagnitude,
  ...comparison
}: Trends['magnitudeClasses'][number]): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const magnitude = useClassLabels('magnitude')[getMagnitudeClassIndex(minMagnitude)];
  const { count, usualLow, usualHigh } = comparison;
  return (
    <SectionCard accessible style={styles.magnitudeRow}>
      <View style={styles.texts}>
        <AppText variant="row">{t('event.magnitude', { magnitude })}</AppText>
        <Caption>{t('trends.usualRange', { usualLow, usualHigh })}</Caption>
      </View>
      <View style={styles.gauge}>
        <UsualRangeGauge comparison={comparison} color={getMagnitudeColor(minMagnitude)} />
      </View>
      <AppText variant="section" align="right" isCompact style={styles.count}>
        {formatNumber(count)}
      </AppText>
    </SectionCard>
  );
}

function DepthCard({ depthCounts }: Pick<Trends, 'depthCounts'>): ReactElement {
  const { t } = useTranslation();
  const labels = useClassLabels('depth');
  const classes = DEPTH_CLASSES.map((name, index) => ({
    name,
    count: depthCounts[index],
    label: labels[index],
    backgroundColor: DEPTH_COLORS[index],
  }));
  return (
    <Card accessible style={styles.depthCard}>
      <View style={styles.depthBar}>
        {classes
          .filter(({ count }) => count > 0)
          .map(({ name, count, backgroundColor }) => (
            <View key={name} style={[styles.dot, { flexGrow: count, backgroundColor }]} />
          ))}
      </View>
      <View style={styles.depthLegend}>
        {classes.map(({ name, count, label, backgroundColor }) => (
          <View key={name}>
            <View style={styles.depthName}>
              <View style={[styles.dot, { backgroundColor }]} />
              <AppText variant="label">{t(`trends.depths.${name}`, { count })}</AppText>
            </View>
            <Caption style={styles.depthRange}>{label}</Caption>
          </View>
        ))}
      </View>
    </Card>
  );
}

/** The last 30 days by magnitude, depth and region. `period` names those days. */
export function RecentSections({
  trends,
  period,
}: {
  trends: Trends;
  period: string;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <Section title={t('trends.byMagnitude')} detail={period}>
        <RowGroup>
          {trends.magnitudeClasses.map(magnitudeClass => (
            <MagnitudeRow key={magnitudeClass.minMagnitude} {...magnitudeClass} />
          ))}
        </RowGroup>
      </Section>
      {trends.total.count > 0 && (
        <Section title={t('trends.depths.title')} detail={period}>
          <DepthCard depthCounts={trends.depthCounts} />
        </Section>
      )}
      {trends.activeRegions.length > 0 && (
        <RegionResults
          title={t('trends.mostActive')}
          detail={period}
          results={trends.activeRegions}
          criteria={COUNTED_CRITERIA}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  magnitudeRow: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  texts: { flex: 3 },
  gauge: { flex: 2 },
  count: { minWidth: MIN_COUNT_WIDTH },
  depthCard: { gap: spacing.md },
  depthBar: { flexDirection: 'row', gap: spacing.xxs },
  depthLegend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  depthName: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  depthRange: { paddingLeft: spacing.md },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.round },
});
