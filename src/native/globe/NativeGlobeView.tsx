import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import { createGlobeView } from '@/globe/createGlobeView';
import type { GlobeViewProps } from '@/globe/globeView.types';

import { bundledAssetReader } from '../files/bundledAssetReader';
import { logError } from '../systemServices';
import { WebGpuSurface } from './WebGpuSurface';

export function NativeGlobeView(props: GlobeViewProps): ReactElement {
  // Metro evaluates a named import at its first use. At module scope, this call would start
  // Reanimated in a background launch too.
  const [GlobeView] = useState(() =>
    createGlobeView({
      Surface: WebGpuSurface,
      assetReader: bundledAssetReader,
      logError,
      // Many Android phones pair a dense screen with a slow GPU.
      maxPixelRatio: Platform.OS === 'android' ? 2 : 3,
    }),
  );
  return <GlobeView {...props} />;
}
