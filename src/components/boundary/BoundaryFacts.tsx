import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FactTile } from '@/components/eventSheet/FactTile';
import { StatusRow } from '@/components/globe/StatusRow';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { loadBoundaryLines } from '@/data/plateBoundaries';
import { MIN_MAGNITUDE } from '@/domain/magnitude';
import { countEventsAfter, SOURCES } from '@/domain/quakeEvent';
import {
  ACTIVITY_RADIUS_KM,
  summarizeActivity,
  type BoundaryActivity,
} from '@/domain/tectonics/boundaryActivity';
import type { BoundaryPoint } from '@/domain/tectonics/boundaryPoint';
import { DAY_MS } from '@/domain/time';
import { useAppStore } from '@/hooks/useAppContext';
import { useCoverage } from '@/hooks/useCoverage';
import { useFormatters } from '@/hooks/useFormatters';
import { useNowUtc } from '@/hooks/useNowUtc';
import { useTimeSlicedResult } from '@/hooks/useTimeSlicedResult';
import { spacing } from '@/theme/tokens';

const PERIOD_MS = 30 * DAY_MS;

function TileSkeleton(): ReactElement {
  return (
    <Card style={styles.skeleton}>
      <SkeletonBlock width="70%" height={12} />
      <SkeletonBlock width="45%" height={23} />
      <SkeletonBlock width="80%" height={12} />
    </Card>
  );
}

interface ActivityTilesProps extends BoundaryActivity {
  /** False while `eventCount` is a lower bound. */
  isComplete: boolean;
}

function ActivityTiles({ eventCount, largestEvent, isComplete }: ActivityTilesProps): ReactElement {
  const { t } = useTranslation();
  const { formatDeviceTime, formatDistance, formatMagnitude, formatNumber } = useFormatters();
  const noValue = t('layers.boundary.noValue');
  const count = formatNumber(eventCount);
  const partialCount = eventCount > 0 ? t('layers.scale.andAbove', { value: count }) : noValue;
  return (
    <>
      <FactTile
        label={t('layers.boundary.activity')}
        value={isComplete ? count : partialCount}
        caption={t('layers.boundary.within', { distance: formatDistance(ACTIVITY_RADIUS_KM) })}
      />
      {largestEvent ? (
        <FactTile
          label={t('layers.boundary.largest')}
          value={t('layers.boundary.magnitude', {
            magnitude: formatMagnitude(largestEvent.magnitude),
          })}
          caption={formatDeviceTime(largestEvent.timeUtc, 'dayMonth')}
        />
      ) : (
        <FactTile
          label={t('layers.boundary.largest')}
          value={noValue}
          caption={t(`layers.boundary.${isComplete ? 'noneReported' : 'notLoaded'}`)}
        />
      )}
    </>
  );
}

/** The plates' speed at the chosen point, and the month's earthquakes along the whole boundary. */
export function BoundaryFacts({
  boundary: { id, type, plates },
}: {
  boundary: BoundaryPoint;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const events = useAppStore('catalog', state => state.events);
  const toUtc = useNowUtc();
  const fromUtc = toUtc - PERIOD_MS;
  const coverage = useCoverage({ fromUtc, toUtc, sources: SOURCES, minMagnitude: MIN_MAGNITUDE });
  const activity = useTimeSlicedResult(
    useCallback(() => {
      const lines = loadBoundaryLines().filter(line => line.id === id);
      return summarizeActivity(lines, events.slice(0, countEventsAfter(events, fromUtc)));
    }, [id, events, fromUtc]),
  );

  return (
    <>
      <View style={styles.tiles}>
        {plates && (
          <FactTile
            label={t(`layers.boundary.rates.${type}`)}
            value={formatNumber(plates.speedMmPerYear)}
            suffix={t('layers.boundary.rateUnit')}
            caption={t('layers.boundary.perYear')}
          />
        )}
        {activity && (coverage.status !== 'loading' || activity.eventCount > 0) ? (
          <ActivityTiles {...activity} isComplete={coverage.status === 'complete'} />
        ) : (
          <>
            <TileSkeleton />
            <TileSkeleton />
          </>
        )}
      </View>
      {coverage.status === 'incomplete' && (
        <StatusRow message={t('layers.boundary.incomplete')}>
          <Chip label={t('common.retry')} onPress={coverage.retryLoad} />
        </StatusRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  skeleton: { flexGrow: 1, flexBasis: 90, padding: spacing.md },
});
