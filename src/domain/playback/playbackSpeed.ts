import { DAY_MS, getDurationMs, HOUR_MS, MINUTE_MS, YEAR_MS, type TimeRange } from '../time';

const UNIT_DURATIONS_MS = {
  minute: MINUTE_MS,
  hour: HOUR_MS,
  day: DAY_MS,
  week: 7 * DAY_MS,
  month: YEAR_MS / 12,
  year: YEAR_MS,
};

/** `count` units of the timeline play in one second. */
export interface PlaybackSpeed {
  count: number;
  unit: keyof typeof UNIT_DURATIONS_MS;
  timelineMsPerSecond: number;
}

function createSpeed(count: number, unit: PlaybackSpeed['unit']): PlaybackSpeed {
  return { count, unit, timelineMsPerSecond: count * UNIT_DURATIONS_MS[unit] };
}

/** The unit in which a timeline's duration is best given. */
type TimeScale = 'hours' | 'days' | 'months' | 'years';

const SPEEDS_BY_SCALE: Record<TimeScale, readonly PlaybackSpeed[]> = {
  hours: [createSpeed(1, 'minute'), createSpeed(10, 'minute'), createSpeed(1, 'hour')],
  days: [createSpeed(1, 'hour'), createSpeed(6, 'hour'), createSpeed(1, 'day')],
  months: [createSpeed(1, 'day'), createSpeed(1, 'week'), createSpeed(1, 'month')],
  years: [createSpeed(1, 'year'), createSpeed(3, 'year'), createSpeed(10, 'year')],
};

const PREFERRED_PLAY_TIME_SECONDS = 30;

export function getTimeScale(range: TimeRange): TimeScale {
  const durationMs = getDurationMs(range);
  if (durationMs < 12 * HOUR_MS) {
    return 'hours';
  }
  if (durationMs < 60 * DAY_MS) {
    return 'days';
  }
  return durationMs < 5 * YEAR_MS ? 'months' : 'years';
}

/** The speeds offered for `range`, slowest first. */
export function getPlaybackSpeeds(range: TimeRange): readonly PlaybackSpeed[] {
  return SPEEDS_BY_SCALE[getTimeScale(range)];
}

/** The speed that plays `range` in the time closest, by ratio, to half a minute. */
export function getDefaultSpeed(range: TimeRange): PlaybackSpeed {
  const preferredMsPerSecond = getDurationMs(range) / PREFERRED_PLAY_TIME_SECONDS;
  const getDeviation = (speed: PlaybackSpeed): number =>
    Math.abs(Math.log(speed.timelineMsPerSecond / preferredMsPerSecond));
  return getPlaybackSpeeds(range).reduce((best, speed) =>
    getDeviation(speed) < getDeviation(best) ? speed : best,
  );
}
