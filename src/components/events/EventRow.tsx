import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { getDistanceKm, type Coordinates } from '@/domain/geodesy';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { useFormatters } from '@/hooks/useFormatters';
import { useNowUtc } from '@/hooks/useNowUtc';
import { useOpenEvent } from '@/hooks/useOpenEvent';
import { useUserPosition } from '@/hooks/useUserPosition';
import { joinDetails } from '@/i18n/textFormat';

import { Caption } from '../ui/AppText';
import { EventRowLayout } from './EventRowLayout';

interface EventRowProps {
  event: QuakeEvent;
  /** The distance is from here instead of from the user. */
  origin?: Coordinates;
}

function OffsetText({ text }: { text: string }): ReactElement | null {
  return text === '' ? null : (
    <AppText color="secondaryText" style={styles.offset}>
      {text}
    </AppText>
  );
}

/** A press opens the sheet of `event`. */
export const EventRow = memo(({ event, origin }: EventRowProps): ReactElement => {
  const { t } = useTranslation();
  const { formatDepth, formatDistance, formatPlaceParts, formatSpokenPlace, formatTimeAgo } =
    useFormatters();
  const nowUtc = useNowUtc();
  const userPosition = useUserPosition();
  const openEvent = useOpenEvent();

  const { prefix, name, suffix, isPending } = formatPlaceParts(event);
  const details = joinDetails(
    formatTimeAgo(event.timeUtc, nowUtc),
    event.kind === 'earthquake' ? formatDepth(event.depthKm) : t(`common.eventKind.${event.kind}`),
  );
  const distanceOrigin = origin ?? userPosition;
  const distance = distanceOrigin && formatDistance(getDistanceKm(distanceOrigin, event));

  function handlePress(): void {
    Keyboard.dismiss();
    openEvent(event.id);
  }

  return (
    <EventRowLayout
      magnitude={event.magnitude}
      title={
        !isPending && (
          <>
            <OffsetText text={prefix} />
            {name}
            <OffsetText text={suffix} />
          </>
        )
      }
      details={details}
      trailing={distance && <Caption>{distance}</Caption>}
      label={joinDetails(
        formatSpokenPlace(event),
        details,
        distance && t('formats.distanceAway', { distance }),
      )}
      onPress={handlePress}
      testID="event-row"
    />
  );
});

const styles = StyleSheet.create({
  offset: { fontWeight: '400' },
});
