import { readFile, readFileAssets } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

import { bundledAssetReader } from '@/native/globe/bundledAssetReader';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  MainBundlePath: '/Quakeglass.app',
  readFile: jest.fn(),
  readFileAssets: jest.fn(),
}));

/** Spans several decoding chunks, and needs base64 padding. */
const BYTES = Buffer.from(Array.from({ length: 40_000 }, (_, index) => index % 251));

it.each([
  ['android', readFileAssets, 'map/terrain.bin'],
  ['ios', readFile, '/Quakeglass.app/map/terrain.bin'],
] as const)('reads an asset’s bytes on %s', async (platform, readBase64, expectedPath) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.mocked(readBase64).mockResolvedValue(BYTES.toString('base64'));

  const bytes = await bundledAssetReader.readBytes('terrain.bin');

  expect(readBase64).toHaveBeenCalledWith(expectedPath, 'base64');
  expect(BYTES.equals(Buffer.from(bytes))).toBe(true);
});
