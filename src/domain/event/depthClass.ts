export const DEPTH_CLASSES = ['shallow', 'intermediate', 'deep'] as const;
type DepthClass = (typeof DEPTH_CLASSES)[number];

export const MAX_SHALLOW_DEPTH_KM = 70;
export const MAX_INTERMEDIATE_DEPTH_KM = 300;

/** Depths that an agency assigns when its data do not constrain the depth; 33 in older records. */
const DEFAULT_DEPTHS_KM = [10, 33, 35];

export function getDepthClass(depthKm: number): DepthClass {
  if (depthKm <= MAX_SHALLOW_DEPTH_KM) {
    return 'shallow';
  }
  return depthKm <= MAX_INTERMEDIATE_DEPTH_KM ? 'intermediate' : 'deep';
}

export function isDefaultDepth(depthKm: number): boolean {
  return DEFAULT_DEPTHS_KM.includes(depthKm);
}
