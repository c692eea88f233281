import { getMaxDepthKm } from '@/domain/depth/depthSection';
import type { DepthSlice, SliceOffset, SlicePoint } from '@/domain/depth/depthSlice';
import { findPointAtDepth, findShallowestPoint, isDippingRight } from '@/domain/depth/slabProfile';
import { lerp } from '@/domain/math';
import { MAP_LABEL_COLORS } from '@/theme/dataColors';

import type { DepthScene } from '../globeView.types';
import type { TextLabel, TextStyle } from '../text/labelVertices';
import type { SurfaceLabel } from './depthDiagram';
import { getBodyProfile, getContour } from './slabGeometry';
import { createSliceLocator } from './slicePosition';

const SLAB_TEXT_COLOR = '#A8D4FF';
const NAME_STYLE: TextStyle = { sizePoints: 11.5, color: 'white' };
const TOWN_STYLE: TextStyle = { sizePoints: 11, color: MAP_LABEL_COLORS.largeTown };
const NORTH_STYLE: TextStyle = { sizePoints: 13, color: 'white' };
const SLAB_STYLE: TextStyle = { sizePoints: 9.5, color: SLAB_TEXT_COLOR, trackingEm: 0.14 };
const CONTOUR_STYLE: TextStyle = { sizePoints: 10, color: SLAB_TEXT_COLOR, offsetPoints: [0, -10] };
const RULER_STYLE: TextStyle = {
  sizePoints: 10.5,
  color: MAP_LABEL_COLORS.boundary,
  align: 'right',
  offsetPoints: [-6, 0],
};

const NAME_OFFSET_Y_POINTS = 10;
/** How far a name extends past its anchor on the side of the nearer edge. */
const NAME_OVERHANG_POINTS = 10;
/** Within this fraction of the width from the middle, a name is centred. */
const CENTERED_NAME_FRACTION = 0.2;
const TOWN_OFFSET_POINTS = 6;
const SLAB_OFFSET_POINTS = 12;
const SLAB_TIP_OFFSET_POINTS = [-12, -44] as const;
/** The fractions of a slab's depth range at which its name is tried. */
const SLAB_LABEL_DEPTH_RATIOS = [0.6, 0.85, 0.35];

// Fractions of the slice's width.
const BOUNDARY_LEADER_RATIO = 0.17;
const TOWN_LEADER_RATIO = 0.09;
const MIN_LEADER_GAP_RATIO = 0.15;
const NORTH_INSET_RATIO = 0.08;

/** Alternative placements of one text. The first that fits is drawn. */
export interface DiagramLabel {
  /** Shown from above; otherwise from every other direction. */
  isOnMap: boolean;
  candidates: TextLabel[];
}

type Placement = TextStyle & Partial<SlicePoint> & { text: string };

/** The names that stand above the section, each at the top of a vertical line. */
export function getLeaders({ slice, diagram }: DepthScene): (SurfaceLabel & SlicePoint)[] {
  return [
    { label: diagram.boundary, ratio: BOUNDARY_LEADER_RATIO },
    { label: diagram.towns.at(0), ratio: TOWN_LEADER_RATIO },
  ].flatMap(({ label, ratio }) =>
    label ? { ...label, alongKm: 0, depthKm: (-ratio * slice.widthKm) / diagram.depthScale } : [],
  );
}

/** The tip of the north arrow: outside the slice's near right corner. */
export function getNorthOffset({ widthKm, thicknessKm }: DepthSlice): SliceOffset {
  const insetKm = widthKm * NORTH_INSET_RATIO;
  return { acrossKm: widthKm / 2 - insetKm, alongKm: -thicknessKm / 2 - insetKm };
}

/** Sets `label` above its anchor and aligns it inwards, so that a long name stays on screen. */
function placeName(label: SurfaceLabel, { widthKm }: DepthSlice): Placement {
  if (Math.abs(label.acrossKm) < widthKm * CENTERED_NAME_FRACTION) {
    return { ...label, ...NAME_STYLE, offsetPoints: [0, NAME_OFFSET_Y_POINTS] };
  }
  return {
    ...label,
    ...NAME_STYLE,
    align: label.acrossKm > 0 ? 'right' : 'left',
    offsetPoints: [Math.sign(label.acrossKm) * NAME_OVERHANG_POINTS, NAME_OFFSET_Y_POINTS],
  };
}

function getSideStyle(isRight: boolean, x: number, y: number): Partial<TextStyle> {
  return { align: isRight ? 'left' : 'right', offsetPoints: [isRight ? x : -x, y] };
}

/** Each slab's name goes beneath the slab, where earthquakes are rare, or else above it. */
function placeSlabNames(scene: DepthScene): Placement[][] {
  return scene.diagram.slabs.map(({ profile, text }) => {
    const isRight = isDippingRight(profile);
    const sides = [
      {
        edge: getBodyProfile(scene, profile, 1),
        style: getSideStyle(!isRight, SLAB_OFFSET_POINTS, -SLAB_OFFSET_POINTS),
      },
      { edge: profile, style: getSideStyle(isRight, SLAB_OFFSET_POINTS, SLAB_OFFSET_POINTS) },
    ];
    const sidePlacements = sides.flatMap(({ edge, style }) =>
      SLAB_LABEL_DEPTH_RATIOS.flatMap(ratio => {
        const depthKm = lerp(findShallowestPoint(edge).depthKm, getMaxDepthKm(edge), ratio);
        const point = findPointAtDepth(edge, depthKm);
        return point ? { ...point, ...SLAB_STYLE, ...style, text } : [];
      }),
    );
    // A short slab is among dense earthquakes on both sides, so its name goes below its tip.
    const tip = profile[isRight ? profile.length - 1 : 0];
    return tip.depthKm < scene.diagram.maxDepthKm / 2
      ? [
          { ...tip, ...SLAB_STYLE, ...getSideStyle(!isRight, ...SLAB_TIP_OFFSET_POINTS), text },
          ...sidePlacements,
        ]
      : sidePlacements;
  });
}

/** The town's name stands on the side of its leader that is away from a nearby boundary's. */
function placeLeaderNames(scene: DepthScene): Placement[][] {
  return getLeaders(scene).map((leader, index, [first]) => {
    const gapKm = leader.acrossKm - first.acrossKm;
    const isAdjacent = index > 0 && Math.abs(gapKm) < scene.slice.widthKm * MIN_LEADER_GAP_RATIO;
    const style = isAdjacent ? getSideStyle(gapKm > 0, 0, NAME_OFFSET_Y_POINTS) : {};
    return [{ ...placeName(leader, scene.slice), ...style }];
  });
}

function placeSectionText(scene: DepthScene): Placement[][] {
  const { slice, diagram } = scene;
  // The deepest tick has the unit, so it comes first.
  const ticks = [...diagram.levels]
    .reverse()
    .map(({ depthKm, tickText }) => [
      { ...RULER_STYLE, text: tickText, acrossKm: -slice.widthKm / 2, depthKm },
    ]);
  return [...ticks, ...placeLeaderNames(scene), ...placeSlabNames(scene)];
}

function placeMapText({ slice, diagram }: DepthScene): Placement[][] {
  const { boundary, towns, slabs, levels, northText } = diagram;
  const north = [{ ...NORTH_STYLE, ...getNorthOffset(slice), text: northText }];
  const boundaryName = boundary
    ? [placeName({ ...boundary, alongKm: slice.thicknessKm / 2 }, slice)]
    : [];
  const townNames = towns.map(town =>
    [true, false].map(isRight => ({
      ...town,
      ...TOWN_STYLE,
      ...getSideStyle(isRight, TOWN_OFFSET_POINTS, 0),
    })),
  );
  const contourDepths = slabs.flatMap(slab =>
    levels.map(({ depthKm, contourText }) =>
      getContour(slab, depthKm)
        .slice(0, 1)
        .map(point => ({ ...point, ...CONTOUR_STYLE, depthKm: 0, text: contourText })),
    ),
  );
  return [north, boundaryName, ...townNames, ...contourDepths];
}

/** In order of priority. */
export function createDiagramLabels(scene: DepthScene): DiagramLabel[] {
  const locatePoint = createSliceLocator(scene.slice, scene.diagram.depthScale);
  const createLabel = (placements: Placement[], isOnMap: boolean): DiagramLabel => ({
    isOnMap,
    candidates: placements.map(placement => ({ ...placement, position: locatePoint(placement) })),
  });
  return [
    ...placeSectionText(scene).map(placements => createLabel(placements, false)),
    ...placeMapText(scene).map(placements => createLabel(placements, true)),
  ];
}
