import { FlashList } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { EventListSkeleton } from '@/components/events/EventListSkeleton';
import { EventRow } from '@/components/events/EventRow';
import { NoSearchResults } from '@/components/search/NoSearchResults';
import { RegionResults } from '@/components/search/RegionResults';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StateMessage } from '@/components/ui/StateMessage';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { MAX_QUERY_LENGTH } from '@/domain/search/queryMatching';
import { useSearch } from '@/hooks/search/useSearch';
import { useSearchListProps } from '@/hooks/search/useSearchListProps';
import { useAppStore } from '@/hooks/useAppContext';
import { useOpenEvent } from '@/hooks/useOpenEvent';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/tokens';

const SKELETON_ROW_COUNT = 4;

export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation();
  const openEvent = useOpenEvent();
  const [text, setText] = useState('');
  // The field shows each keystroke before the results for it are computed.
  const query = useDeferredValue(text);
  const { status, correction, regions, events } = useSearch(query);
  const listProps = useSearchListProps<QuakeEvent>(query);
  const isRangeLoaded = useAppStore('customRange', state => state.status === 'loaded');
  const isEmpty = regions.length === 0 && events.length === 0;

  const handleEventPress = useCallback(
    (event: QuakeEvent) => {
      Keyboard.dismiss();
      openEvent(event.id);
    },
    [openEvent],
  );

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

  const header = (
    <View style={styles.header}>
      {status === 'indexing' && <EventListSkeleton rowCount={SKELETON_ROW_COUNT} />}
      {status === 'suggestions' && isEmpty && (
        <StateMessage
          icon="map"
          title={t('search.start.title')}
          message={t('search.start.message')}
        />
      )}
      {status === 'results' && isEmpty && (
        <NoSearchResults query={query} onClear={() => setText('')} />
      )}
      {correction && !isEmpty && (
        <AppText color="secondaryText" style={styles.correction}>
          {t('search.correction', { correction })}
        </AppText>
      )}
      {regions.length > 0 && (
        <RegionResults
          title={t(status === 'results' ? 'search.regions' : 'search.mostActive')}
          results={regions}
        />
      )}
      {events.length > 0 && (
        <SectionHeader
          title={t('search.earthquakes')}
          detail={t(isRangeLoaded ? 'search.rangeResultCount' : 'search.cachedResultCount', {
            count: events.length,
          })}
        />
      )}
    </View>
  );

  return (
    <Screen barContent={field}>
      <FlashList
        {...listProps}
        data={events}
        keyExtractor={event => event.id}
        renderItem={({ item, index }) => (
          <RowGroup isStart={index === 0} isEnd={index === events.length - 1}>
            <EventRow event={item} onPress={handleEventPress} />
          </RowGroup>
        )}
        ListHeaderComponent={header}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  correction: { marginBottom: -spacing.md },
  header: { gap: spacing.xl, paddingVertical: spacing.sm },
});
