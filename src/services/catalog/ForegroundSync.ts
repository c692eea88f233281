import type { SyncActivity } from '@/domain/catalog/catalogStatus';
import type { Steps } from '@/scheduling/steps';
import { createForegroundContext } from '@/services/agencies/requestContext';

import type { AgencySync } from './AgencySync';

interface ForegroundSyncOptions {
  agencySync: AgencySync;
  loadCachedDays(): Steps;
  saveManifest(): void;
  onChange(): void;
  onError(error: unknown): void;
}

interface RunningRefresh {
  controller: AbortController;
  isFullReload: boolean;
  isRetrying: boolean;
}

/** Runs one agency's two foreground tasks: the last 24 hours, and after them the older days. */
export class ForegroundSync {
  private runningRefresh: RunningRefresh | null = null;
  private olderDaysController: AbortController | null = null;
  private readonly refreshResolvers: (() => void)[] = [];

  constructor(private readonly options: ForegroundSyncOptions) {}

  getActivity(): SyncActivity {
    if (this.runningRefresh) {
      return this.runningRefresh.isRetrying ? 'retrying' : 'refreshing';
    }
    return this.olderDaysController ? 'loadingOlderDays' : 'idle';
  }

  /**
   * Joins a running refresh that does as much and has not failed, and otherwise replaces it.
   * Resolves at its end or at its first failure; retries and older days continue afterwards.
   */
  refreshRecent(isFullReload: boolean): Promise<void> {
    const running = this.runningRefresh;
    if (!running || running.isRetrying || (isFullReload && !running.isFullReload)) {
      running?.controller.abort();
      this.runningRefresh = { controller: new AbortController(), isFullReload, isRetrying: false };
      this.runRefresh(this.runningRefresh);
      this.publishActivity();
    }
    return new Promise(resolve => this.refreshResolvers.push(resolve));
  }

  /** Records no failure. */
  abortTasks(): void {
    this.runningRefresh?.controller.abort();
    this.olderDaysController?.abort();
    this.runningRefresh = null;
    this.olderDaysController = null;
    this.publishActivity();
  }

  private async runRefresh(refresh: RunningRefresh): Promise<void> {
    const { agencySync } = this.options;
    const { signal } = refresh.controller;
    const onRetry = (error: unknown): void => {
      refresh.isRetrying = true;
      agencySync.recordFailure(error);
      this.publishActivity();
    };
    try {
      const context = { ...createForegroundContext(signal), onRetry };
      await agencySync.updateRecent(refresh.isFullReload, context);
      signal.throwIfAborted();
      this.loadOlderDays();
    } catch (error) {
      if (signal.aborted) {
        return;
      }
      agencySync.recordFailure(error);
      this.options.onError(error);
    }
    this.runningRefresh = null;
    this.finishTask();
  }

  /** A failure leaves a gap in the loaded ranges, and does not change the agency's fetch state. */
  private async loadOlderDays(): Promise<void> {
    if (this.olderDaysController) {
      return;
    }
    this.olderDaysController = new AbortController();
    const { signal } = this.olderDaysController;
    try {
      const context = createForegroundContext(signal);
      await context.runSteps(this.options.loadCachedDays());
      await this.options.agencySync.updateOlderDays(context);
      signal.throwIfAborted();
    } catch (error) {
      if (signal.aborted) {
        return;
      }
      this.options.onError(error);
    }
    this.olderDaysController = null;
    this.finishTask();
  }

  private finishTask(): void {
    this.options.saveManifest();
    this.publishActivity();
  }

  private publishActivity(): void {
    this.options.onChange();
    if (this.getActivity() !== 'refreshing') {
      this.refreshResolvers.splice(0).forEach(resolve => resolve());
    }
  }
}
