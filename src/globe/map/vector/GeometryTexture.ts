import { int, ivec2, textureLoad, uint } from 'three/tsl';
import {
  DataTexture,
  RedIntegerFormat,
  UnsignedIntType,
  Vector2,
  type Node,
  type WebGPURenderer,
} from 'three/webgpu';

const ROW_LENGTH = 1024;
const ROW_COUNT = 1536;

function createWordTexture(words: Uint32Array | null, rowCount: number): DataTexture {
  const wordTexture = new DataTexture(
    words,
    ROW_LENGTH,
    rowCount,
    RedIntegerFormat,
    UnsignedIntType,
  );
  wordTexture.source.dataReady = words !== null;
  wordTexture.needsUpdate = true;
  return wordTexture;
}

/** The words of the loaded vector tiles. It is a texture because WebGL 2 has no storage buffers. */
export class GeometryTexture {
  private readonly texture = createWordTexture(null, ROW_COUNT);
  private usedRowCount = 0;

  constructor(private readonly renderer: Pick<WebGPURenderer, 'copyTextureToTexture'>) {}

  get freeWordCount(): number {
    return (ROW_COUNT - this.usedRowCount) * ROW_LENGTH;
  }

  /** Returns the index at which `words` start. */
  appendWords(words: Uint32Array): number {
    if (words.length > this.freeWordCount) {
      throw new RangeError(
        `words must be at most ${this.freeWordCount} long, received ${words.length}`,
      );
    }
    const firstRow = this.usedRowCount;
    const rowCount = Math.ceil(words.length / ROW_LENGTH);
    const paddedWords = new Uint32Array(rowCount * ROW_LENGTH);
    paddedWords.set(words);
    const stagingTexture = createWordTexture(paddedWords, rowCount);
    this.renderer.copyTextureToTexture(
      stagingTexture,
      this.texture,
      null,
      new Vector2(0, firstRow),
    );
    stagingTexture.dispose();
    this.usedRowCount += rowCount;
    return firstRow * ROW_LENGTH;
  }

  clearWords(): void {
    this.usedRowCount = 0;
  }

  readWord(index: Node<'float'>): Node<'uint'> {
    const wordIndex = int(index);
    const texel = ivec2(wordIndex.mod(ROW_LENGTH), wordIndex.div(ROW_LENGTH));
    return uint(textureLoad(this.texture, texel).r);
  }

  /** Frees the GPU memory. The next `appendWords` allocates an empty texture. */
  dispose(): void {
    this.clearWords();
    this.texture.dispose();
  }
}
