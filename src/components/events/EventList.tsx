import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Coordinates } from '@/domain/geodesy';
import type { QuakeEvent } from '@/domain/quakeEvent';

import { RowGroup } from '../ui/RowGroup';
import { EventRow } from './EventRow';
import { EventRowSkeleton } from './EventRowLayout';

interface EventListProps extends Omit<FlashListProps<QuakeEvent>, 'data' | 'renderItem'> {
  events: readonly QuakeEvent[];
  /** Distances are from here instead of from the user. */
  origin?: Coordinates;
}

export function EventList({ events, origin, ...listProps }: EventListProps): ReactElement {
  return (
    <FlashList
      maintainVisibleContentPosition={{ disabled: true }}
      keyExtractor={event => event.id}
      {...listProps}
      data={events}
      renderItem={({ item, index }) => (
        <RowGroup isStart={index === 0} isEnd={index === events.length - 1}>
          <EventRow event={item} origin={origin} />
        </RowGroup>
      )}
    />
  );
}

export function EventListSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('list.loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_item, index) => (
          <EventRowSkeleton key={index} />
        ))}
      </RowGroup>
    </View>
  );
}
