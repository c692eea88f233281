import type { Coordinates } from '../geodesy';

interface Angle {
  degrees: number;
  hemisphere: string;
}

const NUMBER = '\\d+(?:[.,]\\d+)?';
/** Degrees, with optional minutes and seconds. */
const ANGLE = `([+-]?${NUMBER})(?: ?°(?: ?(${NUMBER})')?(?: ?(${NUMBER})")?)?`;
const HEMISPHERE = '([NSEW])';
const HEMISPHERES_BY_LOCAL_SIGN: Record<string, string> = {
  // Spanish and Italian
  O: 'W',
  // Turkish
  K: 'N',
  G: 'S',
  D: 'E',
  B: 'W',
  // Japanese
  北緯: 'N',
  南緯: 'S',
  東経: 'E',
  西経: 'W',
  // Indonesian
  LU: 'N',
  LS: 'S',
  BT: 'E',
  BB: 'W',
  // Greek
  Β: 'N',
  Ν: 'S',
  Α: 'E',
  Δ: 'W',
};
const WORD_PATTERN = /[A-ZΑ-Ω\u4e00-\u9fff]+/g;

const SIGNED_PATTERN = new RegExp(`^${ANGLE}[ ,;]+${ANGLE}$`);
const SUFFIXED_PATTERN = new RegExp(`^${ANGLE} ?${HEMISPHERE}[ ,;]*${ANGLE} ?${HEMISPHERE}$`);
const LEADING_HEMISPHERES = new RegExp(`^${HEMISPHERE} ?(.+?)[ ,;]*${HEMISPHERE} ?(.+)$`);

/** Gives each sign and mark its ASCII form, and puts the hemispheres after the numbers. */
function normalizeText(text: string): string {
  return text
    .replace(/[º度]/g, '°')
    .normalize('NFKC')
    .toUpperCase()
    .replace(WORD_PATTERN, word => HEMISPHERES_BY_LOCAL_SIGN[word] ?? word)
    .replace(/[−–]/g, '-')
    .replace(/[′’]/g, "'")
    .replace(/''|”/g, '"')
    .replace(/[\s()、]+/g, ' ')
    .trim()
    .replace(LEADING_HEMISPHERES, '$2$1 $4$3');
}

function parseAngle([degreesText, minutesText, secondsText, hemisphere = '']: string[]): Angle {
  const [degrees, minutes, seconds] = [degreesText, minutesText, secondsText].map((text = '0') =>
    Math.abs(Number(text.replace(',', '.'))),
  );
  const sign = degreesText.startsWith('-') || /[SW]/.test(hemisphere) ? -1 : 1;
  const isValid = minutes < 60 && seconds < 60;
  return { degrees: isValid ? sign * (degrees + minutes / 60 + seconds / 3600) : NaN, hemisphere };
}

/**
 * Reads "42.63, 13.29", "42,63 13,29", "42.63 N 13.29 E" and 42°37'48"N 13°17'24"E. Returns null
 * for text that is not a pair of angles.
 */
export function parseCoordinates(text: string): Coordinates | 'outOfRange' | null {
  const normalizedText = normalizeText(text);
  const match = SIGNED_PATTERN.exec(normalizedText) ?? SUFFIXED_PATTERN.exec(normalizedText);
  if (!match) {
    return null;
  }
  const secondAngleIndex = (match.length + 1) / 2;
  const angles = [match.slice(1, secondAngleIndex), match.slice(secondAngleIndex)].map(parseAngle);
  const [latitude, longitude] = /[EW]/.test(angles[0].hemisphere) ? angles.reverse() : angles;
  const isInRange =
    /^([NS][EW])?$/.test(latitude.hemisphere + longitude.hemisphere) &&
    Math.abs(latitude.degrees) <= 90 &&
    Math.abs(longitude.degrees) <= 180;
  return isInRange ? { latitude: latitude.degrees, longitude: longitude.degrees } : 'outOfRange';
}
