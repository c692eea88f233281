import type { ReactElement } from 'react';

import { StateMessage } from '@/components/ui/StateMessage';
import { useResultState } from '@/hooks/filters/useResultState';

import { EventListSkeleton } from '../events/EventList';

const SKELETON_ROW_COUNT = 8;

/** The List's loading, error and empty states. */
export function ListPlaceholder(): ReactElement | null {
  const { isLoading, notice } = useResultState();
  if (isLoading) {
    return <EventListSkeleton rowCount={SKELETON_ROW_COUNT} />;
  }
  return notice ? <StateMessage {...notice} /> : null;
}
