import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Services } from '@/services/services';

const ASSET_DIRECTORY = path.resolve(__dirname, '../../assets/map');

/** Reads the committed assets. The read is synchronous, so that it also settles under fake timers. */
export const fileAssetReader: Services['assetReader'] = {
  readBytes: async assetPath =>
    new Uint8Array(readFileSync(path.join(ASSET_DIRECTORY, assetPath))).buffer,
};
