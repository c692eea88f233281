export interface BackgroundScheduler {
  /** Asks the OS for periodic background checks, at least 15 minutes apart. */
  startChecks(): Promise<void>;
  stopChecks(): Promise<void>;
}
