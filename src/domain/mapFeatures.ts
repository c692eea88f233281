export type Position = readonly [longitude: number, latitude: number];

export type BoundaryType = 'convergent' | 'divergent' | 'transform';

/** A polyline of one boundary type. It never crosses the 180° meridian. */
export interface PlateBoundary {
  id: string;
  /** A proper name ("Tonga Trench"), or the plate pair ("Nazca–Pacific boundary"). */
  name: string;
  type: BoundaryType;
  /** Plates on either side, facing along `coordinates`. */
  leftPlateName: string;
  rightPlateName: string;
  /** The side whose plate sinks, at a named subduction zone; otherwise null. */
  subductingSide: 'left' | 'right' | null;
  coordinates: readonly Position[];
}
