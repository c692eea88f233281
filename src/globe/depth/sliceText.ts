import { LEADER_HEIGHT_KM } from '@/domain/depth/depthFraming';
import { EARTH_RADIUS_KM } from '@/domain/geodesy';
import { clamp, toRadians } from '@/domain/math';
import { MAP_LABEL_COLORS } from '@/theme/dataColors';

import type { GlobeFrame } from '../globeLayer';
import type { DepthLabels, DepthScene, SliceLabel } from '../globeView.types';
import type { TextLabel, TextStyle } from '../text/createTextBatch';
import { getSlicePosition } from './slicePosition';

const BOUNDARY_STYLE: TextStyle = { sizePoints: 11.5, color: 'white' };
const RULER_STYLE: TextStyle = {
  sizePoints: 10.5,
  color: MAP_LABEL_COLORS.boundary,
  align: 'right',
  offsetPoints: [-6, 0],
};
const SLAB_STYLE: TextStyle = { sizePoints: 9, color: '#A9BBD6', trackingEm: 0.17 };

const BOUNDARY_OFFSET_Y_POINTS = 10;
/** How far the boundary's label extends past its leader on the side of the nearer edge. */
const BOUNDARY_OVERHANG_POINTS = 22;
/** Within this fraction of the width from the middle, the boundary's label is centred. */
const CENTERED_LABEL_FRACTION = 0.15;

const RULER_FADE_POINTS = 3;

/** Below this tilt, a label on the leader would lie over the hypocenters. */
const MIN_LEADER_TILT_DEGREES = 40;

/** Aligns the label inwards, so that a long name stays on screen. */
function getBoundaryStyle({ slice, labels: { boundary } }: DepthScene): TextStyle {
  if (Math.abs(boundary.acrossKm) < slice.widthKm * CENTERED_LABEL_FRACTION) {
    return { ...BOUNDARY_STYLE, offsetPoints: [0, BOUNDARY_OFFSET_Y_POINTS] };
  }
  return {
    ...BOUNDARY_STYLE,
    align: boundary.acrossKm > 0 ? 'right' : 'left',
    offsetPoints: [
      Math.sign(boundary.acrossKm) * BOUNDARY_OVERHANG_POINTS,
      BOUNDARY_OFFSET_Y_POINTS,
    ],
  };
}

/** The boundary's label for the view from above, the same on its leader, then the subsurface ones. */
export function createTextLabels(scene: DepthScene): TextLabel[] {
  const { boundary, rulerTicks, slab } = scene.labels;
  const createLabel = (label: SliceLabel, style: TextStyle, alongKm = 0): TextLabel => ({
    ...style,
    text: label.text,
    position: getSlicePosition(scene.slice, label, alongKm),
  });
  return [
    createLabel({ ...boundary, depthKm: 0 }, getBoundaryStyle(scene), scene.slice.thicknessKm / 2),
    createLabel({ ...boundary, depthKm: -LEADER_HEIGHT_KM }, getBoundaryStyle(scene)),
    ...rulerTicks.map(tick => createLabel(tick, RULER_STYLE)),
    ...(slab ? [createLabel(slab, SLAB_STYLE)] : []),
  ];
}

/** Falls to 0 as the ruler's labels come to overlap, from above or far away. */
function getSubsurfaceTextOpacity(
  { rulerTicks }: DepthLabels,
  { pose, pointsPerUnit }: GlobeFrame,
): number {
  const stepUnits = rulerTicks[1].depthKm / EARTH_RADIUS_KM;
  const spacingPoints = stepUnits * pointsPerUnit * Math.sin(toRadians(pose.tiltDegrees));
  return clamp((spacingPoints - RULER_STYLE.sizePoints) / RULER_FADE_POINTS, 0, 1);
}

/** `labelIndex` is an index into the result of `createTextLabels`. */
export function getLabelOpacity(
  labelIndex: number,
  labels: DepthLabels,
  frame: GlobeFrame,
): number {
  const boundaryOpacities = frame.pose.tiltDegrees < MIN_LEADER_TILT_DEGREES ? [1, 0] : [0, 1];
  return boundaryOpacities[labelIndex] ?? getSubsurfaceTextOpacity(labels, frame);
}
