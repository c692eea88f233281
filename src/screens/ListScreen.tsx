import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EventRow } from '@/components/events/EventRow';
import { DayHeader } from '@/components/list/DayHeader';
import { ListHeader } from '@/components/list/ListHeader';
import { ListPlaceholder } from '@/components/list/ListPlaceholder';
import { useListItems } from '@/components/list/useListItems';
import { IconButton } from '@/components/ui/IconButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { isDayHeader, type ListItem } from '@/domain/list/dayHeaders';
import { useScreenScroll } from '@/hooks/layout/useScreenScroll';
import { useAppStore } from '@/hooks/useAppContext';
import { useProAccess } from '@/hooks/useProAccess';
import type { ScreenProps } from '@/navigation/routes';

function getItemType(item: ListItem): string {
  return isDayHeader(item) ? 'dayHeader' : 'event';
}

export function ListScreen({ navigation }: ScreenProps<'List'>): ReactElement {
  const { t } = useTranslation();
  const { isPro, runWithPro } = useProAccess();
  const { isTitleHidden, scrollProps } = useScreenScroll();
  const { items, sortOrder, changeSortOrder } = useListItems();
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
}
