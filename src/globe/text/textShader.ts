import {
  attribute,
  color,
  float,
  instanceIndex,
  mix,
  select,
  smoothstep,
  varying,
  vec2,
  vec4,
} from 'three/tsl';

import { MAP_SHADOW_COLOR } from '@/theme/dataColors';

import type { GlobeUniforms } from '../shaders/globeUniforms';
import type { OverlayShader } from '../shaders/overlayMesh';
import { projectTangent, rotateLeft } from '../shaders/projectTangent';
import {
  applyTerrainScale,
  getCoverage,
  getHorizonOpacity,
  offsetClipPosition,
  projectToClip,
} from '../shaders/screenSpace';
import type { GlyphAtlas } from './glyphAtlas';
import { GLYPH_FIELD_RANGE_EM } from './glyphPage';

/** Item sizes of the vertex attributes, in their interleaved order. */
export const TEXT_ATTRIBUTE_SIZES = {
  position: 3,
  baselineDirection: 3,
  labelOffset: 2,
  textColor: 3,
  fontSize: 1,
  cornerOffset: 2,
  atlasTexel: 2,
} as const;

/** Instance 0 draws every halo and instance 1 every fill, so no halo covers a neighboring glyph. */
export const TEXT_INSTANCE_COUNT = 2;

const HALO_OPACITY = 0.78;
/** The halo keeps its full opacity this far from the outline, so pale text is legible on ice. */
const HALO_SOLID_WIDTH_EM = 0.07;

export function createTextShader(
  atlas: GlyphAtlas,
  uniforms: GlobeUniforms,
  isOnSurface: boolean,
): OverlayShader {
  const anchorPosition = attribute('position', 'vec3');
  const position = isOnSurface ? applyTerrainScale(anchorPosition, uniforms) : anchorPosition;
  const anchor = projectToClip(position);
  const worldBaseline = attribute('baselineDirection', 'vec3');
  const labelOffset = attribute('labelOffset', 'vec2');
  const cornerOffset = attribute('cornerOffset', 'vec2');

  // A label without a direction has a zero `worldBaseline`, which leaves the horizontal term.
  const horizontal = vec2(worldBaseline.length().oneMinus(), 0);
  const baseline = projectTangent(anchor, worldBaseline, uniforms).add(horizontal).normalize();
  const labelOrigin = baseline.mul(labelOffset.x).add(rotateLeft(baseline).mul(labelOffset.y));
  const corner = baseline.mul(cornerOffset.x).add(rotateLeft(baseline).mul(cornerOffset.y));
  const uprightSign = select(baseline.x.lessThan(0), -1, 1);

  const distanceEm = atlas.getDistanceEm(attribute('atlasTexel', 'vec2'));
  const fillAlpha = getCoverage(distanceEm.mul(attribute('fontSize', 'float')), uniforms);
  const haloAlpha = smoothstep(HALO_SOLID_WIDTH_EM, GLYPH_FIELD_RANGE_EM, distanceEm)
    .oneMinus()
    .mul(HALO_OPACITY);
  const halo = vec4(color(MAP_SHADOW_COLOR).rgb, haloAlpha);
  const fill = vec4(attribute('textColor', 'vec3'), fillAlpha);
  const paint = mix(halo, fill, varying(float(instanceIndex)));
  const labelOpacity = attribute('labelOpacity', 'float');
  const opacity = isOnSurface ? labelOpacity.mul(getHorizonOpacity(position)) : labelOpacity;

  return {
    vertexNode: offsetClipPosition(anchor, labelOrigin.add(corner.mul(uprightSign)), uniforms),
    fragmentNode: vec4(paint.rgb, paint.a.mul(varying(opacity))),
  };
}
