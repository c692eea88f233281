import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CorrectionNote } from '@/components/search/SearchNotices';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { loadRegionIndex } from '@/data/regions';
import { searchPastEvents, type PastQuery } from '@/domain/archive/pastSearch';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { useSearchListProps } from '@/hooks/search/useSearchListProps';
import { useTownIndex } from '@/hooks/search/useTownIndex';
import { useArchiveResult } from '@/hooks/useArchive';
import { useFormatters } from '@/hooks/useFormatters';
import { useGazetteer } from '@/hooks/useGazetteer';
import { spacing } from '@/theme/tokens';

import { EventList } from '../events/EventList';
import { NoSearchResults } from '../search/SearchNotices';
import { ArchiveNotice } from './ArchiveNotice';
import { HISTORY_MIN_MAGNITUDE } from './useLocalHistory';

interface PastSearchResultsProps extends PastQuery {
  /** As typed. */
  query: string;
  onClear: () => void;
}

/** Search's results for a query with a year. */
export function PastSearchResults({
  query,
  year,
  placeText,
  onClear,
}: PastSearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const {
    formatZonedTime,
    locale: { language },
  } = useFormatters();
  const gazetteer = useGazetteer();
  const { townIndex, hasFailed } = useTownIndex();
  const listProps = useSearchListProps<QuakeEvent>(query);
  const { result, ...load } = useArchiveResult(
    'century',
    useCallback(
      centuryEvents => {
        const sources = { language, regionIndex: loadRegionIndex(language), townIndex, gazetteer };
        return searchPastEvents(centuryEvents, { year, placeText }, sources);
      },
      [year, placeText, language, townIndex, gazetteer],
    ),
    { includesEmsc: true, keepsPreviousResult: true },
  );
  const events = result?.events ?? [];
  const isComplete = load.status === 'complete';
  const magnitude = HISTORY_MIN_MAGNITUDE;

  const header =
    isComplete && events.length === 0 && (townIndex || hasFailed) ? (
      <NoSearchResults
        query={query}
        message={t('history.search.noResults', { magnitude })}
        onClear={onClear}
      />
    ) : (
      <View style={styles.header}>
        {!isComplete && (
          <RowGroup>
            <ArchiveNotice load={load} />
          </RowGroup>
        )}
        {result?.correction && events.length > 0 && (
          <CorrectionNote correction={result.correction} />
        )}
        {events.length > 0 && (
          <SectionHeader
            title={t('history.search.title', {
              year: formatZonedTime(events[0].timeUtc, 'year', 'UTC'),
            })}
            detail={t('history.search.count', { count: events.length, magnitude })}
          />
        )}
      </View>
    );
  return <EventList {...listProps} events={events} ListHeaderComponent={header} />;
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingVertical: spacing.sm },
});
