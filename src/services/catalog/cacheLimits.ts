import { DAY_MS } from '@/domain/time';

export const CACHE_DURATION_MS = 30 * DAY_MS;
export const MAX_CACHED_EVENT_COUNT = 20_000;

/** The newest part of the cache, which loads first from storage and from the network. */
export const RECENT_DURATION_MS = DAY_MS;

/** Extends a range past the present, in case the device's clock is behind. */
export const FUTURE_MARGIN_MS = DAY_MS;
