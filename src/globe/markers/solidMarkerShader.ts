import {
  color,
  float,
  mix,
  select,
  smoothstep,
  unpremultiplyAlpha,
  varying,
  vec3,
} from 'three/tsl';
import type { Node } from 'three/webgpu';

import { getMarkerRadius } from '@/domain/magnitude';
import { MAP_SHADOW_COLOR, ON_MAGNITUDE_COLOR } from '@/theme/dataColors';

import type { GlobeUniforms } from '../shaders/globeUniforms';
import type { OverlayShader } from '../shaders/overlayMesh';
import {
  getCoverage,
  getHorizonOpacity,
  offsetClipPosition,
  projectToClip,
} from '../shaders/screenSpace';
import { getSpriteCorner, paintOver } from '../shaders/sprites';
import type { GlyphAtlas } from '../text/glyphAtlas';
import { getMagnitudeTextDistanceEm } from './magnitudeTextShader';
import {
  getArrivalScale,
  getClearanceRatio,
  getExpansion,
  getGlow,
  GLOW_RADIUS_RATIO,
} from './markerEffects';
import type { MarkerNodes } from './MarkerTexture';

/** The smallest disc that holds legible digits. */
const MIN_RADIUS_POINTS = 11.5;
const OUTLINE_WIDTH_POINTS = 0.9;
const OUTLINE_OPACITY = 0.75;
const SELECTION_RING_OFFSET_POINTS = 4;
const SELECTION_RING_WIDTH_POINTS = 2;
/** A new selection's ring closes in from this much further out. */
const SELECTION_RING_TRAVEL_POINTS = 10;
const PLAYBACK_FADE_PROGRESS = { start: 0.8, end: 0.95 };

const FONT_SIZE_RATIO = 0.88;
/** Thickens the atlas's semibold digits to bold. */
const EMBOLDEN_EM = 0.014;

interface SolidMarkerNodes {
  /** Markers before this index are always drawn; the others only while their rings expand. */
  permanentCount: Node<'float'>;
  /** How far the ring around marker 0 has appeared; 0 with no selection. */
  selectionProgress: Node<'float'>;
  /** 1 in the depth view, where markers show through the Earth. */
  minHorizonOpacity: Node<'float'>;
  /** From `getSeparatorIndex`. */
  separatorIndex: Node<'float'>;
}

/** The radius of a solid marker, with its outline or its selection ring. */
export function getSolidMarkerRadiusPoints(magnitude: number, isSelected: boolean): number {
  const edgeWidth = isSelected
    ? SELECTION_RING_OFFSET_POINTS + SELECTION_RING_WIDTH_POINTS
    : OUTLINE_WIDTH_POINTS;
  return Math.max(getMarkerRadius(magnitude), MIN_RADIUS_POINTS) + edgeWidth;
}

/** An opaque disc with the magnitude on it, and a white ring around the selected one. */
export function createSolidMarkerShader(
  marker: MarkerNodes,
  { permanentCount, selectionProgress, minHorizonOpacity, separatorIndex }: SolidMarkerNodes,
  atlas: GlyphAtlas,
  uniforms: GlobeUniforms,
): OverlayShader {
  const isPermanent = float(marker.index).lessThan(permanentCount);
  const { start, end } = PLAYBACK_FADE_PROGRESS;
  const expansion = getExpansion(getClearanceRatio(marker, uniforms));
  const visibility = select(
    isPermanent,
    1,
    smoothstep(start, end, marker.playbackProgress).oneMinus().mul(expansion),
  );
  const scale = select(isPermanent, 1, getArrivalScale(marker)).mul(mix(0.5, 1, visibility));
  const discRadius = marker.radius.max(MIN_RADIUS_POINTS).mul(scale);
  const opacity = getHorizonOpacity(marker.position).max(minHorizonOpacity).mul(visibility);
  const corner = getSpriteCorner().mul(discRadius.mul(GLOW_RADIUS_RATIO)).mul(opacity.sign());

  const markerColor = varying(marker.color);
  const radius = varying(discRadius);
  const selection = varying(select(marker.index.equal(0), selectionProgress, 0));
  const offset = varying(corner);
  const edgeDistance = offset.length().sub(radius);
  const ringOffset = selection
    .oneMinus()
    .mul(SELECTION_RING_TRAVEL_POINTS)
    .add(SELECTION_RING_OFFSET_POINTS);
  const ringDistance = edgeDistance
    .sub(ringOffset)
    .abs()
    .sub(SELECTION_RING_WIDTH_POINTS / 2);
  const outlineWidth = mix(OUTLINE_WIDTH_POINTS, SELECTION_RING_OFFSET_POINTS, selection);
  const outlineOpacity = getCoverage(edgeDistance.sub(outlineWidth), uniforms).mul(OUTLINE_OPACITY);
  const fontSize = radius.mul(FONT_SIZE_RATIO);
  const magnitudeTextDistance = getMagnitudeTextDistanceEm(
    marker.magnitude,
    separatorIndex,
    offset.div(fontSize),
    atlas,
  )
    .sub(EMBOLDEN_EM)
    .mul(fontSize);

  const glow = getGlow(markerColor, offset.length(), radius);
  const outline = paintOver(glow, color(MAP_SHADOW_COLOR).rgb, outlineOpacity);
  const disc = paintOver(outline, markerColor, getCoverage(edgeDistance, uniforms));
  const magnitudeText = paintOver(
    disc,
    color(ON_MAGNITUDE_COLOR).rgb,
    getCoverage(magnitudeTextDistance, uniforms),
  );
  const ring = paintOver(
    magnitudeText,
    vec3(1),
    getCoverage(ringDistance, uniforms).mul(selection),
  );

  return {
    vertexNode: offsetClipPosition(projectToClip(marker.position), corner, uniforms),
    fragmentNode: unpremultiplyAlpha(ring.mul(varying(opacity))),
  };
}
