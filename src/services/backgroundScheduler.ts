export const BACKGROUND_CHECK_INTERVAL_MINUTES = 15;

export interface BackgroundScheduler {
  /**
   * Asks the OS to call `runCheck` periodically, also while the app is closed. Must be called on
   * every launch, background launches included. Rejects when the OS forbids background work:
   * Background App Refresh is off on iOS, or battery use is restricted on Android.
   */
  startChecks(runCheck: () => Promise<void>): Promise<void>;
  stopChecks(): Promise<void>;
}
