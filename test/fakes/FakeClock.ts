import type { Clock, DeviceLocale } from '@/services/device';

import { createLocaleSettings } from '../../dev/fakes/localeSettings';
import { NOW_UTC } from '../support/factories';

export class FakeClock implements Clock, DeviceLocale {
  timeZone = 'UTC';
  languageTag = 'en-GB';

  constructor(public nowUtc = NOW_UTC) {}

  advanceBy(durationMs: number) {
    this.nowUtc += durationMs;
  }

  getNowUtc() {
    return this.nowUtc;
  }

  getLocaleSettings() {
    return createLocaleSettings(this.languageTag);
  }

  getTimeZone() {
    return this.timeZone;
  }

  getDistanceUnit() {
    return 'km' as const;
  }
}
