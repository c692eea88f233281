import type { BufferGeometry, Vector3 } from 'three/webgpu';

import { getSliceCoordinates, type SlicePoint } from '@/domain/depth/depthSlice';
import { MAP_SHADOW_COLOR } from '@/theme/dataColors';

import type { DepthScene } from '../globeView.types';
import { getSurfaceTangent, toWorldPosition } from '../worldSpace';
import { createPaint, DiagramBuilder, type Paint } from './DiagramBuilder';
import { getLeaders, getNorthOffset } from './diagramLabels';
import { addSlab } from './slabGeometry';
import { createSliceLocator } from './slicePosition';

const ARC_SEGMENT_COUNT = 16;
const LINE_COLOR = '#BFE0FF';

/** The cut face hides the surface in front of it, which would pass for shallow ground. */
const FACE_TOP_PAINT = createPaint('#0C1526', { section: 0.96, volume: 0.35 });
const FACE_BOTTOM_PAINT = createPaint('#04070F', { section: 0.96, volume: 0.35 });
const PANE_PAINT = createPaint('#6DB8FF', { section: 0.11, volume: 0.11 });
const FRONT_PANE_PAINT = createPaint('#6DB8FF', { volume: 0.11 });
const MAP_SHADE_PAINT = createPaint(MAP_SHADOW_COLOR, { map: 0.25 });
const EDGE_PAINT = createPaint(LINE_COLOR, { map: 0.7, section: 0.42, volume: 0.42 });
const FRONT_EDGE_PAINT = createPaint(LINE_COLOR, { map: 0.7, volume: 0.42 });
const SEA_LEVEL_PAINT = createPaint(LINE_COLOR, { map: 0.25, section: 0.7, volume: 0.42 });
const GRID_PAINT = createPaint(LINE_COLOR, { section: 0.15, volume: 0.15 });
const RULER_PAINT = createPaint(LINE_COLOR, { section: 0.5, volume: 0.5 });
const LEADER_PAINT = createPaint('white', { section: 0.85, volume: 0.85 });
const SYMBOL_PAINT = createPaint('white', { map: 1 });

/** A shaft and a head that point at the letter for north. */
const NORTH_ARROW_OUTLINE = [
  { offsetPoints: -36, widthPoints: 1.6 },
  { offsetPoints: -21, widthPoints: 1.6 },
  { offsetPoints: -21, widthPoints: 9 },
  { offsetPoints: -9, widthPoints: 0 },
];

/** A square, which no earthquake's dot resembles. */
const TOWN_OUTLINE = [
  { offsetPoints: -2.25, widthPoints: 4.5 },
  { offsetPoints: 2.25, widthPoints: 4.5 },
];

/** Points across the whole width of the slice, following the Earth's curvature. */
function getArcPoints({ slice, diagram }: DepthScene, point: Partial<SlicePoint>): Vector3[] {
  const locatePoint = createSliceLocator(slice, diagram.depthScale);
  return Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) =>
    locatePoint({ ...point, acrossKm: (index / ARC_SEGMENT_COUNT - 0.5) * slice.widthKm }),
  );
}

/** The slice's footprint on the surface. The section cuts away its front half. */
function addPane(builder: DiagramBuilder, scene: DepthScene): void {
  const middle = getArcPoints(scene, {});

  function addHalf(alongKm: number, fillPaint: Paint, edgePaint: Paint): void {
    const edge = getArcPoints(scene, { alongKm });
    for (const paint of [MAP_SHADE_PAINT, fillPaint]) {
      builder.addFill([middle, edge].map(points => ({ points, paint })));
    }
    const sides = [0, ARC_SEGMENT_COUNT].map(index => [middle[index], edge[index]]);
    [edge, ...sides].forEach(points => builder.addLine(points, edgePaint));
  }

  addHalf(scene.slice.thicknessKm / 2, PANE_PAINT, EDGE_PAINT);
  addHalf(-scene.slice.thicknessKm / 2, FRONT_PANE_PAINT, FRONT_EDGE_PAINT);
}

/** The middle plane, with the ruler at its left and a line at each level. */
function addFace(builder: DiagramBuilder, scene: DepthScene): void {
  const arcs = scene.diagram.levels.map(({ depthKm }) => getArcPoints(scene, { depthKm }));
  const [leftSide, rightSide] = [0, ARC_SEGMENT_COUNT].map(index => arcs.map(arc => arc[index]));
  builder.addFill([
    { points: arcs[0], paint: FACE_TOP_PAINT },
    { points: arcs[arcs.length - 1], paint: FACE_BOTTOM_PAINT },
  ]);
  arcs.forEach((arc, index) => builder.addLine(arc, index === 0 ? SEA_LEVEL_PAINT : GRID_PAINT));
  builder.addLine(leftSide, RULER_PAINT);
  builder.addLine(rightSide, GRID_PAINT);
}

/** The north arrow and the towns' symbols, which have a constant size and turn with the map. */
function addMapSymbols(builder: DiagramBuilder, { slice, diagram }: DepthScene): void {
  const symbols = [
    { offset: getNorthOffset(slice), outline: NORTH_ARROW_OUTLINE },
    ...diagram.towns.map(offset => ({ offset, outline: TOWN_OUTLINE })),
  ];
  for (const { offset, outline } of symbols) {
    const coordinates = getSliceCoordinates(slice, offset);
    const position = toWorldPosition(coordinates);
    const direction = getSurfaceTangent(coordinates, 0);
    builder.addStroke(
      outline.map(point => ({ ...point, position, direction })),
      SYMBOL_PAINT,
    );
  }
}

/** Every line and fill of `scene`. */
export function createDiagramGeometry(scene: DepthScene): BufferGeometry {
  const builder = new DiagramBuilder();
  const locatePoint = createSliceLocator(scene.slice, scene.diagram.depthScale);
  addPane(builder, scene);
  addFace(builder, scene);
  scene.diagram.slabs.forEach(slab => addSlab(builder, scene, slab));
  for (const top of getLeaders(scene)) {
    builder.addLine([locatePoint({ acrossKm: top.acrossKm }), locatePoint(top)], LEADER_PAINT);
  }
  addMapSymbols(builder, scene);
  return builder.buildGeometry();
}
