import {
  atan,
  attribute,
  dFdx,
  dFdy,
  ivec2,
  luminance,
  mix,
  smoothstep,
  unpremultiplyAlpha,
  uv,
  varying,
  vec2,
  vec3,
  vec4,
} from 'three/tsl';
import type { Node, TextureNode } from 'three/webgpu';

import { getLevelIntensity, INTENSITY_LEVELS } from '@/domain/event/shaking';
import { INTENSITY_COLORS } from '@/theme/impactColors';

import type { Terrain } from '../map/terrain';
import type { GlobeUniforms } from '../shaders/globeUniforms';
import { createLookupTable, toColorCell } from '../shaders/lookupTable';
import type { OverlayShader } from '../shaders/overlayMesh';
import { getCoverage, getHorizonOpacity, projectToClip } from '../shaders/screenSpace';
import { paintOver } from '../shaders/sprites';
import { OUTER_FADE_INTENSITY } from './shakingField';

const LIGHT_SHAKING = { intensity: 4, opacity: 0.3 };
const VERY_STRONG_SHAKING = { intensity: 7, opacity: 0.8 };
const SEA_OPACITY_RATIO = 1 / 3;
const GRAY_LAND = { saturation: 0.35, brightness: 0.62 };

const CONTOUR = { widthPoints: 0.75, opacity: 0.5 };
const RING = { widthPoints: 1, opacity: 0.7, dashPeriodPoints: 8, dashRatio: 0.55 };
/** Contours fade out as they come from 8 to 3 points apart. */
const CONTOUR_FADE_LEVELS_PER_POINT = [1 / 8, 1 / 3] as const;
/** Avoids a division by zero where the field is level. */
const MIN_LEVELS_PER_POINT = 1e-6;

export interface ShakingNodes {
  /** `ShakingField.texels`. */
  field: TextureNode;
  /** The field's last column and last row. */
  lastTexel: Node<'vec2'>;
  /** 1 for estimated rings, and 0 for a ShakeMap. */
  ringRatio: Node<'float'>;
  epicenter: Node<'vec3'>;
  /** `ShakingField.radiusKm`, in Earth radii. */
  radius: Node<'float'>;
  outerContourIntensity: Node<'float'>;
  opacity: Node<'float'>;
}

/** The ground's color under a shaking map, so that the only hues are the intensities'. */
export function getGrayLandColor(landColor: Node<'vec3'>): Node<'vec3'> {
  return mix(vec3(luminance(landColor)), landColor, GRAY_LAND.saturation).mul(GRAY_LAND.brightness);
}

/** A quadratic B-spline over 3×3 texels. Bilinear contours would have a corner in every cell. */
function sampleField({ field, lastTexel }: ShakingNodes, fieldUv: Node<'vec2'>): Node<'vec4'> {
  const position = fieldUv.mul(lastTexel);
  const nearestTexel = position.round();
  const fraction = position.sub(nearestTexel);
  const weights = [
    fraction.sub(0.5).mul(fraction.sub(0.5)).div(2),
    fraction.mul(fraction).negate().add(0.75),
    fraction.add(0.5).mul(fraction.add(0.5)).div(2),
  ];
  const terms = weights.flatMap((rowWeight, row) =>
    weights.map((columnWeight, column): Node<'vec4'> => {
      const texel = nearestTexel.add(vec2(column - 1, row - 1)).clamp(vec2(0), lastTexel);
      return field.load(ivec2(texel)).mul(columnWeight.x.mul(rowWeight.y));
    }),
  );
  return terms.reduce((sum, term) => sum.add(term));
}

/** Antialiased lines at the half levels of `intensity`. */
function getContourCoverage(
  intensity: Node<'float'>,
  widthPoints: Node<'float'>,
  uniforms: GlobeUniforms,
): Node<'float'> {
  const levelsPerPixel = vec2(dFdx(intensity), dFdy(intensity)).length();
  const levelsPerPoint = levelsPerPixel.mul(uniforms.pixelRatio).max(MIN_LEVELS_PER_POINT);
  const distancePoints = intensity.fract().sub(0.5).abs().div(levelsPerPoint);
  const densityOpacity = smoothstep(...CONTOUR_FADE_LEVELS_PER_POINT, levelsPerPoint).oneMinus();
  return getCoverage(distancePoints.sub(widthPoints.div(2)), uniforms).mul(densityOpacity);
}

/** The dash count doubles with each octave of zoom, so that dashes stay on their ground. */
function getDashCoverage(ringRadius: Node<'float'>, uniforms: GlobeUniforms): Node<'float'> {
  const circumferencePoints = ringRadius.mul(uniforms.pointsPerUnit).mul(2 * Math.PI);
  const dashCount = circumferencePoints.div(RING.dashPeriodPoints).max(1).log2().round().exp2();
  const fromCenter = uv().sub(0.5);
  const phase = atan(fromCenter.y, fromCenter.x).mul(dashCount.div(2 * Math.PI));
  const dashDistance = phase.fract().sub(0.5).abs();
  const edgeDistance = dashDistance.sub(RING.dashRatio / 2);
  return getCoverage(edgeDistance.mul(circumferencePoints).div(dashCount), uniforms);
}

/** Blends between the colors of the two nearest levels. */
function getIntensityColor(intensity: Node<'float'>): Node<'vec3'> {
  const readColor = createLookupTable(
    INTENSITY_LEVELS.map(level => [toColorCell(INTENSITY_COLORS[level].fill)]),
  );
  const lastRow = INTENSITY_LEVELS.length - 1;
  const row = intensity.sub(getLevelIntensity(INTENSITY_LEVELS[0])).clamp(0, lastRow);
  return mix(readColor(row.floor(), 0).rgb, readColor(row.ceil(), 0).rgb, row.fract());
}

function getIntensityOpacity(intensity: Node<'float'>): Node<'float'> {
  const intensityRange = VERY_STRONG_SHAKING.intensity - LIGHT_SHAKING.intensity;
  const ratio = intensity.sub(LIGHT_SHAKING.intensity).div(intensityRange).saturate();
  return mix(LIGHT_SHAKING.opacity, VERY_STRONG_SHAKING.opacity, ratio);
}

/** Draws a field on a mesh whose positions are `ShakingField.directions`. */
export function createShakingShader(
  nodes: ShakingNodes,
  terrain: Terrain,
  getLandRatio: (direction: Node<'vec3'>) => Node<'float'>,
  uniforms: GlobeUniforms,
): OverlayShader {
  const { ringRatio, outerContourIntensity } = nodes;
  const vertexDirection = attribute('position', 'vec3');
  const direction = varying(vertexDirection).normalize();
  const ringRadius = direction.distance(nodes.epicenter);
  const sample = sampleField(nodes, mix(uv(), vec2(ringRadius.div(nodes.radius), 0), ringRatio));
  const [intensity, contourIntensity, edgeOpacity] = [sample.x, sample.y, sample.z];

  const aboveOuterContour = contourIntensity.sub(outerContourIntensity);
  const surfaceOpacity = getIntensityOpacity(intensity).mul(
    mix(SEA_OPACITY_RATIO, 1, getLandRatio(direction)),
  );
  const lineWidth = mix(CONTOUR.widthPoints, RING.widthPoints, ringRatio);
  const lineOpacity = getContourCoverage(contourIntensity, lineWidth, uniforms).mul(
    mix(CONTOUR.opacity, getDashCoverage(ringRadius, uniforms).mul(RING.opacity), ringRatio),
  );
  const opacity = smoothstep(-OUTER_FADE_INTENSITY, 0, aboveOuterContour)
    .mul(edgeOpacity)
    .mul(varying(getHorizonOpacity(vertexDirection).mul(nodes.opacity)));
  const surface = paintOver(vec4(0), getIntensityColor(intensity), surfaceOpacity);

  return {
    vertexNode: projectToClip(vertexDirection.mul(terrain.getRadiusNode(vertexDirection))),
    fragmentNode: unpremultiplyAlpha(paintOver(surface, vec3(1), lineOpacity).mul(opacity)),
  };
}
