import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement } from 'react';

import { EventRow } from '@/components/events/EventRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Coordinates } from '@/domain/geodesy';
import type { QuakeEvent } from '@/domain/quakeEvent';

interface PastEventListProps extends Omit<FlashListProps<QuakeEvent>, 'data' | 'renderItem'> {
  events: readonly QuakeEvent[];
  /** Distances are from here instead of from the user. */
  origin?: Coordinates;
}

export function PastEventList({ events, origin, ...listProps }: PastEventListProps): ReactElement {
  return (
    <FlashList
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
      data={events}
      keyExtractor={event => event.id}
      renderItem={({ item, index }) => (
        <RowGroup isStart={index === 0} isEnd={index === events.length - 1}>
          <EventRow event={item} origin={origin} />
        </RowGroup>
      )}
    />
  );
}
