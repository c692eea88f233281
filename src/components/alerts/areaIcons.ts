import type { IconName } from '@/components/ui/Icon';
import type { AreaType } from '@/domain/alerts/alertRule';

export const AREA_ICONS: Record<AreaType, IconName> = {
  nearMe: 'navigation',
  savedLocation: 'map-pin',
  region: 'map',
  anywhere: 'globe',
};
