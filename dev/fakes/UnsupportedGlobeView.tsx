import { useEffect } from 'react';

import type { GlobeViewProps } from '@/globe/globeView.types';

/** The `GlobeView` of a phone with no WebGPU adapter. */
export function UnsupportedGlobeView({ onStatusChange }: GlobeViewProps): null {
  useEffect(() => onStatusChange('unsupported'), [onStatusChange]);
  return null;
}
