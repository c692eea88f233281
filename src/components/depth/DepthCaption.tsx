import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusRow } from '@/components/globe/StatusRow';
import { Chip } from '@/components/ui/Chip';
import type { DepthPattern } from '@/domain/depth/depthPattern';
import { MAX_SHALLOW_DEPTH_KM } from '@/domain/event/depthClass';
import type { DepthSectionState } from '@/hooks/depth/useDepthSection';
import { useFormatters } from '@/hooks/useFormatters';
import { formatBoundaryName, formatPlateName, getOctant } from '@/i18n/tectonicFormat';

interface DepthCaptionProps extends DepthSectionState {
  pattern: DepthPattern;
}

export function DepthCaption({
  section,
  pattern,
  status,
  progress,
  retryLoad,
}: DepthCaptionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();

  function describePattern(): string {
    const depth = formatDistance(MAX_SHALLOW_DEPTH_KM);
    switch (pattern.kind) {
      case 'slab':
        return t(`depth.captions.slab.${getOctant(pattern.subduction.dipDirectionDegrees)}`, {
          plate: formatPlateName(pattern.subduction.subductingPlateId),
          boundary: formatBoundaryName(section.crossing.boundaryId),
        });
      case 'mixed':
        return t('depth.captions.mixed', { count: pattern.deepEventCount, depth });
      default:
        return t(`depth.captions.${pattern.kind}`, { depth });
    }
  }

  switch (status) {
    case 'loading':
      return <StatusRow message={t('depth.loading')} progress={progress} />;
    case 'failed':
      return (
        <StatusRow message={t('depth.failed')}>
          <Chip label={t('common.retry')} onPress={retryLoad} />
        </StatusRow>
      );
    case 'loaded':
      return <StatusRow message={describePattern()} />;
  }
}
