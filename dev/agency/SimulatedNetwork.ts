import { SECOND_MS } from '@/domain/time';
import { waitForDelay } from '@/services/waitForDelay';

import type { AgencyFault } from './agencyFaults';
import { SeededRandom } from './sample/SeededRandom';

export interface NetworkProfile {
  /** From the request to the response's first byte, the agency's search time included. */
  latencyMs: number;
  /** Shared by the concurrent responses, which are not compressed. */
  kilobitsPerSecond: number;
  /** The share of requests that get a 503, lose the connection or stall, in equal parts. */
  failureRate: number;
}

export const NETWORK_PROFILES = {
  fast: { latencyMs: 100, kilobitsPerSecond: 100_000, failureRate: 0 },
  typical: { latencyMs: 500, kilobitsPerSecond: 10_000, failureRate: 0 },
  unreliable: { latencyMs: 500, kilobitsPerSecond: 10_000, failureRate: 0.15 },
  slow: { latencyMs: 800, kilobitsPerSecond: 400, failureRate: 0 },
} satisfies Record<string, NetworkProfile>;

export const NETWORK_NAMES = Object.keys(NETWORK_PROFILES) as (keyof typeof NETWORK_PROFILES)[];

const RANDOM_FAULTS: AgencyFault[] = ['http503', 'offline', 'hang'];
const BYTES_PER_KILOBIT = 125;

/** A transfer's share of the bandwidth is recomputed this often. */
const MAX_INTERVAL_MS = 100;

/** The link between the phone and both agencies. It runs on real or simulated timers. */
export class SimulatedNetwork {
  private readonly random: SeededRandom;
  private transferCount = 0;

  constructor(
    private readonly profile: NetworkProfile,
    seed: number,
  ) {
    this.random = new SeededRandom(seed);
  }

  drawFault(): AgencyFault | null {
    return this.random.drawBoolean(this.profile.failureRate)
      ? RANDOM_FAULTS[Math.floor(this.random.drawUniform(0, RANDOM_FAULTS.length))]
      : null;
  }

  async transferBytes(byteCount: number, signal: AbortSignal): Promise<void> {
    const { latencyMs, kilobitsPerSecond } = this.profile;
    await waitForDelay(latencyMs, signal);
    this.transferCount += 1;
    try {
      let remainingCount = byteCount;
      while (remainingCount > 0) {
        const bytesPerMs = (kilobitsPerSecond * BYTES_PER_KILOBIT) / SECOND_MS / this.transferCount;
        const intervalMs = Math.min(MAX_INTERVAL_MS, Math.ceil(remainingCount / bytesPerMs));
        await waitForDelay(intervalMs, signal);
        remainingCount -= intervalMs * bytesPerMs;
      }
    } finally {
      this.transferCount -= 1;
    }
  }
}
