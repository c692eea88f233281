import { color, mix, smoothstep } from 'three/tsl';
import type { Node } from 'three/webgpu';

import { FLAT_HILLSHADE_BYTE, RELIEF_DEPTH } from '../assetFormats';
import type { TileAtlas } from '../tiles/TileAtlas';
import { FINEST_LEVEL } from '../tiles/tileGrid';
import type { FillCoverages } from '../vector/FillMask';
import { GROUND_COLORS, URBAN_OPACITY } from '../vector/vectorStyles';
import type { MapFootprint } from './mapFootprint';
import { lookUpTile, sampleAtlas } from './tileShader';

/** The hillshade bytes from level ground to a fully lit or shaded slope. */
const HILLSHADE_RANGE = 64;
/** The hillshade resolves 4 km, so it weakens in two steps as the view narrows and blurs it. */
const HILLSHADE_STEPS = [
  { viewWidthsKm: [150, 250], strength: 0.1 },
  { viewWidthsKm: [250, 600], strength: 0.2 },
] as const;
const SEA_DEPTH_VIEW_WIDTHS_KM = [100, 250] as const;
/** Cosines of latitude. Nearer the poles, the relief's texels would show as radial streaks. */
const POLAR_FADE_COSINES = [0.12, 0.22] as const;

/** The vector map's sea, land, urban areas and lakes. Without a relief tile they are flat. */
export function shadeVectorGround(
  fills: FillCoverages,
  atlas: TileAtlas,
  { uv, surfaceNormal }: MapFootprint,
  viewWidthKm: Node<'float'>,
): Node<'vec3'> {
  const getColor = (name: keyof typeof GROUND_COLORS): Node<'vec3'> =>
    color(GROUND_COLORS[name]).rgb;
  const { atlasTexel, opacity } = lookUpTile(atlas, 'relief', FINEST_LEVEL, uv);
  const reliefBytes = sampleAtlas(atlas, atlasTexel).mul(255);
  const reliefRatio = opacity.mul(smoothstep(...POLAR_FADE_COSINES, surfaceNormal.xz.length()));

  const slope = reliefBytes.r.sub(FLAT_HILLSHADE_BYTE).div(HILLSHADE_RANGE).clamp(-1, 1);
  const [closeStrength, farStrength] = HILLSHADE_STEPS.map(({ viewWidthsKm, strength }) =>
    smoothstep(viewWidthsKm[0], viewWidthsKm[1], viewWidthKm).mul(strength),
  );
  const brightness = slope.mul(closeStrength.add(farStrength)).mul(reliefRatio).add(1);
  const ruralColor = getColor('land').mul(brightness);
  const dryColor = mix(ruralColor, getColor('urban'), fills.urban.mul(URBAN_OPACITY));
  const landColor = mix(dryColor, getColor('lake'), fills.lake);

  // 0 at the shore, 1 at 1,000 m and 2 at 4,000 m.
  const depthStop = reliefBytes.b.sub(reliefBytes.r).mul(2 / RELIEF_DEPTH.maxBlueSteps);
  const upperColor = mix(getColor('shallowSea'), getColor('middleSea'), depthStop.saturate());
  const depthColor = mix(upperColor, getColor('deepSea'), depthStop.sub(1).saturate());
  const depthRatio = smoothstep(...SEA_DEPTH_VIEW_WIDTHS_KM, viewWidthKm).mul(reliefRatio);
  return mix(mix(getColor('flatSea'), depthColor, depthRatio), landColor, fills.land);
}
