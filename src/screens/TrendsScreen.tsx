import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EventRow } from '@/components/events/EventRow';
import { ArchiveNotice } from '@/components/history/ArchiveNotice';
import { MonthSection } from '@/components/trends/MonthSection';
import { RecentSections } from '@/components/trends/RecentSections';
import { VerdictCard } from '@/components/trends/VerdictCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { loadRegions } from '@/data/regions';
import { computeTrends, TRENDS_MIN_MAGNITUDE, type Trends } from '@/domain/archive/trends';
import { isCatalogLoading } from '@/domain/catalog/catalogStatus';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { DAY_MS, type TimeRange } from '@/domain/time';
import { useAppStore } from '@/hooks/useAppContext';
import { useArchiveResult } from '@/hooks/useArchive';
import { useCsvExport } from '@/hooks/useCsvExport';
import { useFormatters } from '@/hooks/useFormatters';
import { useNowUtc } from '@/hooks/useNowUtc';
import type { Steps } from '@/scheduling/steps';
import { radii } from '@/theme/tokens';

/** Of the verdict, the monthly chart and the magnitude rows. */
const SKELETON_HEIGHTS = [150, 236, 184];

function selectTrends(events: readonly QuakeEvent[], range: TimeRange): Steps<Trends> {
  return computeTrends(events, range, loadRegions());
}

function TrendsContent({ trends, onRetry }: { trends: Trends; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDeviceTime, formatZonedTime } = useFormatters();
  const nowUtc = useNowUtc();
  const isUpdating = useAppStore('catalog', state => isCatalogLoading(state, ['US']));
  const { isExporting, exportEvents } = useCsvExport('trends');
  const endDate =
    nowUtc - trends.toUtc > DAY_MS ? formatDeviceTime(trends.toUtc, 'dayMonth') : null;

  return (
    <>
      {endDate && !isUpdating && (
        <Banner
          icon="wifi-off"
          title={t('trends.outdated', { date: endDate })}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      )}
      <VerdictCard trends={trends} endDate={endDate} />
      {trends.months.length > 0 && <MonthSection months={trends.months} total={trends.total} />}
      <RecentSections
        trends={trends}
        period={endDate ? t('trends.pastPeriod', { date: endDate }) : t('trends.period')}
      />
      {trends.largestEvents.length > 0 && (
        <Section
          title={t('trends.largest', { year: formatZonedTime(trends.toUtc, 'year', 'UTC') })}
        >
          <RowGroup>
            {trends.largestEvents.map(event => (
              <EventRow key={event.id} event={event} />
            ))}
          </RowGroup>
        </Section>
      )}
      <Button
        variant="filled"
        icon="download"
        label={t('trends.export.action')}
        isLoading={isExporting}
        isDisabled={trends.earthquakes.length === 0}
        onPress={() => exportEvents(trends.earthquakes)}
      />
    </>
  );
}

export function TrendsScreen(): ReactElement {
  const { t } = useTranslation();
  const refreshCatalog = useAppStore('catalog', state => state.refreshCatalog);
  const { result: trends, ...load } = useArchiveResult('twoYears', selectTrends);

  function retryUpdate(): void {
    refreshCatalog();
    load.resumeLoad();
  }

  return (
    <ScrollScreen
      title={t('trends.title')}
      subtitle={t('trends.subtitle', { magnitude: TRENDS_MIN_MAGNITUDE })}
      scrollViewProps={{ testID: 'trends-screen' }}
    >
      {trends && load.status === 'complete' ? (
        <TrendsContent trends={trends} onRetry={retryUpdate} />
      ) : (
        <RowGroup>
          <ArchiveNotice load={load} />
        </RowGroup>
      )}
      {load.status === 'loading' &&
        SKELETON_HEIGHTS.map(height => (
          <SkeletonBlock key={height} width="100%" height={height} borderRadius={radii.card} />
        ))}
    </ScrollScreen>
  );
}
