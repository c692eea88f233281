import { forEachInSteps, type Steps } from '@/scheduling/steps';

/**
 * A bucket sort, because `Array.prototype.sort` cannot be suspended. Events of equal magnitude are
 * sorted by `compareTies`, or keep their order without it.
 */
export function* sortStrongestFirst<Event extends { magnitude: number }>(
  events: readonly Event[],
  compareTies?: (first: Event, second: Event) => number,
): Steps<Event[]> {
  const buckets = new Map<number, Event[]>();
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
  return ([] as Event[]).concat(...sortedBuckets);
}
