import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EventList } from '@/components/events/EventList';
import { ArchiveNotice } from '@/components/history/ArchiveNotice';
import { HISTORY_MIN_MAGNITUDE, useLocalHistory } from '@/components/history/useLocalHistory';
import { Caption } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SORT_ORDERS, sortEvents, type SortOrder } from '@/domain/list/sortEvents';
import { compareNewestFirst } from '@/domain/quakeEvent';
import { useScreenScroll } from '@/hooks/layout/useScreenScroll';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/textFormat';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/tokens';

/** Every M6+ earthquake since 1900 around a place or an epicentre. */
export function HistoryScreen({ route: { params: circle } }: ScreenProps<'History'>): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { isTitleHidden, scrollProps } = useScreenScroll();
  const { result, ...load } = useLocalHistory(circle);
  const [sortOrder, setSortOrder] = useState<SortOrder>('strongest');
  const events = useMemo(
    () => sortEvents(result?.slice().sort(compareNewestFirst) ?? [], sortOrder, circle.center),
    [result, sortOrder, circle],
  );
  const isComplete = load.status === 'complete';
  const subtitle = joinDetails(
    isComplete && t('list.count', { count: events.length }),
    t('history.scope', {
      magnitude: HISTORY_MIN_MAGNITUDE,
      distance: formatDistance(circle.radiusKm),
    }),
  );

  return (
    <Screen barTitle={isTitleHidden ? t('history.place.title') : undefined}>
      <EventList
        {...scrollProps}
        events={events}
        origin={circle.center}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenTitle title={t('history.place.title')} subtitle={subtitle} />
            <SegmentedControl
              label={t('list.sortLabel')}
              options={SORT_ORDERS.map(value => ({ value, label: t(`list.sort.${value}`) }))}
              value={sortOrder}
              onChange={setSortOrder}
            />
            {!isComplete && (
              <RowGroup>
                <ArchiveNotice load={load} />
              </RowGroup>
            )}
          </View>
        }
        ListFooterComponent={<Caption style={styles.footnote}>{t('history.footnote')}</Caption>}
        testID="history-list"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footnote: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
