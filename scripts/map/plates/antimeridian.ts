import type { Position } from '@/domain/mapFeatures';

/** Splits `polyline` at each crossing of the 180° meridian. Both parts include the crossing. */
export function splitAtAntimeridian(polyline: readonly Position[]): Position[][] {
  let currentPart = polyline.slice(0, 1);
  const parts = [currentPart];
  for (let index = 1; index < polyline.length; index++) {
    const [startLongitude, startLatitude] = polyline[index - 1];
    const [endLongitude, endLatitude] = polyline[index];
    if (Math.abs(endLongitude - startLongitude) > 180) {
      const exitLongitude = Math.sign(startLongitude) * 180;
      const longitudeDelta = endLongitude + 2 * exitLongitude - startLongitude;
      const fraction = longitudeDelta === 0 ? 0 : (exitLongitude - startLongitude) / longitudeDelta;
      const crossingLatitude = startLatitude + fraction * (endLatitude - startLatitude);
      if (startLongitude !== exitLongitude) {
        currentPart.push([exitLongitude, crossingLatitude]);
      }
      currentPart = endLongitude === -exitLongitude ? [] : [[-exitLongitude, crossingLatitude]];
      parts.push(currentPart);
    }
    currentPart.push(polyline[index]);
  }
  return parts.filter(part => part.length > 1);
}
