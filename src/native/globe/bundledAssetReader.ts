import { MainBundlePath, readFile, readFileAssets } from '@dr.pogodin/react-native-fs';
import { byteLength, toByteArray } from 'base64-js';
import { Platform } from 'react-native';

import type { AssetReader } from '@/globe/globePlatform';
import type { Steps } from '@/scheduling/steps';
import { runInTimeSlices } from '@/scheduling/timeSlicing';

/** A multiple of 4, so that each chunk decodes by itself. */
const BASE64_CHUNK_LENGTH = 16_384;

function* decodeBase64(base64: string): Steps<ArrayBuffer> {
  const bytes = new Uint8Array(byteLength(base64));
  for (let start = 0; start < base64.length; start += BASE64_CHUNK_LENGTH) {
    bytes.set(toByteArray(base64.slice(start, start + BASE64_CHUNK_LENGTH)), (start / 4) * 3);
    yield;
  }
  return bytes.buffer;
}

// Metro's assets become resource names in an Android release, which fetch cannot open, so the map
// ships as native assets.
async function readBytes(path: string): Promise<ArrayBuffer> {
  const base64 = await (Platform.OS === 'android'
    ? readFileAssets(`map/${path}`, 'base64')
    : readFile(`${MainBundlePath}/map/${path}`, 'base64'));
  return runInTimeSlices(decodeBase64(base64));
}

export const bundledAssetReader: AssetReader = {
  readBytes,
  // react-native-webgpu installs createImageBitmap, which decodes off the JS thread.
  readImage: async path => createImageBitmap(await readBytes(path), { premultiplyAlpha: 'none' }),
};
