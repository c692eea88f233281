import { color, cos, float, select, sin, unpremultiplyAlpha, varying, vec4 } from 'three/tsl';
import type { Node } from 'three/webgpu';

import { MAP_SHADOW_COLOR, USER_POSITION_COLOR } from '@/theme/dataColors';

import type { Terrain } from '../map/terrain';
import type { GlobeUniforms } from '../shaders/globeUniforms';
import type { OverlayShader } from '../shaders/overlayMesh';
import {
  applyTerrainScale,
  getCoverage,
  getHorizonOpacity,
  offsetClipPosition,
  projectToClip,
} from '../shaders/screenSpace';
import { getSpriteCorner, getSpriteIndex, paintOver } from '../shaders/sprites';
import { USER_DOT_RADIUS_POINTS } from './userDot';

export const ARC_DOT_SPACING_POINTS = 5;

/** WGSL allows `sin` an error of 2^-11, which is 3 km. Below this angle, the angle is more exact. */
const SMALL_ANGLE_RADIANS = 0.1;

interface Disc {
  radiusPoints: number;
  color: string;
  opacity: number;
}

// Bottom disc first.
const USER_DISCS: Disc[] = [
  { radiusPoints: 12, color: USER_POSITION_COLOR, opacity: 0.28 },
  { radiusPoints: USER_DOT_RADIUS_POINTS, color: 'white', opacity: 1 },
  { radiusPoints: 4.25, color: USER_POSITION_COLOR, opacity: 1 },
];
const ARC_DOT_DISCS: Disc[] = [
  { radiusPoints: 1.6, color: MAP_SHADOW_COLOR, opacity: 0.35 },
  { radiusPoints: 0.95, color: 'white', opacity: 0.95 },
];

interface UserNodes {
  userDotPosition: Node<'vec3'>;
  /** In points, with +y up. */
  userDotOffset: Node<'vec2'>;
  /** From the event to where the arc leaves its marker. */
  arcStartPoints: Node<'float'>;
  eventDirection: Node<'vec3'>;
  /** The unit vector along the surface from the event towards the user. */
  arcTangent: Node<'vec3'>;
}

/** Sprite 0 is the user's dot. The others are the dots of the arc, starting at the event. */
export function createUserShader(
  { userDotPosition, userDotOffset, arcStartPoints, eventDirection, arcTangent }: UserNodes,
  terrain: Terrain,
  uniforms: GlobeUniforms,
): OverlayShader {
  const spriteIndex = float(getSpriteIndex());
  const arcAngle = spriteIndex
    .mul(ARC_DOT_SPACING_POINTS)
    .add(arcStartPoints)
    .div(uniforms.pointsPerUnit);
  const arcSine = select(arcAngle.lessThan(SMALL_ANGLE_RADIANS), arcAngle, sin(arcAngle));
  const arcDirection = eventDirection.mul(cos(arcAngle)).add(arcTangent.mul(arcSine)).normalize();
  const arcPosition = arcDirection.mul(terrain.getRadiusNode(arcDirection));
  const isUserDot = spriteIndex.equal(0);
  const position = select(isUserDot, applyTerrainScale(userDotPosition, uniforms), arcPosition);
  const radius = select(isUserDot, USER_DISCS[0].radiusPoints, ARC_DOT_DISCS[0].radiusPoints);
  const corner = getSpriteCorner().mul(radius.add(1));

  const distance = varying(corner).length();
  const paintDiscs = (discs: Disc[]): Node<'vec4'> =>
    discs.reduce((backdrop: Node<'vec4'>, disc) => {
      const coverage = getCoverage(distance.sub(disc.radiusPoints), uniforms);
      return paintOver(backdrop, color(disc.color).rgb, coverage.mul(disc.opacity));
    }, vec4(0));
  const dot = select(
    varying(spriteIndex).lessThan(0.5),
    paintDiscs(USER_DISCS),
    paintDiscs(ARC_DOT_DISCS),
  );

  return {
    vertexNode: offsetClipPosition(
      projectToClip(position),
      corner.add(userDotOffset.mul(float(isUserDot))),
      uniforms,
    ),
    fragmentNode: unpremultiplyAlpha(dot.mul(varying(getHorizonOpacity(position)))),
  };
}
