export function roundTo(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}
