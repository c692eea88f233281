import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IntensityBadge } from '@/components/intensity/IntensityBadge';
import { getDepthClass } from '@/domain/event/depthClass';
import { isShakeMapAtSea, type Shaking } from '@/domain/event/shaking';
import type { Report } from '@/domain/quakeEvent';
import { useIsNarrowSheet } from '@/hooks/event/useIsNarrowSheet';
import { useFormatters } from '@/hooks/useFormatters';
import { formatShaking, formatSpokenIntensity } from '@/i18n/eventFormat';
import { joinDetails } from '@/i18n/textFormat';
import { spacing } from '@/theme/tokens';

import { DistanceTile } from './DistanceTile';
import { FactTile } from './FactTile';

function DepthTile({ depthKm }: Pick<Report, 'depthKm'>): ReactElement {
  const { t } = useTranslation();
  const { formatDistanceValue, unitLabel } = useFormatters();
  const label = t('event.depth.label');

  if (depthKm === null) {
    return (
      <FactTile label={label} value={t('event.depth.noValue')} caption={t('event.depth.unknown')} />
    );
  }
  const isAboveSeaLevel = depthKm < 0;
  return (
    <FactTile
      label={label}
      value={isAboveSeaLevel ? formatDistanceValue(-depthKm, 1) : formatDistanceValue(depthKm)}
      suffix={unitLabel}
      caption={t(`event.depth.${isAboveSeaLevel ? 'aboveSeaLevel' : getDepthClass(depthKm)}`)}
    />
  );
}

function PeakShakingTile({ shaking }: { shaking: Shaking }): ReactElement {
  const { t } = useTranslation();
  const { level, basis } = shaking;
  return (
    <FactTile
      aria-label={joinDetails(
        t('shaking.peak'),
        formatShaking(shaking),
        formatSpokenIntensity(level),
        t(`shaking.basis.${basis}`),
      )}
      label={t('shaking.peak')}
      badge={<IntensityBadge level={level} size="tile" />}
      suffix={t(`shaking.shortBasis.${basis}`)}
      caption={t(`shaking.level.${level}`)}
    />
  );
}

interface EventTilesProps {
  event: Report;
  displayedReport: Report;
  peakShaking: Shaking | null;
}

export function EventTiles({ event, displayedReport, peakShaking }: EventTilesProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowSheet();
  return (
    <View style={[styles.tiles, isNarrow && styles.narrowTiles]}>
      <DepthTile depthKm={displayedReport.depthKm} />
      <DistanceTile epicenter={displayedReport} />
      {peakShaking && <PeakShakingTile shaking={peakShaking} />}
      {!peakShaking && isShakeMapAtSea(event) && (
        <FactTile label={t('shaking.peak')} caption={t('shaking.mapAtSea')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  narrowTiles: { gap: spacing.xs },
});
