import { float, If, ivec2, mix, smoothstep, texture, textureLoad, vec2, vec3 } from 'three/tsl';
import type { Node } from 'three/webgpu';

import { COAST_FIELD } from '../assetFormats';
import { MAX_MAP_UV } from '../equirectangular';
import {
  ATLAS_SIZE,
  getPageTableFirstRow,
  type AtlasTile,
  type TileAtlas,
} from '../tiles/TileAtlas';
import { getColumnCount, PADDED_TILE_SIZE, TILE_GUTTER, TILE_SIZE } from '../tiles/tileGrid';

interface TileLookup {
  atlasTexel: Node<'vec2'>;
  /** 0 while the tile is not loaded. */
  opacity: Node<'float'>;
}

/** At this distance from the coastline, a texel is all land or all sea. */
const COAST_CLEARANCE_TEXELS = 1.15;
const COAST_GRADIENT_STEP_TEXELS = 0.6;
const COASTLINE_COLOR = vec3(0.8, 0.87, 0.84);
const COASTLINE_OPACITY = 0.3;
const COASTLINE_HALF_WIDTH_PIXELS = 1.15;
const COASTLINE_FADE_TEXELS_PER_PIXEL = [0.5, 1] as const;

export function lookUpTile(
  atlas: TileAtlas,
  kind: AtlasTile['kind'],
  level: number,
  mapUv: Node<'vec2'>,
): TileLookup {
  const columnCount = getColumnCount(level);
  const gridPosition = mapUv
    .clamp(0, MAX_MAP_UV)
    .mul(vec2(columnCount, columnCount / 2))
    .toVar();
  const entryPosition = ivec2(gridPosition.floor().add(vec2(0, getPageTableFirstRow(kind, level))));
  const entry = textureLoad(atlas.pageTable, entryPosition).toVar();
  const slotOrigin = entry.xy.mul(255).round().mul(PADDED_TILE_SIZE).add(TILE_GUTTER);
  return { atlasTexel: slotOrigin.add(gridPosition.fract().mul(TILE_SIZE)), opacity: entry.z };
}

export function sampleAtlas(atlas: TileAtlas, atlasTexel: Node<'vec2'>): Node<'vec4'> {
  return texture(atlas.texture, atlasTexel.div(ATLAS_SIZE), float(0));
}

function decodeCoastDistance(sample: Node<'vec4'>): Node<'float'> {
  return sample.a.mul(255).sub(COAST_FIELD.zeroAlpha).div(COAST_FIELD.alphaPerTexel);
}

/**
 * Samples a tile of the finest level. Magnification would blur land into sea, so near the coast
 * this takes a color from each side and joins them at the zero of the tile's distance field.
 */
export function sampleWithSharpCoast(
  atlas: TileAtlas,
  atlasTexel: Node<'vec2'>,
  texelsPerPixel: Node<'float'>,
): Node<'vec3'> {
  const sample = sampleAtlas(atlas, atlasTexel).toVar();
  const result = sample.rgb.toVar();
  const coastDistance = decodeCoastDistance(sample).toVar();

  If(coastDistance.abs().lessThan(COAST_CLEARANCE_TEXELS), () => {
    const getDistanceSlope = (step: Node<'vec2'>): Node<'float'> =>
      decodeCoastDistance(sampleAtlas(atlas, atlasTexel.add(step)))
        .sub(decodeCoastDistance(sampleAtlas(atlas, atlasTexel.sub(step))))
        .div(2 * COAST_GRADIENT_STEP_TEXELS);
    // Not normalized: it shrinks in a narrow strait or spit, and the samples then stay inside it.
    const inland = vec2(
      getDistanceSlope(vec2(COAST_GRADIENT_STEP_TEXELS, 0)),
      getDistanceSlope(vec2(0, COAST_GRADIENT_STEP_TEXELS)),
    );
    const coastTexel = atlasTexel.sub(inland.mul(coastDistance));
    const landColor = sampleAtlas(atlas, coastTexel.add(inland.mul(COAST_CLEARANCE_TEXELS))).rgb;
    const seaColor = sampleAtlas(atlas, coastTexel.sub(inland.mul(COAST_CLEARANCE_TEXELS))).rgb;

    const distancePixels = coastDistance.div(texelsPerPixel);
    const sharpColor = mix(seaColor, landColor, distancePixels.add(0.5).saturate());
    const lineCoverage = distancePixels.abs().negate().add(COASTLINE_HALF_WIDTH_PIXELS).saturate();
    const lineOpacity = smoothstep(...COASTLINE_FADE_TEXELS_PER_PIXEL, texelsPerPixel).oneMinus();
    result.assign(
      mix(sharpColor, COASTLINE_COLOR, lineCoverage.mul(lineOpacity).mul(COASTLINE_OPACITY)),
    );
  });
  return result;
}
