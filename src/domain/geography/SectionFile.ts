// Hermes has TextDecoder, but React Native's type declarations omit it.
declare const TextDecoder: new () => { decode(bytes: Uint8Array): string };

export type SectionRanges = Record<string, [byteOffset: number, byteLength: number]>;

/**
 * Named binary sections, read as views of one buffer. The sections are followed by their
 * `SectionRanges` as JSON, and the file's first four bytes hold the offset of that JSON.
 */
export class SectionFile {
  private readonly decoder = new TextDecoder();
  private readonly buffer: ArrayBuffer;
  private readonly ranges: SectionRanges;

  constructor(buffer: ArrayBuffer) {
    const [rangesOffset] = new Uint32Array(buffer, 0, 1);
    this.buffer = buffer;
    this.ranges = JSON.parse(this.decoder.decode(new Uint8Array(buffer, rangesOffset)));
  }

  getUint8Array(name: string): Uint8Array {
    return new Uint8Array(this.buffer, ...this.ranges[name]);
  }

  getUint16Array(name: string): Uint16Array {
    const [byteOffset, byteLength] = this.ranges[name];
    return new Uint16Array(this.buffer, byteOffset, byteLength / Uint16Array.BYTES_PER_ELEMENT);
  }

  getUint32Array(name: string): Uint32Array {
    const [byteOffset, byteLength] = this.ranges[name];
    return new Uint32Array(this.buffer, byteOffset, byteLength / Uint32Array.BYTES_PER_ELEMENT);
  }

  parseJson<Value>(name: string): Value {
    return JSON.parse(this.decoder.decode(this.getUint8Array(name)));
  }

  /** Returns a function that decodes one string of a list. */
  createStringReader(name: string): (index: number) => string {
    const bytes = this.getUint8Array(`${name}.text`);
    const offsets = this.getUint32Array(`${name}.offsets`);
    return index => this.decoder.decode(bytes.subarray(offsets[index], offsets[index + 1]));
  }
}
