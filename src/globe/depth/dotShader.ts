import { attribute, color, smoothstep, unpremultiplyAlpha, varying, vec4 } from 'three/tsl';
import type { Node } from 'three/webgpu';

import { MAP_SHADOW_COLOR } from '@/theme/dataColors';

import type { GlobeUniforms } from '../shaders/globeUniforms';
import type { OverlayShader } from '../shaders/overlayMesh';
import { getCoverage, offsetClipPosition, projectToClip } from '../shaders/screenSpace';
import { getSpriteCorner, paintOver } from '../shaders/sprites';

const GLOW_WIDTH_POINTS = 5;
const GLOW_OPACITY = 0.16;

/** Larger dots have a dark outline, which sets them apart inside a cluster. */
const MIN_OUTLINED_RADIUS_POINTS = 2;
const OUTLINE_WIDTH_POINTS = 0.6;
const OUTLINE_OPACITY = 0.7;

interface ProjectionNodes {
  planeNormal: Node<'vec3'>;
  sectionWeight: Node<'float'>;
  depthScale: Node<'float'>;
}

/** The same as `projectDot`. */
function getDotPosition({ planeNormal, sectionWeight, depthScale }: ProjectionNodes): Node<'vec3'> {
  const hypocenter = attribute('position', 'vec3');
  const depth = hypocenter.length().oneMinus();
  const planeOffset = planeNormal.mul(hypocenter.dot(planeNormal).mul(sectionWeight));
  return hypocenter.sub(planeOffset).normalize().mul(depth.mul(depthScale).oneMinus());
}

/** Draws the sprites of `createDotGeometry`. */
export function createDotShader(
  projection: ProjectionNodes,
  uniforms: GlobeUniforms,
): OverlayShader {
  const radius = attribute('dotRadius', 'float');
  const dotColor = attribute('dotColor', 'vec3');
  const glowRadius = radius.add(GLOW_WIDTH_POINTS);
  const corner = getSpriteCorner().mul(glowRadius);

  const distance = varying(corner).length();
  const edgeDistance = distance.sub(radius);
  const glowOpacity = smoothstep(0, glowRadius, distance).oneMinus().mul(GLOW_OPACITY);
  const outlineOpacity = getCoverage(edgeDistance.sub(OUTLINE_WIDTH_POINTS), uniforms)
    .mul(radius.step(MIN_OUTLINED_RADIUS_POINTS))
    .mul(OUTLINE_OPACITY);
  const glow = paintOver(vec4(0), dotColor, glowOpacity);
  const outline = paintOver(glow, color(MAP_SHADOW_COLOR).rgb, outlineOpacity);
  const dot = paintOver(outline, dotColor, getCoverage(edgeDistance, uniforms));

  return {
    vertexNode: offsetClipPosition(projectToClip(getDotPosition(projection)), corner, uniforms),
    fragmentNode: unpremultiplyAlpha(dot),
  };
}
