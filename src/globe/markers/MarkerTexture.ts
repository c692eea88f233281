import { int, ivec2, texture, uniform } from 'three/tsl';
import { type Node } from 'three/webgpu';

import { MAGNITUDE_COLORS } from '@/theme/dataColors';

import type { SceneTraits } from '../sceneTraits';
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
  /** After the set's `originUtc`. */
  timeMs: Node<'float'>;
  collapseScale: Node<'float'>;
  isPlayback: Node<'bool'>;
  /** In playback: negative before the event, then 0 to 1 while its rings expand. */
  playbackProgress: Node<'float'>;
}

interface Playhead {
  timeUtc: number;
  ringDurationMs: number;
}

export function readPlayhead(timeline: SceneTraits['timeline']): Playhead | null {
  return (
    timeline && { timeUtc: timeline.playheadUtc.get(), ringDurationMs: timeline.ringDurationMs }
  );
}

function getClassColor(colorIndex: Node<'float'>): Node<'vec3'> {
  return createLookupTable(MAGNITUDE_COLORS.map(hex => [toColorCell(hex)]))(colorIndex, 0).rgb;
}

/** A `MarkerSet` on the GPU, with the playhead that its times are compared to. */
export class MarkerTexture {
  private markers = allocateMarkerSet([], 0);
  private readonly textureNode = texture(createFloatTexture(this.markers.data, TEXTURE_WIDTH));
  private readonly lastIndex = uniform(0);
  private readonly playheadMs = uniform(0);
  /** 0 outside playback. */
  private readonly ringDurationMs = uniform(0);

  constructor(private readonly uniforms: GlobeUniforms) {}

  setMarkers(markers: MarkerSet): void {
    if (markers !== this.markers) {
      this.markers = markers;
      this.textureNode.value.dispose();
      this.textureNode.value = createFloatTexture(markers.data, TEXTURE_WIDTH);
      this.lastIndex.value = markers.events.length - 1;
    }
  }

  setPlayhead(playhead: Playhead | null): void {
    this.playheadMs.value = playhead ? playhead.timeUtc - this.markers.originUtc : 0;
    this.ringDurationMs.value = playhead?.ringDurationMs ?? 0;
  }

  getMarkerNodes(): MarkerNodes {
    // Later sprites cover earlier ones, and a set lists its topmost marker first.
    const index = int(this.lastIndex).sub(getSpriteIndex());
    const column = index.mod(MARKERS_PER_TEXTURE_ROW).mul(TEXELS_PER_MARKER);
    const row = index.div(MARKERS_PER_TEXTURE_ROW);
    const firstTexel = this.textureNode.load(ivec2(column, row));
    const secondTexel = this.textureNode.load(ivec2(column.add(1), row));
    const radius = firstTexel.w;
    const timeMs = secondTexel.z;
    const durationMs = this.ringDurationMs.mul(radius).div(RING_DURATION_BASE_RADIUS).max(1);
    return {
      index,
      position: applyTerrainScale(firstTexel.xyz, this.uniforms),
      radius,
      magnitude: secondTexel.x,
      color: getClassColor(secondTexel.y),
      timeMs,
      collapseScale: secondTexel.w,
      isPlayback: this.ringDurationMs.greaterThan(0),
      playbackProgress: this.playheadMs.sub(timeMs).div(durationMs),
    };
  }

  dispose(): void {
    this.textureNode.value.dispose();
  }
}
