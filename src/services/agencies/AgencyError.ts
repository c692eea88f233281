import type { Source } from '@/domain/quakeEvent';

/** `unavailable` is a 5xx status, and `refused` any other error status except 429. */
export type AgencyErrorReason =
  'unreachable' | 'timeout' | 'rateLimited' | 'unavailable' | 'refused' | 'tooLarge' | 'malformed';

export class AgencyError extends Error {
  override readonly name = 'AgencyError';

  constructor(
    source: Source,
    readonly reason: AgencyErrorReason,
    detail: string,
    /** The HTTP status, when the response had an error status. */
    readonly status: number | null = null,
  ) {
    super(`Request to source ${source} failed (${reason}): ${detail}`);
  }
}
