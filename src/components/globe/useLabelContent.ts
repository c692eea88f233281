import { useEffect } from 'react';

import type { GlobeContent } from '@/globe/globeView.types';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';

type LabelContent = Pick<
  GlobeContent,
  'pins' | 'radiusCircle' | 'language' | 'decimalSeparator' | 'gazetteer' | 'controlRects'
>;

/** The globe's pins, and what its labels need. The towns load once the globe is drawing. */
export function useLabelContent(): LabelContent {
  const { formatMagnitude } = useFormatters();
  const isGlobeReady = useAppStore('globe', state => state.status === 'ready');
  const loadGazetteer = useAppStore('locale', state => state.loadGazetteer);
  useEffect(() => {
    if (isGlobeReady) {
      loadGazetteer();
    }
  }, [isGlobeReady, loadGazetteer]);

  return {
    pins: useAppStore('savedLocations', state => state.locations),
    radiusCircle: null,
    language: useAppStore('locale', state => state.options.locale.language),
    decimalSeparator: formatMagnitude(0).includes(',') ? ',' : '.',
    gazetteer: useAppStore('locale', state => state.gazetteer),
    controlRects: useAppStore('globe', state => state.controlRects),
  };
}
