export const RGB_CHANNELS = [0, 1, 2];

/** The sRGB channels of "#RRGGBB", from 0 to 1. */
export function parseHexColor(hexColor: string): number[] {
  return [...Buffer.from(hexColor.slice(1), 'hex')].map(byte => byte / 255);
}
