import type { BackgroundScheduler } from '@/services/backgroundScheduler';

/** Runs the background check on demand instead of on the OS's schedule. */
export class FakeBackgroundScheduler implements BackgroundScheduler {
  /** False simulates an OS setting that forbids background work. */
  isAllowed = true;

  private scheduledCheck: (() => Promise<void>) | null = null;

  get isScheduled(): boolean {
    return this.scheduledCheck !== null;
  }

  async startChecks(runCheck: () => Promise<void>): Promise<void> {
    if (!this.isAllowed) {
      throw new Error('Cannot start background checks: isAllowed is false');
    }
    this.scheduledCheck = runCheck;
  }

  async stopChecks(): Promise<void> {
    this.scheduledCheck = null;
  }

  async runScheduledCheck(): Promise<void> {
    await this.scheduledCheck?.();
  }
}
