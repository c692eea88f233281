import type { AssetReader } from '@/globe/globePlatform';

async function fetchAsset(path: string): Promise<Response> {
  const response = await fetch(`/map/${path}`);
  if (!response.ok) {
    throw new Error(`Map asset "${path}" failed with status ${response.status}`);
  }
  return response;
}

export const fetchAssetReader: AssetReader = {
  readBytes: async path => (await fetchAsset(path)).arrayBuffer(),
  readImage: async path =>
    createImageBitmap(await (await fetchAsset(path)).blob(), {
      colorSpaceConversion: 'none',
      premultiplyAlpha: 'none',
    }),
};
