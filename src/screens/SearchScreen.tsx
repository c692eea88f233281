import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CoverageNotice } from '@/components/events/CoverageNotice';
import { EventListSkeleton } from '@/components/events/EventList';
import { EventRow } from '@/components/events/EventRow';
import { PastSearchResults } from '@/components/history/PastSearchResults';
import { PlaceResults } from '@/components/search/PlaceResults';
import { RegionResults } from '@/components/search/RegionResults';
import {
  CorrectionNote,
  NoSearchResults,
  TownLoadFailure,
} from '@/components/search/SearchNotices';
import { useSearch } from '@/components/search/useSearch';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StateMessage } from '@/components/ui/StateMessage';
import { parsePastQuery } from '@/domain/archive/pastSearch';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { MAX_QUERY_LENGTH } from '@/domain/search/queryMatching';
import { EMPTY_RESULTS, hasResults, type SearchResults } from '@/domain/search/searchCatalog';
import { useFilterCoverage } from '@/hooks/filters/useFilterCoverage';
import { useFilterSummary } from '@/hooks/filters/useFilterSummary';
import { useSearchListProps } from '@/hooks/search/useSearchListProps';
import { useNowUtc } from '@/hooks/useNowUtc';
import { spacing } from '@/theme/tokens';

const SKELETON_ROW_COUNT = 4;

interface PlacesAndRegionsProps {
  query: string;
  results: SearchResults | null;
  onClear: () => void;
}

function PlacesAndRegions({ query, results, onClear }: PlacesAndRegionsProps): ReactElement {
  const { t } = useTranslation();
  const filterSummary = useFilterSummary();
  if (!results) {
    return <EventListSkeleton rowCount={SKELETON_ROW_COUNT} />;
  }
  if (!hasResults(results)) {
    return query === '' ? (
      <StateMessage
        icon="map"
        title={t('search.start.title')}
        message={t('search.start.message')}
      />
    ) : (
      <NoSearchResults query={query} onClear={onClear} />
    );
  }
  const { correction, coordinates, regions, towns, isTownQuery } = results;
  const places = (
    <PlaceResults coordinates={coordinates} towns={towns} query={correction ?? query} />
  );
  return (
    <>
      {correction && (
        <View style={styles.correction}>
          <CorrectionNote correction={correction} />
        </View>
      )}
      {isTownQuery && places}
      {regions.length > 0 && (
        <RegionResults
          title={t(query === '' ? 'search.mostActive' : 'search.regions')}
          detail={filterSummary}
          results={regions}
        />
      )}
      {!isTownQuery && places}
    </>
  );
}

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  // The field shows each keystroke before the results for it are computed.
  const query = useDeferredValue(text.trim());
  const pastQuery = parsePastQuery(query, useNowUtc());
  const { results, retryTownLoad } = useSearch(pastQuery ? '' : query);
  const coverage = useFilterCoverage();
  const listProps = useSearchListProps<QuakeEvent>(query);
  const { events, hiddenEvents } = results ?? EMPTY_RESULTS;
  const listedEvents = useMemo(() => events.concat(hiddenEvents), [events, hiddenEvents]);

  function renderEvent({ item, index }: ListRenderItemInfo<QuakeEvent>): ReactElement {
    const isHidden = index >= events.length;
    const group = isHidden ? hiddenEvents : events;
    return (
      <>
        {item === group[0] && (
          <View style={styles.groupHeader}>
            <SectionHeader
              title={t(index === 0 ? 'search.earthquakes' : 'search.otherEarthquakes')}
              detail={t(isHidden ? 'search.hiddenCount' : 'search.filteredCount', {
                count: group.length,
              })}
            />
          </View>
        )}
        <RowGroup isStart={item === group[0]} isEnd={item === group.at(-1)}>
          <EventRow event={item} />
        </RowGroup>
      </>
    );
  }

  const field = (
    <SearchField
      label={t('search.field')}
      placeholder={t('search.placeholder')}
      value={text}
      maxLength={MAX_QUERY_LENGTH}
      autoFocus
      onChangeText={setText}
    />
  );

  if (pastQuery) {
    return (
      <Screen barContent={field}>
        <PastSearchResults {...pastQuery} query={query} onClear={() => setText('')} />
      </Screen>
    );
  }
  return (
    <Screen barContent={field}>
      <FlashList
        {...listProps}
        data={listedEvents}
        keyExtractor={event => event.id}
        renderItem={renderEvent}
        ListHeaderComponent={
          <View style={styles.header}>
            <CoverageNotice coverage={coverage} />
            {retryTownLoad && <TownLoadFailure onRetry={retryTownLoad} />}
            <PlacesAndRegions query={query} results={results} onClear={() => setText('')} />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  correction: { marginBottom: -spacing.md },
  header: { gap: spacing.xl, paddingTop: spacing.sm },
  groupHeader: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
});
