import { getEventReports, type QuakeEvent, type Report } from '../quakeEvent';
import { DUPLICATE_LIMITS, isSameEarthquake, type TrackedEvent } from './trackedEvent';

function getBucketIndex({ timeUtc }: Report): number {
  return Math.floor(timeUtc / DUPLICATE_LIMITS.intervalMs);
}

/** Tracked events by the origin times of their reports. */
export class TrackedEventIndex<Tracked extends TrackedEvent> {
  private readonly buckets = new Map<number, Tracked[]>();

  addEvent(tracked: Tracked): void {
    for (const index of getEventReports(tracked.event).map(getBucketIndex)) {
      this.buckets.set(index, [...(this.buckets.get(index) ?? []), tracked]);
    }
  }

  /** The tracked events that are the same earthquake as `event`. */
  findEvents(event: QuakeEvent): Tracked[] {
    const candidates = getEventReports(event)
      .map(getBucketIndex)
      .flatMap(index => [index - 1, index, index + 1])
      .flatMap(index => this.buckets.get(index) ?? []);
    return [...new Set(candidates)].filter(tracked => isSameEarthquake(tracked, event));
  }
}
