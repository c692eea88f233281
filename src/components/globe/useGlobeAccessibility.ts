import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { findStrongestEvent, type QuakeEvent } from '@/domain/quakeEvent';
import type { GlobeAccessibility } from '@/globe/globeView.types';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';

/** The town or sea at the centre of the view. Null until the towns have loaded. */
function useViewCenterName(): string | null {
  const { t } = useTranslation();
  const target = useAppStore('globe', state => state.idlePose?.target);
  const gazetteer = useAppStore('locale', state => state.gazetteer);
  return useMemo(() => {
    if (!target || !gazetteer) {
      return null;
    }
    const town = gazetteer.findNamingTown(target);
    return town
      ? t('formats.placeInArea', { place: town.name, area: town.countryName })
      : gazetteer.findSeaName(target);
  }, [gazetteer, t, target]);
}

/** The globe's texts for a screen reader. The label summarizes the view in one sentence. */
export function useGlobeAccessibility(events: readonly QuakeEvent[]): GlobeAccessibility {
  const { t } = useTranslation();
  const { formatMagnitude } = useFormatters();
  const name = useViewCenterName();
  const strongestEvent = useMemo(() => findStrongestEvent(events), [events]);
  const texts = useMemo(() => t('globe.accessibility', { returnObjects: true }), [t]);
  if (!strongestEvent) {
    return name ? { ...texts, label: t('globe.namedView.empty', { name }) } : texts;
  }
  const figures = { count: events.length, magnitude: formatMagnitude(strongestEvent.magnitude) };
  const label = name
    ? t('globe.namedView.events', { name, ...figures })
    : t('globe.unnamedView.events', figures);
  return { ...texts, label };
}
