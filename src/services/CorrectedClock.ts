import { MINUTE_MS } from '@/domain/time';

import type { Clock } from './device';

/** Exceeds the age of a cached response (60 s) plus its transfer time. */
const OFFSET_TOLERANCE_MS = 3 * MINUTE_MS;

/** The device's clock, corrected by the agencies' `Date` headers when it is clearly wrong. */
export class CorrectedClock implements Clock {
  constructor(
    private readonly deviceClock: Clock,
    public offsetMs = 0,
  ) {}

  getNowUtc(): number {
    return this.deviceClock.getNowUtc() + this.offsetMs;
  }

  updateOffset(measuredOffsetMs: number): void {
    if (Math.abs(measuredOffsetMs - this.offsetMs) > OFFSET_TOLERANCE_MS) {
      this.offsetMs = Math.abs(measuredOffsetMs) > OFFSET_TOLERANCE_MS ? measuredOffsetMs : 0;
    }
  }
}
