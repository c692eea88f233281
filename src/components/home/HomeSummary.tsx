import type { ReactElement } from 'react';

import { PanelSummary } from '@/components/globe/PanelSummary';
import { useFilteredEvents } from '@/hooks/filters/useFilteredEvents';
import { useFilterSummary } from '@/hooks/filters/useFilterSummary';
import { useResultState } from '@/hooks/filters/useResultState';

export function HomeSummary(): ReactElement {
  const eventCount = useFilteredEvents().length;
  const filterSummary = useFilterSummary();
  const { isCountKnown } = useResultState();
  return <PanelSummary eventCount={isCountKnown ? eventCount : null} detail={filterSummary} />;
}
