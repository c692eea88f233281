/** sRGB channels from 0 to 1. */
export type Rgb = number[];

export const RGB_CHANNELS = [0, 1, 2];

export function parseHexColor(hexColor: string): Rgb {
  return [...Buffer.from(hexColor.slice(1), 'hex')].map(byte => byte / 255);
}
