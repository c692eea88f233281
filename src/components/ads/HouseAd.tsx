export function HouseAd(): null {
  return null;
}
