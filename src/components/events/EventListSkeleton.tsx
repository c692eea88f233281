import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/RowGroup';

import { EventRowSkeleton } from './EventRowLayout';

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
