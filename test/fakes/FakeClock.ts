import type { Clock, DeviceLocale } from '@/services/device';

import { NOW_UTC } from '../support/factories';

export class FakeClock implements Clock, DeviceLocale {
  timeZone = 'UTC';

  constructor(public nowMs = NOW_UTC) {}

  advanceBy(durationMs: number) {
    this.nowMs += durationMs;
  }

  getNowMs() {
    return this.nowMs;
  }

  getTimeZone() {
    return this.timeZone;
  }

  getDistanceUnit() {
    return 'km' as const;
  }
}
