import { cameraPosition, color, mix, smoothstep } from 'three/tsl';
import type { Node } from 'three/webgpu';

import type { GlobeUniforms } from '../../shaders/globeUniforms';
import type { ViewRay } from './viewRay';

const AMBIENT_LIGHT = 0.55;
const DIFFUSE_LIGHT = 0.62;
/** Up close, light no longer follows the camera, so tilting does not change the map's tones. */
const CLOSE_RANGE_LIGHT = 1.04;
/** Deserts and ice are dimmed, so that markers, lines and labels stand out on them. */
const CLOSE_RANGE_HIGHLIGHT_DIMMING = 0.27;
const CLOSE_RANGE_POINTS_PER_UNIT = [260, 1100] as const;

const HAZE = { color: '#5CA8FF', opacity: 0.8, farExponent: 3.5, closeExponent: 7 };
/** `falloff` is the height, as a fraction of the distance to the limb, of each drop by 1/e. */
const HALO_BANDS = [
  { color: '#8CCCFF', opacity: 0.5, falloff: 0.0018 },
  { color: '#2461FF', opacity: 0.34, falloff: 0.0095 },
];
const UNLIT_ATMOSPHERE_BRIGHTNESS = 0.5;

function getAtmosphereBrightness(ray: ViewRay): Node<'float'> {
  return mix(UNLIT_ATMOSPHERE_BRIGHTNESS, 1, ray.lightCosine.add(0.5).saturate());
}

function getCloseRatio(uniforms: GlobeUniforms): Node<'float'> {
  return smoothstep(...CLOSE_RANGE_POINTS_PER_UNIT, uniforms.pointsPerUnit);
}

export function lightImagery(
  albedo: Node<'vec3'>,
  ray: ViewRay,
  uniforms: GlobeUniforms,
): Node<'vec3'> {
  const farLight = ray.lightCosine.max(0).mul(DIFFUSE_LIGHT).add(AMBIENT_LIGHT);
  const closeLight = albedo.r.mul(-CLOSE_RANGE_HIGHLIGHT_DIMMING).add(CLOSE_RANGE_LIGHT);
  const light = mix(farLight, closeLight, getCloseRatio(uniforms));
  return albedo.mul(light.mul(uniforms.imageryBrightness));
}

/** The haze thickens towards the limb. */
export function applyHaze(
  groundColor: Node<'vec3'>,
  ray: ViewRay,
  uniforms: GlobeUniforms,
): Node<'vec3'> {
  const exponent = mix(HAZE.farExponent, HAZE.closeExponent, getCloseRatio(uniforms));
  const opacity = ray.facingCosine.oneMinus().saturate().pow(exponent).mul(HAZE.opacity);
  return mix(groundColor, color(HAZE.color).rgb.mul(getAtmosphereBrightness(ray)), opacity);
}

/** The glow of the air outside the limb. */
export function getHaloColor(ray: ViewRay): Node<'vec3'> {
  const limbDistance = cameraPosition.lengthSq().sub(1).abs().sqrt();
  const limbAngle = ray.limbHeight.max(0).div(limbDistance);
  const [innerBand, outerBand] = HALO_BANDS.map(band =>
    color(band.color).rgb.mul(limbAngle.div(-band.falloff).exp().mul(band.opacity)),
  );
  return innerBand.add(outerBand).mul(getAtmosphereBrightness(ray));
}
