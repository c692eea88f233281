import { mix, vec3, vec4 } from 'three/tsl';
import type { Node } from 'three/webgpu';

import type { GlobeUniforms } from '../../shaders/globeUniforms';
import { getCoverage } from '../../shaders/screenSpace';

/** The sky is a sphere of this radius through a grid of unit cells, with one star in each. */
const SKY_RADIUS_CELLS = 30;
const CELL_MARGIN = 0.15;
const HASH_SCALES = vec4(0.1031, 0.103, 0.0973, 0.1099);
const HASH_OFFSET = 33.33;
const STAR_RADIUS_POINTS = { faint: 0.35, bright: 0.75 };
const STAR_OPACITY = { faint: 0.16, bright: 0.75 };
const STAR_COLOR = vec3(0.84, 0.9, 1);
/** The higher it is, the rarer bright stars are. */
const BRIGHTNESS_EXPONENT = 5;

/** Four values in [0, 1), by Dave Hoskins's method. TSL's `hash` takes five times the nodes. */
function hashCell(cell: Node<'vec3'>): Node<'vec4'> {
  const seeds = cell.xyzx.mul(HASH_SCALES).fract();
  const mixed = seeds.add(seeds.dot(seeds.wzxy.add(HASH_OFFSET)));
  return mixed.xxyz.add(mixed.yzzw).mul(mixed.zywx).fract();
}

export function getStarColor(direction: Node<'vec3'>, uniforms: GlobeUniforms): Node<'vec3'> {
  const cell = direction.mul(SKY_RADIUS_CELLS).floor();
  const random = hashCell(cell);
  const jitter = random.xyz;
  const brightness = random.w.pow(BRIGHTNESS_EXPONENT);
  const starDirection = cell.add(jitter.mul(1 - 2 * CELL_MARGIN).add(CELL_MARGIN)).normalize();

  const distancePoints = direction.distance(starDirection).mul(uniforms.focalLength);
  const radiusPoints = mix(STAR_RADIUS_POINTS.faint, STAR_RADIUS_POINTS.bright, brightness);
  const opacity = mix(STAR_OPACITY.faint, STAR_OPACITY.bright, brightness);
  return STAR_COLOR.mul(getCoverage(distancePoints.sub(radiusPoints), uniforms).mul(opacity));
}
