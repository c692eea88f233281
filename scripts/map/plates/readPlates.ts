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

export function getPlateName(plates: readonly Plate[], code: string): string {
  const plate = plates.find(candidate => candidate.code === code);
  if (!plate) {
    throw new Error(`A boundary step refers to plate code ${code}, which the plates file lacks`);
  }
  return plate.name;
}
