import type { BufferGeometry, Vector3 } from 'three/webgpu';

import { LEADER_HEIGHT_KM } from '@/domain/depth/depthFraming';
import type { DepthSlice } from '@/domain/depthSlice';

import type { DepthScene } from '../globeView.types';
import { getSlicePosition, type SlicePoint } from './slicePosition';
import { createVertexGeometry } from './vertexGeometry';

const ARC_SEGMENT_COUNT = 16;

const PANE_OPACITY = 0.08;
const PANE_EDGE_OPACITY = 0.42;
const GRID_LINE_OPACITY = 0.16;
const RULER_OPACITY = 0.55;
const LEADER_OPACITY = 1;

/** The attributes that `createGridShader` reads. */
type GridVertex = Record<'position' | 'lineTangent' | 'lineSide' | 'opacity', number[]>;

/** Triangles that fill the band between two rows of equal length. */
function createBand(firstRow: GridVertex[], secondRow: GridVertex[]): GridVertex[] {
  return firstRow
    .slice(1)
    .flatMap((vertex, index) => [
      firstRow[index],
      secondRow[index],
      vertex,
      vertex,
      secondRow[index],
      secondRow[index + 1],
    ]);
}

/** `side` is -1 or 1 for the two edges of a line, and 0 for the edge of a filled band. */
function createRow(points: Vector3[], side: number, opacity: number): GridVertex[] {
  const tangent = points[points.length - 1].clone().sub(points[0]);
  return points.map(point => ({
    position: point.toArray(),
    lineTangent: tangent.toArray(),
    lineSide: [side],
    opacity: [opacity],
  }));
}

function createLine(points: Vector3[], opacity: number): GridVertex[] {
  return createBand(createRow(points, -1, opacity), createRow(points, 1, opacity));
}

/** Points across the whole width of `slice`, following the Earth's curvature. */
function getArcPoints(slice: DepthSlice, offset: Omit<SlicePoint, 'acrossKm'>): Vector3[] {
  return Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) =>
    getSlicePosition(slice, {
      ...offset,
      acrossKm: (index / ARC_SEGMENT_COUNT - 0.5) * slice.widthKm,
    }),
  );
}

/** The slice's footprint on the surface. */
function createPane(slice: DepthSlice): GridVertex[] {
  const nearEdge = getArcPoints(slice, { alongKm: -slice.thicknessKm / 2 });
  const farEdge = getArcPoints(slice, { alongKm: slice.thicknessKm / 2 });
  const sideEdges = [0, ARC_SEGMENT_COUNT].map(index => [nearEdge[index], farEdge[index]]);
  return [
    ...createBand(createRow(nearEdge, 0, PANE_OPACITY), createRow(farEdge, 0, PANE_OPACITY)),
    ...[nearEdge, farEdge, ...sideEdges].flatMap(edge => createLine(edge, PANE_EDGE_OPACITY)),
  ];
}

/** The crust pane, a line at each ruler tick, the ruler, and the leader of the boundary's label. */
export function createGridGeometry({
  slice,
  labels: { rulerTicks, boundary },
}: DepthScene): BufferGeometry {
  const getPosition = (point: SlicePoint): Vector3 => getSlicePosition(slice, point);
  const leaderEnds = [boundary, { ...boundary, depthKm: -LEADER_HEIGHT_KM }];
  return createVertexGeometry([
    ...createPane(slice),
    ...rulerTicks.flatMap(({ depthKm }) =>
      createLine(getArcPoints(slice, { depthKm }), GRID_LINE_OPACITY),
    ),
    ...createLine(rulerTicks.map(getPosition), RULER_OPACITY),
    ...createLine(leaderEnds.map(getPosition), LEADER_OPACITY),
  ]);
}
