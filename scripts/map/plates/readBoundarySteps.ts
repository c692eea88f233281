import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';

import type { Position } from '@/domain/mapFeatures';
import { toDegrees } from '@/domain/math';
import type { BoundaryType } from '@/domain/tectonics/boundaryLines';

import { getPlateId } from './readPlates';

export interface BoundaryStep {
  leftPlateId: string;
  rightPlateId: string;
  start: Position;
  end: Position;
  type: BoundaryType;
  lengthKm: number;
  speedMmPerYear: number;
  /** As in `BoundaryLine`. */
  slipAngleDegrees: number;
}

/** Omits the schematic steps between a plate and its parent plate. */
export function readBoundarySteps(stepsPath: string): BoundaryStep[] {
  const rows = parse<Record<string, string>>(readFileSync(stepsPath), { columns: true });
  return rows
    .map((row): BoundaryStep => ({
      leftPlateId: getPlateId(row.left_plate),
      rightPlateId: getPlateId(row.right_plate),
      start: [Number(row.start_longitude), Number(row.start_latitude)],
      end: [Number(row.end_longitude), Number(row.end_latitude)],
      type: row.boundary_type as BoundaryType,
      lengthKm: Number(row.length_km),
      speedMmPerYear: Number(row.speed_mm_per_year),
      slipAngleDegrees: toDegrees(
        Math.atan2(Number(row.divergence_mm_per_year), -Number(row.right_lateral_mm_per_year)),
      ),
    }))
    .filter(step => step.leftPlateId !== step.rightPlateId);
}
