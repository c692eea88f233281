import { lazy, Suspense, type ReactElement } from 'react';

import { createGlobeView } from '@/globe/createGlobeView';
import type { SurfaceProps } from '@/globe/globePlatform';

import { bundledAssetReader } from './bundledAssetReader';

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
});
