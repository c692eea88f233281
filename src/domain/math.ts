export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Linear interpolation: `from` at `ratio` 0 and `to` at 1. */
export function lerp(from: number, to: number, ratio: number): number {
  return from + (to - from) * ratio;
}

/** Binary search: the first index below `count` that fails `isBefore`, or else `count`. */
export function findPartitionIndex(count: number, isBefore: (index: number) => boolean): number {
  let low = 0;
  let high = count;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isBefore(middle)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Greedy selection: each of `candidates`, in order, that is apart from all those selected. */
export function selectApart<Item>(
  candidates: readonly Item[],
  isApart: (candidate: Item, selected: Item) => boolean,
): Item[] {
  const selection: Item[] = [];
  for (const candidate of candidates) {
    if (selection.every(selected => isApart(candidate, selected))) {
      selection.push(candidate);
    }
  }
  return selection;
}
