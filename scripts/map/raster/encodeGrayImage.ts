import sharp from 'sharp';

/** Encodes one byte a texel as lossless WebP. */
export function encodeGrayImage(values: Uint8Array, width: number): Promise<Buffer> {
  return sharp(values, { raw: { width, height: values.length / width, channels: 1 } })
    .webp({ lossless: true })
    .toBuffer();
}
