import { attribute, color, mix, varying, vec4 } from 'three/tsl';

import type { GlobeUniforms } from '../shaders/globeUniforms';
import type { OverlayShader } from '../shaders/overlayMesh';
import { projectTangent, rotateLeft } from '../shaders/projectTangent';
import { getCoverage, offsetClipPosition, projectToClip } from '../shaders/screenSpace';

const LINE_COLOR = '#BFE0FF';
const FILL_COLOR = '#6DB8FF';
const LINE_HALF_WIDTH_POINTS = 0.4;
/** Leaves room for antialiasing on each side of a line. */
const BAND_HALF_WIDTH_POINTS = LINE_HALF_WIDTH_POINTS + 1;

/** Draws the bands of `createGridGeometry`, widening each line to a constant width on screen. */
export function createGridShader(uniforms: GlobeUniforms): OverlayShader {
  const clipPosition = projectToClip(attribute('position', 'vec3'));
  const screenTangent = projectTangent(clipPosition, attribute('lineTangent', 'vec3'), uniforms);
  const sideOffset = attribute('lineSide', 'float').mul(BAND_HALF_WIDTH_POINTS);
  const screenOffset = rotateLeft(screenTangent.normalize()).mul(sideOffset);
  const coverage = getCoverage(sideOffset.abs().sub(LINE_HALF_WIDTH_POINTS), uniforms);
  const lineRatio = varying(attribute('lineSide', 'float').abs());
  const gridColor = mix(color(FILL_COLOR).rgb, color(LINE_COLOR).rgb, lineRatio);

  return {
    vertexNode: offsetClipPosition(clipPosition, screenOffset, uniforms),
    fragmentNode: vec4(gridColor, coverage.mul(attribute('opacity', 'float'))),
  };
}
