import { NativeModules } from 'react-native';

import { FakeAppFilesModule } from './fakes/FakeAppFilesModule';

const appFiles = new FakeAppFilesModule();
appFiles.assets.set('map/first.bin', [1, 2]).set('map/second.bin', [255]);
NativeModules.AppFiles = appFiles;
const { readBytes } = require('@/native/files/bundledAssetReader').bundledAssetReader;

// Android stops JS timers in the background.
jest.useFakeTimers();

it('gives concurrent reads their own bytes, with no timer running', async () => {
  const buffers = await Promise.all([readBytes('first.bin'), readBytes('second.bin')]);

  expect(buffers.map(buffer => [...new Uint8Array(buffer)])).toEqual([[1, 2], [255]]);
});

it('leaves no buffer in the native module', async () => {
  await readBytes('first.bin');

  expect(appFiles.buffers.size).toBe(0);
});

it('rejects with the path of a missing asset', async () => {
  await expect(readBytes('missing.bin')).rejects.toThrow('map/missing.bin');
});
