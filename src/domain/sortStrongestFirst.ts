import { forEachInSteps, type Steps } from '@/scheduling/steps';

import type { QuakeEvent } from './quakeEvent';

/**
 * A bucket sort, because `Array.prototype.sort` cannot be suspended. Events of equal magnitude are
 * sorted by `compareTies`, or keep their order without it.
 */
export function* sortStrongestFirst(
  events: readonly QuakeEvent[],
  compareTies?: (first: QuakeEvent, second: QuakeEvent) => number,
): Steps<QuakeEvent[]> {
  const buckets = new Map<number, QuakeEvent[]>();
  yield* forEachInSteps(events, event => {
    const bucket = buckets.get(event.magnitude);
    if (bucket) {
      bucket.push(event);
    } else {
      buckets.set(event.magnitude, [event]);
    }
  });
  const sortedBuckets = [...buckets.values()].sort((a, b) => b[0].magnitude - a[0].magnitude);
  if (compareTies) {
    for (const bucket of sortedBuckets) {
      yield;
      bucket.sort(compareTies);
    }
  }
  return ([] as QuakeEvent[]).concat(...sortedBuckets);
}
