import { lazy, Suspense, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { createGlobeView } from '@/globe/createGlobeView';
import type { SurfaceProps } from '@/globe/globePlatform';

import { bundledAssetReader } from '../files/bundledAssetReader';
import { logError } from '../systemServices';

// Importing react-native-webgpu starts its GPU runtime, which a background launch does not need.
const WebGpuSurface = lazy(async () => ({
  default: (await import('./WebGpuSurface')).WebGpuSurface,
}));

function LazySurface(props: SurfaceProps): ReactElement {
  return (
    <Suspense>
      <WebGpuSurface {...props} />
    </Suspense>
  );
}

export const NativeGlobeView = createGlobeView({
  Surface: LazySurface,
  assetReader: bundledAssetReader,
  logError,
  // Many Android phones pair a dense screen with a slow GPU.
  maxPixelRatio: Platform.OS === 'android' ? 2 : 3,
});
