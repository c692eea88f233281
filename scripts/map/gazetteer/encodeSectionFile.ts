import type { SectionRanges } from '@/domain/geography/SectionFile';

export type Sections = Record<string, NodeJS.ArrayBufferView>;

/** A typed array must start at a multiple of its element size. */
const ALIGNMENT = Uint32Array.BYTES_PER_ELEMENT;

/** The sections that `SectionFile.createStringReader(name)` reads. */
export function encodeStrings(name: string, strings: readonly string[]): Sections {
  const offsets = new Uint32Array(strings.length + 1);
  strings.forEach((text, index) => {
    offsets[index + 1] = offsets[index] + Buffer.byteLength(text);
  });
  return { [`${name}.text`]: Buffer.from(strings.join('')), [`${name}.offsets`]: offsets };
}

/** The inverse of `SectionFile`. `metadata` becomes the JSON section of that name. */
export function encodeSectionFile(metadata: object, sections: Sections): Buffer {
  const header = Buffer.alloc(ALIGNMENT);
  const chunks: Uint8Array[] = [header];
  const ranges: SectionRanges = {};
  let byteOffset = header.length;
  const allSections = { ...sections, metadata: Buffer.from(JSON.stringify(metadata)) };
  for (const [name, view] of Object.entries(allSections)) {
    const chunk = new Uint8Array(Math.ceil(view.byteLength / ALIGNMENT) * ALIGNMENT);
    chunk.set(new Uint8Array(view.buffer, view.byteOffset, view.byteLength));
    chunks.push(chunk);
    ranges[name] = [byteOffset, view.byteLength];
    byteOffset += chunk.length;
  }
  header.writeUInt32LE(byteOffset);
  return Buffer.concat([...chunks, Buffer.from(JSON.stringify(ranges))]);
}
