import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDepthClass } from '@/domain/event/depthClass';
import type { Shaking } from '@/domain/event/shaking';
import type { Report } from '@/domain/quakeEvent';
import { useFormatters } from '@/hooks/useFormatters';
import { formatShakingWithBasis } from '@/i18n/eventFormat';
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

interface EventTilesProps {
  report: Report;
  peakShaking: Shaking | null;
}

export function EventTiles({ report, peakShaking }: EventTilesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.tiles}>
      <DepthTile depthKm={report.depthKm} />
      <DistanceTile epicenter={report} />
      {peakShaking && (
        <FactTile
          aria-label={joinDetails(t('shaking.peak'), formatShakingWithBasis(peakShaking))}
          label={t('shaking.peak')}
          value={peakShaking.level}
          suffix={t(`shaking.shortBasis.${peakShaking.basis}`)}
          caption={t(`shaking.level.${peakShaking.level}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
