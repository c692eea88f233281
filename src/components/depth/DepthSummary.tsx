import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PanelSummary } from '@/components/globe/PanelSummary';
import { getMaxDepthKm } from '@/domain/depth/depthSection';
import { useFormatters } from '@/hooks/useFormatters';

import type { DepthSectionState } from './useDepthSection';

const NO_BREAK_SPACE = '\u00A0';

export function DepthSummary({ events, isSearching, load }: DepthSectionState): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const period = load.status === 'complete' ? 'complete' : 'partial';
  const depth = formatDistance(getMaxDepthKm(events)).replace(' ', NO_BREAK_SPACE);
  return (
    <PanelSummary
      eventCount={isSearching ? null : events.length}
      detail={
        events.length > 0 ? t(`depth.maxDepth.${period}`, { depth }) : t(`depth.periods.${period}`)
      }
    />
  );
}
