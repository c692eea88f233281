import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusRow } from '@/components/globe/StatusRow';
import { Chip } from '@/components/ui/Chip';
import { isDippingRight } from '@/domain/depth/slabProfile';
import { MAX_SHALLOW_DEPTH_KM } from '@/domain/event/depthClass';
import { useFormatters } from '@/hooks/useFormatters';
import { formatBoundaryName, formatPlateName, getOctant } from '@/i18n/tectonicFormat';

import type { DepthSectionState } from './useDepthSection';

const SLAB_CAPTION_KEYS = ['oneSlab', 'twoSlabs', 'threeSlabs'] as const;

export function DepthCaption({ section, events, load }: DepthSectionState): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { slice, slabs, boundary } = section;

  function describeSlabs(): string {
    if (slabs.length === 1 && boundary?.plates?.subductingSide) {
      const { subductingSide, leftPlateId, rightPlateId } = boundary.plates;
      const dipDegrees = slice.strikeDegrees + (isDippingRight(slabs[0].profile) ? 90 : 270);
      return t(`depth.captions.trench.${getOctant(dipDegrees)}`, {
        plate: formatPlateName(subductingSide === 'left' ? leftPlateId : rightPlateId),
        boundary: formatBoundaryName(boundary.id),
      });
    }
    const [first, second, third] = slabs.map(({ id }) => t(`depth.slabs.${id}`));
    return t(`depth.captions.${SLAB_CAPTION_KEYS[slabs.length - 1]}`, { first, second, third });
  }

  function describeEvents(): string {
    const depth = formatDistance(MAX_SHALLOW_DEPTH_KM);
    const count = events.filter(({ depthKm }) => (depthKm ?? 0) > MAX_SHALLOW_DEPTH_KM).length;
    if (count > 0) {
      return t('depth.captions.mixed', { count, depth });
    }
    return events.length > 0 ? t('depth.captions.shallow', { depth }) : t('depth.captions.empty');
  }

  switch (load.status) {
    case 'complete':
      return <StatusRow message={slabs.length > 0 ? describeSlabs() : describeEvents()} />;
    case 'loading':
      return (
        <StatusRow message={t('depth.load.loading')} progress={load.progress}>
          {load.progress < 1 && <Chip label={t('common.cancel')} onPress={load.cancelLoad} />}
        </StatusRow>
      );
    default:
      return (
        <StatusRow
          message={t(`depth.load.${load.status}`, { percentage: Math.floor(load.progress * 100) })}
        >
          <Chip label={t(`archive.${load.status}.action`)} onPress={load.resumeLoad} />
        </StatusRow>
      );
  }
}
