import { useMemo } from 'react';

import { loadRegions } from '@/data/regions';
import { getDistanceToLandKm, isReportInRegion, type Region } from '@/domain/geography/region';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { useFormatters } from '@/hooks/useFormatters';

/** The nearest country that has `event`, or its province where the app has one. */
function findEventArea(event: QuakeEvent): Region | undefined {
  const regions = loadRegions()
    .filter(region => region.kind !== 'zone' && isReportInRegion(event, region))
    .map(region => ({ region, distanceKm: getDistanceToLandKm(event, region) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(({ region }) => region);
  const isLocalProvince = ({ kind, countryCode }: Region): boolean =>
    kind === 'province' && countryCode === regions[0].countryCode;
  return regions.find(isLocalProvince) ?? regions.at(0);
}

/** A short name for where `event` happened: "Kamchatka". */
export function useAreaName(event: QuakeEvent | null): string | null {
  const { formatPlaceParts, formatRegionName } = useFormatters();
  const region = useMemo(() => event && findEventArea(event), [event]);
  return region ? formatRegionName(region) : event && formatPlaceParts(event).name;
}
