import type { Source } from '@/domain/quakeEvent';

/** `unreachable` covers no network and a timeout; `refused`, any other HTTP error status. */
type AgencyErrorReason = 'unreachable' | 'rateLimited' | 'refused' | 'malformed';

export class AgencyError extends Error {
  override readonly name = 'AgencyError';

  constructor(source: Source, reason: AgencyErrorReason, detail: string) {
    super(`Request to source ${source} failed (${reason}): ${detail}`);
  }
}
