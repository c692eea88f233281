import { convertFromKm, convertToKm, type DistanceUnit } from '@/domain/units';

import { getFocalLength, getViewWidthKm, type ViewSize } from './camera/viewport';
import { TERRAIN_FADE_WIDTHS_KM } from './globeLayer';

const MAX_WIDTH_POINTS = 100;
const LEADING_DIGITS = [5, 2];

interface ScaleBar {
  /** 1, 2 or 5 times a power of ten, in the user's unit. */
  lengthKm: number;
  widthPoints: number;
}

/** The scale at the camera's target. Null while the vector map is not drawn. */
export function getScaleBar(
  cameraDistanceKm: number,
  size: ViewSize,
  unit: DistanceUnit,
): ScaleBar | null {
  if (getViewWidthKm(cameraDistanceKm) >= TERRAIN_FADE_WIDTHS_KM[1]) {
    return null;
  }
  const kmPerPoint = cameraDistanceKm / getFocalLength(size);
  const maxLength = convertFromKm(MAX_WIDTH_POINTS * kmPerPoint, unit);
  const powerOfTen = 10 ** Math.floor(Math.log10(maxLength));
  const leadingDigit = LEADING_DIGITS.find(digit => digit * powerOfTen <= maxLength) ?? 1;
  const lengthKm = convertToKm(leadingDigit * powerOfTen, unit);
  return { lengthKm, widthPoints: lengthKm / kmPerPoint };
}
