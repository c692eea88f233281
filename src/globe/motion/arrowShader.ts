import {
  attribute,
  color,
  smoothstep,
  unpremultiplyAlpha,
  varying,
  vec2,
  vec3,
  vec4,
} from 'three/tsl';
import type { BufferGeometry, Node } from 'three/webgpu';

import { MAP_SHADOW_COLOR } from '@/theme/dataColors';

import { createVertexGeometry } from '../depth/vertexGeometry';
import type { GlobeUniforms } from '../shaders/globeUniforms';
import type { OverlayShader } from '../shaders/overlayMesh';
import { projectTangent, rotateLeft } from '../shaders/projectTangent';
import {
  applyTerrainScale,
  getCoverage,
  getFacingCosine,
  offsetClipPosition,
  projectToClip,
} from '../shaders/screenSpace';
import { paintOver } from '../shaders/sprites';
import type { MotionArrow } from './motionArrows';

const STROKE_WIDTH_POINTS = 1.4;
/** From the tip to the end of one side of the head. */
const HEAD_VECTOR_POINTS = vec2(-4.4, 3.4);
const CASING_WIDTH_POINTS = 1.6;
const CASING_OPACITY = 0.6;
const MARGIN_POINTS = 6;
const LIMB_FADE_COSINES = [0.25, 0.45] as const;
// prettier-ignore
const QUAD_CORNERS = [[-1, -1], [1, -1], [1, 1], [-1, -1], [1, 1], [-1, 1]];

/** `arrows` must not be empty. */
export function createArrowGeometry(arrows: readonly MotionArrow[]): BufferGeometry {
  return createVertexGeometry(
    arrows.flatMap(arrow => {
      const vertex = {
        position: arrow.position.toArray(),
        arrowOffset: arrow.offset.toArray(),
        arrowDirection: arrow.direction.toArray(),
        halfLength: [arrow.lengthPoints / 2],
      };
      return QUAD_CORNERS.map(corner => ({ ...vertex, corner }));
    }),
  );
}

/** From `point` to the segment between the origin and `end`. */
function getSegmentDistance(point: Node<'vec2'>, end: Node<'vec2'>): Node<'float'> {
  return point.distance(end.mul(point.dot(end).div(end.lengthSq()).saturate()));
}

export function createArrowShader(uniforms: GlobeUniforms): OverlayShader {
  const anchor = applyTerrainScale(attribute('position', 'vec3'), uniforms);
  const offset = attribute('arrowOffset', 'vec3').div(uniforms.pointsPerUnit);
  const center = anchor.add(offset).normalize().mul(anchor.length());
  const clipPosition = projectToClip(center);
  const axis = projectTangent(
    clipPosition,
    attribute('arrowDirection', 'vec3'),
    uniforms,
  ).normalize();
  const halfLength = attribute('halfLength', 'float');
  const corner = attribute('corner', 'vec2').mul(vec2(halfLength, 0).add(MARGIN_POINTS));

  const point = varying(corner);
  const fromTip = vec2(point.x.sub(halfLength), point.y.abs());
  const edgeDistance = getSegmentDistance(fromTip, vec2(halfLength.mul(-2), 0))
    .min(getSegmentDistance(fromTip, HEAD_VECTOR_POINTS))
    .sub(STROKE_WIDTH_POINTS / 2);
  const casingOpacity = smoothstep(0, CASING_WIDTH_POINTS, edgeDistance)
    .oneMinus()
    .mul(CASING_OPACITY);
  const casing = paintOver(vec4(0), color(MAP_SHADOW_COLOR).rgb, casingOpacity);
  const arrow = paintOver(casing, vec3(1), getCoverage(edgeDistance, uniforms));
  const opacity = smoothstep(...LIMB_FADE_COSINES, getFacingCosine(center));

  return {
    vertexNode: offsetClipPosition(
      clipPosition,
      axis.mul(corner.x).add(rotateLeft(axis).mul(corner.y)),
      uniforms,
    ),
    fragmentNode: unpremultiplyAlpha(arrow.mul(varying(opacity))),
  };
}
