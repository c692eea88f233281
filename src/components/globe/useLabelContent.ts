import { useEffect } from 'react';

import type { GlobeContent } from '@/globe/globeView.types';
import { useAppStore } from '@/hooks/useAppContext';

type LabelContent = Pick<
  GlobeContent,
  'pins' | 'radiusCircle' | 'language' | 'gazetteer' | 'controlRects'
>;

/** The globe's pins, and what its labels need. The towns load once the globe is drawing. */
export function useLabelContent(): LabelContent {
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
    gazetteer: useAppStore('locale', state => state.gazetteer),
    controlRects: useAppStore('globe', state => state.controlRects),
  };
}
