import { Color, type BufferGeometry, type Vector3 } from 'three/webgpu';

import { getMarkerRadius } from '@/domain/magnitude';
import { getColorClassIndex, type MarkerColoring } from '@/domain/markerColoring';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { MARKER_PALETTES } from '@/theme/dataColors';

import type { DepthScene } from '../globeView.types';
import { getSlicePosition, getSubsurfacePosition } from './slicePosition';
import { createVertexGeometry } from './vertexGeometry';

// Radii are in points.
const SMALL_EVENT_RADIUS = 1.5;
const M5_EVENT_RADIUS = 2.4;
const LARGE_EVENT_RADIUS_RATIO = 0.4;
const BOUNDARY_DOT_RADIUS = 2.2;

function getDotRadius({ magnitude }: QuakeEvent): number {
  if (magnitude >= 6) {
    return LARGE_EVENT_RADIUS_RATIO * getMarkerRadius(magnitude);
  }
  return magnitude >= 5 ? M5_EVENT_RADIUS : SMALL_EVENT_RADIUS;
}

function createSpriteVertices(
  position: Vector3,
  color: Color,
  radius: number,
): Record<string, number[]>[] {
  const vertex = { position: position.toArray(), dotColor: color.toArray(), dotRadius: [radius] };
  return [vertex, vertex, vertex];
}

/** One sprite for each hypocenter, strongest on top, and one where the boundary crosses. */
export function createDotGeometry(
  { events, slice, labels }: DepthScene,
  coloring: MarkerColoring,
): BufferGeometry {
  const classColors = MARKER_PALETTES[coloring.mode].map(hex => new Color(hex));
  const eventVertices = [...events]
    .sort((first, second) => first.magnitude - second.magnitude)
    .flatMap(event =>
      createSpriteVertices(
        getSubsurfacePosition(event, event.depthKm ?? 0),
        classColors[getColorClassIndex(event, coloring)],
        getDotRadius(event),
      ),
    );
  const boundaryVertices = createSpriteVertices(
    getSlicePosition(slice, labels.boundary),
    new Color('white'),
    BOUNDARY_DOT_RADIUS,
  );
  return createVertexGeometry(eventVertices.concat(boundaryVertices));
}
