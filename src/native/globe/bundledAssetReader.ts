import { MainBundlePath, readFile, readFileAssets } from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';

import type { AssetReader } from '@/globe/globePlatform';

// Metro's assets become resource names in an Android release, which fetch cannot open, so the map
// ships as native assets.
async function readBytes(path: string): Promise<ArrayBuffer> {
  const base64 = await (Platform.OS === 'android'
    ? readFileAssets(`map/${path}`, 'base64')
    : readFile(`${MainBundlePath}/map/${path}`, 'base64'));
  return toByteArray(base64).buffer as ArrayBuffer;
}

export const bundledAssetReader: AssetReader = {
  readBytes,
  // react-native-webgpu installs createImageBitmap, which decodes off the JS thread.
  readImage: async path => createImageBitmap(await readBytes(path), { premultiplyAlpha: 'none' }),
};
