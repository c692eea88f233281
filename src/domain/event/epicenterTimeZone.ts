import lookUpTimeZone from '@photostructure/tz-lookup';

import type { Report } from '../quakeEvent';
import { getUtcOffsetMinutes } from '../timeZone';

/** The IANA zone at the epicenter, or null when it is newer than the zone database of the OS. */
export function findEpicenterTimeZone({ latitude, longitude, timeUtc }: Report): string | null {
  const timeZone = lookUpTimeZone(latitude, longitude);
  try {
    getUtcOffsetMinutes(timeUtc, timeZone);
    return timeZone;
  } catch {
    return null;
  }
}
