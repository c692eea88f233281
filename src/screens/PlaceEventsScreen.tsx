import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CoverageNotice } from '@/components/events/CoverageNotice';
import { EventList } from '@/components/events/EventList';
import { NoEventsRow } from '@/components/places/NearbySection';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { useScreenScroll } from '@/hooks/layout/useScreenScroll';
import { usePlaceActivities, useUnlockedEvents } from '@/hooks/places/usePlaceActivities';
import { useFormatters } from '@/hooks/useFormatters';
import { useProAccess } from '@/hooks/useProAccess';
import { joinDetails } from '@/i18n/textFormat';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/tokens';

/** The whole list of a place's Nearby section. */
export function PlaceEventsScreen({ route }: ScreenProps<'PlaceEvents'>): ReactElement {
  const { site, title, radiusKm } = route.params;
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { isTitleHidden, scrollProps } = useScreenScroll();
  const { isPro } = useProAccess();
  const sites = useMemo(() => [site], [site]);
  const { getActivity, coverage } = usePlaceActivities(sites, radiusKm);
  const activity = getActivity(site);
  const events = useUnlockedEvents(activity?.events);
  const subtitle = joinDetails(
    events.length > 0 && t('common.eventCount', { count: events.length }),
    t(`filters.summary.period.${isPro ? '30d' : '24h'}`),
    t('places.within', { distance: formatDistance(radiusKm) }),
  );

  return (
    <Screen barTitle={isTitleHidden ? title : undefined}>
      <EventList
        {...scrollProps}
        events={events}
        origin={site}
        maintainVisibleContentPosition={{ disabled: false }}
        // FlashList keeps the first visible key in place, so a constant one shows new events.
        keyExtractor={(event, index) => (index === 0 ? 'newest' : event.id)}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenTitle title={title} subtitle={subtitle} />
            <CoverageNotice coverage={coverage} />
          </View>
        }
        ListEmptyComponent={
          <RowGroup>
            <NoEventsRow activity={activity} />
          </RowGroup>
        }
        testID="place-event-list"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.lg },
});
