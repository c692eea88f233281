import { mix, smoothstep, step, varying, vec2, vec4 } from 'three/tsl';
import type { Node } from 'three/webgpu';

import type { GlobeUniforms } from '../../shaders/globeUniforms';
import type { OverlayShader } from '../../shaders/overlayMesh';
import { projectTangent, rotateLeft } from '../../shaders/projectTangent';
import {
  getCoverage,
  getFacingCosine,
  offsetClipPosition,
  projectToClip,
} from '../../shaders/screenSpace';
import type { Cutaway } from '../Cutaway';
import type { Terrain } from '../terrain';
import type { ChunkTemplate } from './ChunkGeometry';
import {
  decodePoint,
  extractBits,
  getChunkNodes,
  getSurfaceFrame,
  type ChunkNodes,
} from './chunkShader';
import type { FillMask } from './FillMask';
import type { GeometryTexture } from './GeometryTexture';
import type { StrokeUniforms } from './StrokeUniforms';
import { INCOMING_STROKE_BIT, OUTGOING_STROKE_BIT } from './vectorTileFormat';

interface StrokeInputs {
  geometry: GeometryTexture;
  styles: StrokeUniforms;
  fillMask: FillMask;
  terrain: Terrain;
  cutaway: Cutaway;
  uniforms: GlobeUniforms;
}

/** A sample of the curve that replaces a corner, in the coordinates of `decodePoint`. */
interface CornerSample {
  point: Node<'vec2'>;
  tangent: Node<'vec2'>;
  /** 0 on the outer side of a line's end, which hides the ribbon that leads to the next line. */
  widthRatio: Node<'float'>;
}

const POINTS_PER_CHUNK = 32;
/** Keeps the length of a vector between two equal points from being zero. */
const EPSILON = 1e-9;
/** Strokes crowd together towards the horizon, so they fade before it. */
const HORIZON_FADE_COSINES = [0.04, 0.3] as const;
const DASH_PERIOD_POINTS = 5;
const DASH_LENGTH_POINTS = 3;
/** In tile widths from the center. Shores continue into the neighbors, which draw that part. */
const TILE_EDGE = 0.5001;

/**
 * One ribbon through all the points of a chunk and on to the first of the next. A vertex is its
 * point's index, its progress around the corner at that point, and its side.
 */
export function createStrokeTemplate(samplesPerCorner: number): ChunkTemplate {
  const segmentCount = POINTS_PER_CHUNK * samplesPerCorner;
  const vertices = Array.from({ length: segmentCount + 1 }, (_, sample) => {
    const pointIndex = Math.floor(sample / samplesPerCorner);
    const progress = (sample % samplesPerCorner) / (samplesPerCorner - 1);
    return [pointIndex, progress, 1, pointIndex, progress, -1];
  }).flat();
  const indices = Array.from({ length: segmentCount }, (_, segment) =>
    [0, 1, 2, 2, 1, 3].map(corner => 2 * segment + corner),
  ).flat();
  return { itemKind: 'point', itemCount: POINTS_PER_CHUNK, vertices, indices };
}

/** The curve is a quadratic Bézier that starts at most halfway along each of the two segments. */
function sampleCorner(
  geometry: GeometryTexture,
  chunk: ChunkNodes,
  maxCornerLength: Node<'float'>,
): CornerSample {
  const progress = chunk.vertex.y;
  const word = geometry.readWord(chunk.itemWord);
  const corner = decodePoint(word);
  const hasIncoming = extractBits(word, INCOMING_STROKE_BIT, 1);
  const hasOutgoing = extractBits(word, OUTGOING_STROKE_BIT, 1);
  const maxLength = maxCornerLength.div(chunk.tileSpanRadians);
  const [toStart, toEnd] = [-1, 1].map(offset => {
    const segment = decodePoint(geometry.readWord(chunk.itemWord.add(offset))).sub(corner);
    return segment.mul(maxLength.div(segment.length().add(EPSILON)).min(0.5));
  });

  const curveOffset = toStart.mul(progress.oneMinus().pow2()).add(toEnd.mul(progress.pow2()));
  // At the end of a line, every sample lies on the point and follows its one segment.
  const tangentProgress = mix(1, progress, hasIncoming).mul(hasOutgoing);
  return {
    point: corner.add(curveOffset.mul(hasIncoming.mul(hasOutgoing))),
    tangent: mix(toStart.negate(), toEnd, tangentProgress).add(EPSILON).normalize(),
    widthRatio: mix(hasIncoming, hasOutgoing, progress).sign(),
  };
}

/** Tiles store no distance along a line, so dashes are measured along its dominant axis. */
function getDashCoverage(
  groundPosition: Node<'vec2'>,
  groundTangent: Node<'vec2'>,
  uniforms: GlobeUniforms,
): Node<'float'> {
  const periods = varying(
    groundPosition.mul(uniforms.patternPointsPerUnit).div(DASH_PERIOD_POINTS),
  );
  const axisLengths = varying(groundTangent.abs());
  const phase = mix(periods.x, periods.y, step(axisLengths.x, axisLengths.y)).fract();
  const distancePoints = phase.sub(0.5).abs().mul(DASH_PERIOD_POINTS);
  return getCoverage(distancePoints.sub(DASH_LENGTH_POINTS / 2), uniforms);
}

export function createStrokeShader(inputs: StrokeInputs): OverlayShader {
  const { geometry, styles, fillMask, terrain, cutaway, uniforms } = inputs;
  const chunk = getChunkNodes();
  const style = styles.getStrokeNodes(chunk.layerIndex);
  const { point, tangent, widthRatio } = sampleCorner(geometry, chunk, style.maxCornerLength);
  const { direction, east, south } = getSurfaceFrame(point, chunk);
  const clipPosition = projectToClip(direction.mul(terrain.getRadiusNode(direction)));
  const worldTangent = east.mul(tangent.x).add(south.mul(tangent.y));
  const screenNormal = rotateLeft(projectTangent(clipPosition, worldTangent, uniforms).normalize());

  // A stroke thinner than a pixel is drawn one pixel wide, and fainter.
  const pixelPoints = uniforms.pixelRatio.reciprocal();
  const widthPoints = style.widthPoints.max(pixelPoints);
  const acrossPoints = widthPoints.add(pixelPoints).div(2).mul(chunk.vertex.z);
  const opacity = style.color.a
    .mul(style.widthPoints.div(widthPoints))
    .mul(fillMask.opacity)
    .mul(smoothstep(...HORIZON_FADE_COSINES, getFacingCosine(direction)))
    .mul(cutaway.getLineOpacity(direction));

  const edgeDistancePoints = varying(acrossPoints)
    .abs()
    .sub(varying(widthPoints.div(2)));
  const groundScale = vec2(chunk.tileCenter.w, 1).mul(chunk.tileSpanRadians);
  const dashCoverage = getDashCoverage(point.mul(groundScale), tangent.mul(groundScale), uniforms);
  const { land } = fillMask.sampleFills(varying(direction));
  const centerDistances = varying(point).abs();
  const coverage = getCoverage(edgeDistancePoints, uniforms)
    .mul(mix(1, dashCoverage, varying(style.dashRatio)))
    .mul(land.max(varying(style.opacityAtSea)))
    .mul(step(centerDistances.x.max(centerDistances.y), TILE_EDGE));
  const color = varying(vec4(style.color.rgb, opacity));

  const offsetPoints = screenNormal.mul(acrossPoints.mul(widthRatio));
  return {
    vertexNode: offsetClipPosition(clipPosition, offsetPoints, uniforms),
    fragmentNode: vec4(color.rgb, color.a.mul(coverage)),
  };
}
