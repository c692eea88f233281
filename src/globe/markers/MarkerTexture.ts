import { color, int, ivec2, texture, uniform, vec4 } from 'three/tsl';
import { DataTexture, FloatType, RGBAFormat, type Node } from 'three/webgpu';

import { MAGNITUDE_COLORS } from '@/theme/dataColors';

import type { GlobeScene } from '../globeView.types';
import { getSceneTraits } from '../sceneTraits';
import { selectByIndex } from '../shaders/selectByIndex';
import { getSpriteIndex } from '../shaders/sprites';
import type { MarkerSet } from './markerSet';
import { FLOATS_PER_MARKER, MARKERS_PER_TEXTURE_ROW, RING_DURATION_BASE_RADIUS } from './markerSet';

const TEXELS_PER_MARKER = 2;
const FLOATS_PER_ROW = MARKERS_PER_TEXTURE_ROW * FLOATS_PER_MARKER;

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

function createDataTexture(data: Float32Array): DataTexture {
  const width = MARKERS_PER_TEXTURE_ROW * TEXELS_PER_MARKER;
  const dataTexture = new DataTexture(
    data,
    width,
    data.length / FLOATS_PER_ROW,
    RGBAFormat,
    FloatType,
  );
  dataTexture.needsUpdate = true;
  return dataTexture;
}

function getClassColor(colorIndex: Node<'float'>): Node<'vec3'> {
  const classColors = MAGNITUDE_COLORS.map(hex => vec4(color(hex).rgb, 1));
  return selectByIndex(colorIndex, classColors).rgb;
}

/** A `MarkerSet` on the GPU, with the playhead that its times are compared to. */
export class MarkerTexture {
  private readonly textureNode = texture(createDataTexture(new Float32Array(FLOATS_PER_ROW)));
  private readonly lastIndex = uniform(0);
  private readonly playheadMs = uniform(0);
  /** 0 outside playback. */
  private readonly ringDurationMs = uniform(0);
  private originUtc = 0;

  setMarkers({ events, data, originUtc }: MarkerSet): void {
    this.textureNode.value.dispose();
    this.textureNode.value = createDataTexture(data);
    this.lastIndex.value = events.length - 1;
    this.originUtc = originUtc;
  }

  updatePlayhead(scene: GlobeScene): void {
    const { timeline } = getSceneTraits(scene);
    this.playheadMs.value = timeline ? timeline.playheadUtc.get() - this.originUtc : 0;
    this.ringDurationMs.value = timeline?.ringDurationMs ?? 0;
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
      position: firstTexel.xyz,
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
