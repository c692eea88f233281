import sharp, { type WebpOptions } from 'sharp';

/** Encodes one byte a texel as WebP. */
export function encodeGrayImage(
  values: Uint8Array,
  width: number,
  options: WebpOptions = { lossless: true },
): Promise<Buffer> {
  return sharp(values, { raw: { width, height: values.length / width, channels: 1 } })
    .webp(options)
    .toBuffer();
}
