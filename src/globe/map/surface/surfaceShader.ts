import {
  attribute,
  cameraProjectionMatrixInverse,
  cameraWorldMatrix,
  color,
  dFdx,
  dFdy,
  Fn,
  If,
  mix,
  select,
  varying,
  vec2,
  vec3,
  vec4,
} from 'three/tsl';
import type { Node } from 'three/webgpu';

import type { GlobeUniforms } from '../../shaders/globeUniforms';
import type { OverlayShader } from '../../shaders/overlayMesh';
import { projectToClip } from '../../shaders/screenSpace';
import type { Cutaway } from '../Cutaway';
import type { Terrain } from '../terrain';
import { applyAtmosphere, getHaloColor } from './atmosphereShader';
import { sampleImagery, type Imagery } from './imageryShader';
import { getMapFootprint } from './mapFootprint';
import { getStarColor } from './starShader';
import { castViewRay, type ViewRay } from './viewRay';

interface SurfaceInputs {
  imagery: Imagery;
  terrain: Terrain;
  cutaway: Cutaway;
  uniforms: GlobeUniforms;
}

const DEPTH_VIEW_BRIGHTNESS = 0.75;
const INTERIOR_COLOR = '#080F1D';

/** Moves a grid vertex from where its ray meets sea level to where the terrain there appears. */
function displaceVertex(gridPosition: Node<'vec2'>, ray: ViewRay, terrain: Terrain): Node<'vec4'> {
  const radius = terrain.getRadiusNode(ray.surfaceNormal);
  const clipPosition = projectToClip(ray.surfaceNormal.mul(radius));
  const isHit = ray.limbHeight.lessThan(0).and(clipPosition.w.greaterThan(0));
  return vec4(select(isHit, clipPosition.xy.div(clipPosition.w), gridPosition), 0, 1);
}

function applyCutaway(surfaceColor: Node<'vec3'>, ray: ViewRay, cutaway: Cutaway): Node<'vec3'> {
  const dimmedColor = surfaceColor.mul(mix(1, DEPTH_VIEW_BRIGHTNESS, cutaway.ratio));
  return mix(dimmedColor, color(INTERIOR_COLOR).rgb, cutaway.getRemovedRatio(ray.surfaceNormal));
}

/**
 * Draws the Earth and the sky on a grid that covers the screen. Each pixel casts a ray at the
 * sphere, which gives an exact, antialiased limb and leaves no seam at 180° or at the poles.
 */
export function createSurfaceShader({
  imagery,
  terrain,
  cutaway,
  uniforms,
}: SurfaceInputs): OverlayShader {
  const gridPosition = attribute('position', 'vec3').xy;
  const viewVector = cameraProjectionMatrixInverse.mul(vec4(gridPosition, 1, 1)).xyz;
  const rayVector = cameraWorldMatrix.mul(vec4(viewVector, 0)).xyz;

  const shadePixel = Fn(() => {
    const ray = castViewRay(varying(rayVector).normalize().toVar());
    const footprint = getMapFootprint(ray.surfaceNormal);
    const heightPerPixel = vec2(dFdx(ray.limbHeight), dFdy(ray.limbHeight)).length();
    const skyCoverage = ray.limbHeight.div(heightPerPixel).add(0.5).saturate().toVar();
    const pixelColor = vec3(0).toVar();

    If(skyCoverage.lessThan(1), () => {
      const albedo = sampleImagery(imagery, footprint, uniforms.pixelRatio);
      pixelColor.assign(applyCutaway(applyAtmosphere(albedo, ray, uniforms), ray, cutaway));
    });
    If(skyCoverage.greaterThan(0), () => {
      const skyColor = getHaloColor(ray).add(getStarColor(ray.direction, uniforms));
      pixelColor.assign(mix(pixelColor, skyColor, skyCoverage));
    });
    return vec4(pixelColor, 1);
  });

  return {
    vertexNode: Fn(() =>
      displaceVertex(gridPosition, castViewRay(rayVector.normalize()), terrain),
    )(),
    fragmentNode: shadePixel(),
  };
}
