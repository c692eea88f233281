import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EventListSkeleton } from '@/components/events/EventList';
import { EventRow } from '@/components/events/EventRow';
import { ListHeader } from '@/components/list/ListHeader';
import { useEventsWhileVisible, useListItems } from '@/components/list/useListItems';
import { IconButton } from '@/components/ui/IconButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StateMessage } from '@/components/ui/StateMessage';
import { isDayHeader, type ListItem } from '@/domain/list/dayHeaders';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { DAY_MS } from '@/domain/time';
import { getStartOfDayUtc } from '@/domain/timeZone';
import { useResultState } from '@/hooks/filters/useResultState';
import { useScreenScroll } from '@/hooks/layout/useScreenScroll';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useProAccess } from '@/hooks/useProAccess';
import { spacing } from '@/theme/tokens';

const SKELETON_ROW_COUNT = 8;

function DayHeader({ dayStartUtc }: { dayStartUtc: number }): ReactElement {
  const { t } = useTranslation();
  const { formatDeviceTime } = useFormatters();
  const todayStartUtc = useAppStore('time', state =>
    getStartOfDayUtc(state.nowUtc, state.timeZone),
  );
  // Rounded, because a day has 23 or 25 hours when the clocks change.
  const daysAgo = Math.round((todayStartUtc - dayStartUtc) / DAY_MS);
  const relativeName: string | undefined = [t('list.today'), t('list.yesterday')][daysAgo];
  return (
    <View style={styles.header}>
      <SectionHeader
        title={relativeName ?? formatDeviceTime(dayStartUtc, 'weekday')}
        detail={formatDeviceTime(dayStartUtc, relativeName ? 'weekdayDate' : 'date')}
      />
    </View>
  );
}

/** The List's loading, error and empty states. */
function ListPlaceholder(): ReactElement | null {
  const { isLoading, notice } = useResultState();
  if (isLoading) {
    return <EventListSkeleton rowCount={SKELETON_ROW_COUNT} />;
  }
  return notice ? <StateMessage {...notice} /> : null;
}

function getItemType(item: ListItem): string {
  return isDayHeader(item) ? 'dayHeader' : 'event';
}

/** Memoized, because its parent renders whenever the List is covered or uncovered. */
const ListContent = memo(({ events }: { events: readonly QuakeEvent[] }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPro, runWithPro } = useProAccess();
  const { isTitleHidden, scrollProps } = useScreenScroll();
  const { items, sortOrder, changeSortOrder } = useListItems(events);
  const refreshCatalog = useAppStore('catalog', state => state.refreshCatalog);
  const [isPullRefreshing, setIsPullRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsPullRefreshing(true);
    await refreshCatalog();
    setIsPullRefreshing(false);
  }

  // FlashList keeps the first visible key in place when `items` change. No key outlives a change of
  // order, and the first is constant, so that a list at its top shows new events.
  function getItemKey(item: ListItem, index: number): string {
    return index === 0 ? sortOrder : `${sortOrder}:${isDayHeader(item) ? item : item.id}`;
  }

  function renderItem({ item, index }: ListRenderItemInfo<ListItem>): ReactElement {
    if (isDayHeader(item)) {
      return <DayHeader dayStartUtc={item} />;
    }
    return (
      <RowGroup
        isStart={index === 0 || isDayHeader(items[index - 1])}
        isEnd={index === items.length - 1 || isDayHeader(items[index + 1])}
      >
        <EventRow event={item} />
      </RowGroup>
    );
  }

  return (
    <Screen
      barTitle={isTitleHidden ? t('list.title') : undefined}
      actions={
        <>
          <IconButton
            icon="search"
            label={t('globe.controls.search')}
            isLocked={!isPro}
            onPress={() => runWithPro('search', () => navigation.navigate('Search'))}
          />
          <IconButton
            icon="sliders"
            label={t('globe.controls.filters')}
            onPress={() => navigation.navigate('Filters')}
          />
        </>
      }
    >
      <FlashList
        {...scrollProps}
        data={items}
        renderItem={renderItem}
        getItemType={getItemType}
        keyExtractor={getItemKey}
        ListHeaderComponent={
          <ListHeader sortOrder={sortOrder} onSortOrderChange={changeSortOrder} />
        }
        ListEmptyComponent={ListPlaceholder}
        refreshing={isPullRefreshing}
        onRefresh={handleRefresh}
        testID="event-list"
      />
    </Screen>
  );
});

export function ListScreen(): ReactElement {
  return <ListContent events={useEventsWhileVisible()} />;
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
