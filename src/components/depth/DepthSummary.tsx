import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PanelSummary } from '@/components/globe/PanelSummary';
import { getMaxDepthKm, type Hypocenter } from '@/domain/depth/depthSection';
import { useFormatters } from '@/hooks/useFormatters';

const NO_BREAK_SPACE = '\u00A0';

interface DepthSummaryProps {
  hypocenters: readonly Hypocenter[];
  period: 'year' | 'cache';
}

export function DepthSummary({ hypocenters, period }: DepthSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const periodName = t(`depth.periods.${period}`);
  const depth = formatDistance(getMaxDepthKm(hypocenters)).replace(' ', NO_BREAK_SPACE);
  return (
    <PanelSummary
      eventCount={hypocenters.length}
      detail={hypocenters.length > 0 ? t('depth.maxDepth', { periodName, depth }) : periodName}
    />
  );
}
