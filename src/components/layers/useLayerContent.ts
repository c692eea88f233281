import { useMemo } from 'react';

import type { MarkerColoring } from '@/domain/markerColoring';
import type { GlobeContent } from '@/globe/globeView.types';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useSetting } from '@/hooks/useSetting';
import { createTectonicText } from '@/i18n/tectonicFormat';

type LayerContent = Pick<
  GlobeContent,
  'platesVisible' | 'plateMotionVisible' | 'markerColoring' | 'tectonicText' | 'selectedBoundary'
>;

function useMarkerColoring(): MarkerColoring {
  const mode = useSetting('markerColorMode');
  const nowUtc = useAppStore('time', state => (mode === 'age' ? state.nowUtc : 0));
  return useMemo(() => (mode === 'age' ? { mode, nowUtc } : { mode }), [mode, nowUtc]);
}

/** The globe's content that follows the choices in the Layers panel. */
export function useLayerContent(): LayerContent {
  const { locale } = useFormatters();
  return {
    platesVisible: useSetting('platesVisible'),
    plateMotionVisible: useSetting('plateMotionVisible'),
    markerColoring: useMarkerColoring(),
    tectonicText: useMemo(() => createTectonicText(locale), [locale]),
    selectedBoundary: null,
  };
}
