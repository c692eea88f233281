import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { EventRow } from '@/components/events/EventRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Coordinates } from '@/domain/geodesy';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { useOpenEvent } from '@/hooks/useOpenEvent';

interface PastEventListProps extends Omit<FlashListProps<QuakeEvent>, 'data' | 'renderItem'> {
  events: readonly QuakeEvent[];
  /** Distances are from here instead of from the user. */
  origin?: Coordinates;
}

export function PastEventList({ events, origin, ...listProps }: PastEventListProps): ReactElement {
  const openEvent = useOpenEvent();
  const handleEventPress = useCallback(
    (event: QuakeEvent) => {
      Keyboard.dismiss();
      openEvent(event.id);
    },
    [openEvent],
  );
  return (
    <FlashList
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
      data={events}
      keyExtractor={event => event.id}
      renderItem={({ item, index }) => (
        <RowGroup isStart={index === 0} isEnd={index === events.length - 1}>
          <EventRow event={item} origin={origin} onPress={handleEventPress} />
        </RowGroup>
      )}
    />
  );
}
