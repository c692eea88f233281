import { readFileSync } from 'node:fs';

import type { Position } from '@/domain/mapFeatures';

import { getPlateDisplayName } from './plateNames';

export interface Plate {
  code: string;
  name: string;
  outline: Position[];
}

export function readPlates(platesPath: string): Plate[] {
  const plates: Plate[] = JSON.parse(readFileSync(platesPath, 'utf8'));
  return plates.map(({ code, name, outline }) => ({
    code,
    name: getPlateDisplayName(code, name),
    outline,
  }));
}
