import { int, ivec2, step, texture, uniform, vec3, vec4 } from 'three/tsl';
import type { DataTexture, Node } from 'three/webgpu';

import { MAGNITUDE_CLASS_MINIMUMS } from '@/domain/magnitude';
import {
  AGE_CLASS_LIMITS_MS,
  MARKER_COLOR_MODES,
  type MarkerColoring,
  type MarkerColorMode,
} from '@/domain/markerColoring';
import { MAGNITUDE_COLORS, MARKER_PALETTES } from '@/theme/dataColors';

import type { GlobeScene } from '../globeView.types';
import { getSceneTraits } from '../sceneTraits';
import type { GlobeUniforms } from '../shaders/globeUniforms';
import { createFloatTexture, createLookupTable, toColorCell } from '../shaders/lookupTable';
import { applyTerrainScale } from '../shaders/screenSpace';
import { getSpriteIndex } from '../shaders/sprites';
import type { MarkerSet } from './markerSet';
import { allocateMarkerSet, MARKERS_PER_TEXTURE_ROW, RING_DURATION_BASE_RADIUS } from './markerSet';

const TEXELS_PER_MARKER = 2;
const TEXTURE_WIDTH = MARKERS_PER_TEXTURE_ROW * TEXELS_PER_MARKER;

/** The marker that the current vertex belongs to. */
export interface MarkerNodes {
  index: Node<'int'>;
  position: Node<'vec3'>;
  /** In points. */
  radius: Node<'float'>;
  magnitude: Node<'float'>;
  color: Node<'vec3'>;
  collapseScale: Node<'float'>;
  isPlayback: Node<'bool'>;
  /** In playback: negative before the event, then 0 to 1 while its rings expand. */
  playbackProgress: Node<'float'>;
}

/** What markers are drawn with in one frame. */
interface MarkerState {
  colorMode: MarkerColorMode;
  /** The time from which ages are measured: the playhead, or the present. */
  referenceUtc: number;
  /** 0 outside playback. */
  ringDurationMs: number;
}

export function readMarkerState(scene: GlobeScene, coloring: MarkerColoring): MarkerState {
  const { timeline } = getSceneTraits(scene);
  return {
    colorMode: coloring.mode,
    referenceUtc: timeline?.playheadUtc.get() ?? (coloring.mode === 'age' ? coloring.nowUtc : 0),
    ringDurationMs: timeline?.ringDurationMs ?? 0,
  };
}

/** `getColorClassIndex` on the GPU, so that neither a new mode nor the clock rebuilds a set. */
function getMarkerColor(
  modeIndex: Node<'float'>,
  magnitude: Node<'float'>,
  depthClassIndex: Node<'float'>,
  ageMs: Node<'float'>,
): Node<'vec3'> {
  const [, ...magnitudeLimits] = MAGNITUDE_CLASS_MINIMUMS;
  const classIndices = vec3(
    step(vec4(...magnitudeLimits), vec4(magnitude)).dot(vec4(1)),
    depthClassIndex,
    step(vec3(...AGE_CLASS_LIMITS_MS), vec3(ageMs)).dot(vec3(1)),
  );
  const modeMask = vec3(0, 1, 2).sub(modeIndex).abs().oneMinus().max(0);
  const readColor = createLookupTable(
    MARKER_COLOR_MODES.map(mode =>
      MAGNITUDE_COLORS.map((_, index) => toColorCell(MARKER_PALETTES[mode][index] ?? 'black')),
    ),
  );
  return readColor(modeIndex, classIndices.dot(modeMask)).rgb;
}

/** A `MarkerSet` on the GPU, with its `MarkerState`. */
export class MarkerTexture {
  private markers = allocateMarkerSet([], 0);
  private readonly textureNode = texture(createFloatTexture(this.markers.data, TEXTURE_WIDTH));
  private readonly lastIndex = uniform(0);
  private readonly colorModeIndex = uniform(0);
  /** After the set's `originUtc`. */
  private readonly referenceMs = uniform(0);
  private readonly ringDurationMs = uniform(0);

  constructor(private readonly uniforms: GlobeUniforms) {}

  setMarkers(markers: MarkerSet): void {
    if (markers.data.length !== this.markers.data.length) {
      this.textureNode.value.dispose();
      this.textureNode.value = createFloatTexture(markers.data, TEXTURE_WIDTH);
    } else if (markers !== this.markers) {
      const dataTexture = this.textureNode.value as DataTexture;
      dataTexture.image.data = markers.data;
      dataTexture.needsUpdate = true;
    }
    this.markers = markers;
    this.lastIndex.value = markers.events.length - 1;
  }

  setState({ colorMode, referenceUtc, ringDurationMs }: MarkerState): void {
    this.colorModeIndex.value = MARKER_COLOR_MODES.indexOf(colorMode);
    this.referenceMs.value = referenceUtc - this.markers.originUtc;
    this.ringDurationMs.value = ringDurationMs;
  }

  getMarkerNodes(): MarkerNodes {
    // Later sprites cover earlier ones, and a set lists its topmost marker first.
    const index = int(this.lastIndex).sub(getSpriteIndex());
    const column = index.mod(MARKERS_PER_TEXTURE_ROW).mul(TEXELS_PER_MARKER);
    const row = index.div(MARKERS_PER_TEXTURE_ROW);
    const firstTexel = this.textureNode.load(ivec2(column, row));
    const secondTexel = this.textureNode.load(ivec2(column.add(1), row));
    const radius = firstTexel.w;
    const ageMs = this.referenceMs.sub(secondTexel.z);
    const durationMs = this.ringDurationMs.mul(radius).div(RING_DURATION_BASE_RADIUS).max(1);
    return {
      index,
      position: applyTerrainScale(firstTexel.xyz, this.uniforms),
      radius,
      magnitude: secondTexel.x,
      color: getMarkerColor(this.colorModeIndex, secondTexel.x, secondTexel.y, ageMs),
      collapseScale: secondTexel.w,
      isPlayback: this.ringDurationMs.greaterThan(0),
      playbackProgress: ageMs.div(durationMs),
    };
  }

  dispose(): void {
    this.textureNode.value.dispose();
  }
}
