import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';

import type { BoundaryType, Position } from '@/domain/mapFeatures';

import { getParentPlateCode } from './plateNames';

export interface BoundaryStep {
  leftCode: string;
  rightCode: string;
  start: Position;
  end: Position;
  type: BoundaryType;
}

/** Omits the schematic steps between a plate and its parent plate. */
export function readBoundarySteps(stepsPath: string): BoundaryStep[] {
  const rows = parse<Record<string, string>>(readFileSync(stepsPath), { columns: true });
  return rows
    .map((row): BoundaryStep => ({
      leftCode: getParentPlateCode(row.left_plate),
      rightCode: getParentPlateCode(row.right_plate),
      start: [Number(row.start_longitude), Number(row.start_latitude)],
      end: [Number(row.end_longitude), Number(row.end_latitude)],
      type: row.boundary_type as BoundaryType,
    }))
    .filter(step => step.leftCode !== step.rightCode);
}
