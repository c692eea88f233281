import { BufferAttribute, BufferGeometry, Color, Vector3 } from 'three/webgpu';

import { EARTH_RADIUS_KM } from '@/domain/geodesy';
import { getMarkerRadius } from '@/domain/magnitude';
import { getColorClassIndex, type MarkerColoring } from '@/domain/markerColoring';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { MARKER_PALETTES } from '@/theme/dataColors';

import { toWorldPosition } from '../worldSpace';

const VERTICES_PER_DOT = 3;

// Radii are in points.
const SMALL_EVENT_RADIUS = 1.5;
const M5_EVENT_RADIUS = 2.4;
const LARGE_EVENT_RADIUS_RATIO = 0.4;
/** Added to each radius in a slice of few events, where small dots would be overlooked. */
const SPARSE_EXTRA_RADIUS = 0.7;
const MAX_SPARSE_EVENT_COUNT = 150;

function getDotRadius({ magnitude }: QuakeEvent): number {
  if (magnitude >= 6) {
    return LARGE_EVENT_RADIUS_RATIO * getMarkerRadius(magnitude);
  }
  return magnitude >= 5 ? M5_EVENT_RADIUS : SMALL_EVENT_RADIUS;
}

/** One sprite at each hypocenter, strongest on top. */
export function createDotGeometry(
  events: readonly QuakeEvent[],
  coloring: MarkerColoring,
): BufferGeometry {
  const classColors = MARKER_PALETTES[coloring.mode].map(hex => new Color(hex));
  const extraRadius = events.length <= MAX_SPARSE_EVENT_COUNT ? SPARSE_EXTRA_RADIUS : 0;
  const radii = new Float32Array(events.length * VERTICES_PER_DOT);
  const positions = new Float32Array(radii.length * 3);
  const colors = new Float32Array(radii.length * 3);
  const position = new Vector3();
  const sortedEvents = [...events].sort((first, second) => first.magnitude - second.magnitude);
  sortedEvents.forEach((event, eventIndex) => {
    toWorldPosition(event, 1 - (event.depthKm ?? 0) / EARTH_RADIUS_KM, position);
    const color = classColors[getColorClassIndex(event, coloring)];
    const radius = getDotRadius(event) + extraRadius;
    for (let corner = 0; corner < VERTICES_PER_DOT; corner += 1) {
      const vertexIndex = eventIndex * VERTICES_PER_DOT + corner;
      position.toArray(positions, vertexIndex * 3);
      color.toArray(colors, vertexIndex * 3);
      radii[vertexIndex] = radius;
    }
  });
  return new BufferGeometry()
    .setAttribute('position', new BufferAttribute(positions, 3))
    .setAttribute('dotColor', new BufferAttribute(colors, 3))
    .setAttribute('dotRadius', new BufferAttribute(radii, 1));
}
