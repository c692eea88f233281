import type { ReactElement } from 'react';

import { PanelSummary } from '@/components/globe/PanelSummary';
import { useFilteredEvents } from '@/hooks/useFilteredEvents';
import { useFilterSummary } from '@/hooks/useFilterSummary';
import { useResultState } from '@/hooks/useResultState';

export function HomeSummary(): ReactElement {
  const eventCount = useFilteredEvents().length;
  const filterSummary = useFilterSummary();
  const { isCountKnown } = useResultState();
  return <PanelSummary eventCount={isCountKnown ? eventCount : null} detail={filterSummary} />;
}
