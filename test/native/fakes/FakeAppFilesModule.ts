/** The AppFiles module. Like the real one, it hands out each buffer once. */
export class FakeAppFilesModule {
  readonly assets = new Map();
  readonly buffers = new Map();
  readonly textByUrl = new Map();
  private lastBufferId = 0;

  async loadAsset(path) {
    if (!this.assets.has(path)) {
      throw new Error(`Cannot read the asset at path ${path}`);
    }
    this.buffers.set(++this.lastBufferId, Uint8Array.from(this.assets.get(path)).buffer);
    return this.lastBufferId;
  }

  takeBuffer(bufferId) {
    const buffer = this.buffers.get(bufferId);
    if (!this.buffers.delete(bufferId)) {
      throw new Error(`Unknown bufferId ${bufferId}`);
    }
    return buffer;
  }

  async writeTemporaryFile(fileName, text) {
    const url = `file:///cache/${encodeURIComponent(fileName)}`;
    this.textByUrl.set(url, text);
    return url;
  }
}
