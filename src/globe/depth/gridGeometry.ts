import { CatmullRomCurve3, type BufferGeometry, type Vector3 } from 'three/webgpu';

import { LEADER_HEIGHT_KM } from '@/domain/depth/depthFraming';
import type { DepthSlice } from '@/domain/depth/depthSlice';
import { EARTH_RADIUS_KM } from '@/domain/geodesy';

import type { DepthScene, SlicePoint } from '../globeView.types';
import { getSurfaceTangent } from '../worldSpace';
import { getSlicePosition } from './slicePosition';
import { createVertexGeometry } from './vertexGeometry';

const ARC_SEGMENT_COUNT = 16;

const PANE_OPACITY = 0.11;
const PANE_EDGE_OPACITY = 0.42;
const GRID_LINE_OPACITY = 0.16;
const RULER_OPACITY = 0.55;
const LEADER_OPACITY = 1;

const SLAB_SEGMENT_COUNT = 20;
const SLAB_FADE_LENGTH_KM = 150;
/** Opacity across the slab. */
const SLAB_PROFILE = [
  { offsetKm: -62, opacity: 0 },
  { offsetKm: -26, opacity: 0.22 },
  { offsetKm: 26, opacity: 0.22 },
  { offsetKm: 62, opacity: 0 },
];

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
function getArcPoints(slice: DepthSlice, { depthKm = 0, alongKm = 0 }): Vector3[] {
  return Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) => {
    const acrossKm = (index / ARC_SEGMENT_COUNT - 0.5) * slice.widthKm;
    return getSlicePosition(slice, { acrossKm, depthKm }, alongKm);
  });
}

/** A glow on the middle plane along `trace`, which fades out at its sides and past its end. */
function createSlabGlow(slice: DepthSlice, trace: readonly SlicePoint[]): GridVertex[] {
  const planeNormal = getSurfaceTangent(slice.center, slice.strikeDegrees);
  const curve = new CatmullRomCurve3(trace.map(point => getSlicePosition(slice, point)));
  const endOffset = curve.getTangent(1).multiplyScalar(SLAB_FADE_LENGTH_KM / EARTH_RADIUS_KM);
  const rows = SLAB_PROFILE.map(({ offsetKm, opacity }) => {
    const points = curve.getPoints(SLAB_SEGMENT_COUNT).map((point, index) => {
      const normal = curve.getTangent(index / SLAB_SEGMENT_COUNT).cross(planeNormal);
      return point.addScaledVector(normal, offsetKm / EARTH_RADIUS_KM);
    });
    const endPoint = points[SLAB_SEGMENT_COUNT].clone().add(endOffset);
    return createRow([...points, endPoint], 0, opacity).map((vertex, index) =>
      index === 0 || index > SLAB_SEGMENT_COUNT ? { ...vertex, opacity: [0] } : vertex,
    );
  });
  return rows.slice(1).flatMap((row, index) => createBand(rows[index], row));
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

/** The crust pane, the slab, the ruler and its grid lines, and the leader of the boundary's label. */
export function createGridGeometry({
  slice,
  slabTrace,
  labels: { rulerTicks, boundary },
}: DepthScene): BufferGeometry {
  const getPosition = (point: SlicePoint): Vector3 => getSlicePosition(slice, point);
  const leaderEnds = [boundary, { ...boundary, depthKm: -LEADER_HEIGHT_KM }];
  return createVertexGeometry([
    ...createPane(slice),
    ...(slabTrace ? createSlabGlow(slice, slabTrace) : []),
    ...rulerTicks.flatMap(({ depthKm }) =>
      createLine(getArcPoints(slice, { depthKm }), GRID_LINE_OPACITY),
    ),
    ...createLine(rulerTicks.map(getPosition), RULER_OPACITY),
    ...createLine(leaderEnds.map(getPosition), LEADER_OPACITY),
  ]);
}
