import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EventCard } from '@/components/globe/EventCard';
import { IconButton } from '@/components/ui/IconButton';
import { getDisplayedEvent } from '@/domain/event/eventLookup';
import type { FeltEvent } from '@/domain/event/feltEvent';
import { useCoastAdvice } from '@/hooks/event/useCoastAdvice';
import { useActiveFilter } from '@/hooks/filters/useActiveFilter';
import { useFormatters } from '@/hooks/useFormatters';
import { useNowMs } from '@/hooks/useNowMs';
import { formatShaking } from '@/i18n/eventFormat';
import { joinDetails } from '@/i18n/textFormat';
import { spacing } from '@/theme/tokens';

export function FeltEventCard({ feltEvent }: { feltEvent: FeltEvent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance, formatTimeAgo } = useFormatters();
  const nowMs = useNowMs();
  const filter = useActiveFilter();
  const coastAdvice = useCoastAdvice(feltEvent.event);

  const { event, savedLocation, distanceKm } = feltEvent;
  const shaking = formatShaking(feltEvent.shaking);
  const title = savedLocation
    ? t('shaking.atLocation', { shaking, name: savedLocation.name })
    : t('shaking.atUserShort', { shaking });
  const detail = joinDetails(
    t(
      feltEvent.shaking.basis === 'rough' ? 'shaking.roughAbbreviation' : 'shaking.basis.estimated',
    ),
    formatTimeAgo(event.timeUtc, nowMs),
    t('formats.distanceAway', { distance: formatDistance(distanceKm) }),
  );

  return (
    <View style={styles.row}>
      <View style={styles.card}>
        <EventCard
          event={getDisplayedEvent(event, filter)}
          title={title}
          detail={detail}
          hasChevron={false}
          testID="felt-event"
        />
      </View>
      <IconButton
        icon="life-buoy"
        label={t('safety.title')}
        onPress={() => navigation.navigate('Safety', { topic: coastAdvice ? 'coast' : 'after' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  card: { flex: 1 },
});
