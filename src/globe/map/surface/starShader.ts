import { cameraProjectionMatrix, hash, mix, varying, vec3, vec4 } from 'three/tsl';
import type { Node } from 'three/webgpu';

import type { GlobeUniforms } from '../../shaders/globeUniforms';
import { getCoverage } from '../../shaders/screenSpace';

/** The sky is a sphere of this radius through a grid of unit cells, with one star in each. */
const SKY_RADIUS_CELLS = 30;
const CELL_MARGIN = 0.15;
/** Gives each cell four seeds of its own. */
const CELL_SEED_STRIDES = vec3(1, 2 * SKY_RADIUS_CELLS, (2 * SKY_RADIUS_CELLS) ** 2).mul(4);
const STAR_RADIUS_POINTS = { faint: 0.35, bright: 0.75 };
const STAR_OPACITY = { faint: 0.16, bright: 0.75 };
const STAR_COLOR = vec3(0.84, 0.9, 1);
/** The higher it is, the rarer bright stars are. */
const BRIGHTNESS_EXPONENT = 5;

export function getStarColor(direction: Node<'vec3'>, uniforms: GlobeUniforms): Node<'vec3'> {
  const cell = direction.mul(SKY_RADIUS_CELLS).floor();
  const seed = cell.add(SKY_RADIUS_CELLS).dot(CELL_SEED_STRIDES);
  const jitter = vec3(hash(seed), hash(seed.add(1)), hash(seed.add(2)));
  const brightness = hash(seed.add(3)).pow(BRIGHTNESS_EXPONENT);
  const starDirection = cell.add(jitter.mul(1 - 2 * CELL_MARGIN).add(CELL_MARGIN)).normalize();

  const focalLength = cameraProjectionMatrix
    .mul(vec4(1, 0, 0, 0))
    .x.mul(uniforms.viewportSize.x.div(2));
  const distancePoints = direction.distance(starDirection).mul(varying(focalLength));
  const radiusPoints = mix(STAR_RADIUS_POINTS.faint, STAR_RADIUS_POINTS.bright, brightness);
  const opacity = mix(STAR_OPACITY.faint, STAR_OPACITY.bright, brightness);
  return STAR_COLOR.mul(getCoverage(distancePoints.sub(radiusPoints), uniforms).mul(opacity));
}
