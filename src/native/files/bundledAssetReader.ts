import type { AssetReader } from '@/globe/globePlatform';

import NativeAppFiles from './NativeAppFiles';

// Metro's assets become resource names in an Android release, which fetch cannot open, so the map
// ships as native assets. No JS timer is involved, since Android stops those in the background.
async function readBytes(path: string): Promise<ArrayBuffer> {
  return NativeAppFiles.takeBuffer(await NativeAppFiles.loadAsset(`map/${path}`));
}

export const bundledAssetReader: AssetReader = {
  readBytes,
  // react-native-webgpu installs createImageBitmap, which decodes off the JS thread.
  readImage: async path => createImageBitmap(await readBytes(path), { premultiplyAlpha: 'none' }),
};
