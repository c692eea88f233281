import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { findEventsByIds, getDisplayedEvent, type EventMatch } from '@/domain/event/eventLookup';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { useActiveFilter } from '@/hooks/filters/useActiveFilter';
import { useFormatters } from '@/hooks/useFormatters';
import { useNowUtc } from '@/hooks/useNowUtc';
import { joinDetails } from '@/i18n/textFormat';
import { spacing } from '@/theme/tokens';

const MAX_CHIP_COUNT = 10;

interface OverlappingEventsProps extends EventMatch {
  eventIds: readonly string[];
  onEventPress: (event: QuakeEvent) => void;
}

/** Offers the other markers that were under the tap. */
export function OverlappingEvents({
  event,
  loadedEvents,
  eventIds,
  onEventPress,
}: OverlappingEventsProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMagnitude, formatTimeAgo } = useFormatters();
  const nowUtc = useNowUtc();
  const filter = useActiveFilter();
  const tappedEvents = useMemo(
    () => findEventsByIds(loadedEvents, eventIds),
    [loadedEvents, eventIds],
  );
  const otherEvents = tappedEvents
    .filter(other => other !== event)
    .slice(0, MAX_CHIP_COUNT)
    .map(other => getDisplayedEvent(other, filter));

  if (otherEvents.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      <AppText color="secondaryText">{t('event.overlappingEvents')}</AppText>
      {otherEvents.map(other => (
        <Chip
          key={other.id}
          label={joinDetails(
            t('event.magnitude', { magnitude: formatMagnitude(other.magnitude) }),
            formatTimeAgo(other.timeUtc, nowUtc),
          )}
          isOutlined
          onPress={() => onEventPress(other)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Scrolls to the edges of the sheet, and cancels the chips' invisible touch padding.
  strip: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
  chips: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
});
