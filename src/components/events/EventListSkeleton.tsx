import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/RowGroup';

import { EventRowSkeleton } from './EventRowLayout';

interface EventListSkeletonProps {
  rowCount: number;
  /** Gives each row the height of an `EventCard`. */
  isCompact?: boolean;
}

export function EventListSkeleton({
  rowCount,
  isCompact = false,
}: EventListSkeletonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('list.loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_item, index) => (
          <EventRowSkeleton key={index} isCompact={isCompact} />
        ))}
      </RowGroup>
    </View>
  );
}
