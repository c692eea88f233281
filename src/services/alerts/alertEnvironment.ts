import type { AreaContext } from '@/domain/alerts/ruleArea';
import type { Gazetteer } from '@/domain/geography/Gazetteer';
import type { QuakeEvent } from '@/domain/quakeEvent';
import type { Tier } from '@/domain/tiers';
import type { UserLocation } from '@/domain/userLocation';
import type { Formatters } from '@/i18n/formatters';
import type { Services } from '@/services/services';
import type { RecordStorage } from '@/storage/RecordStorage';

/** The rest of the app's state at one moment. */
export interface AlertInputs extends AreaContext {
  userPosition: UserLocation | null;
  positionTimeZone: string | null;
  /** Newest first. */
  events: readonly QuakeEvent[];
  isRefreshing: boolean;
  /** The last response of either agency. */
  lastSuccessUtc: number | null;
  hasEveryAgencyFailed: boolean;
  /** The agencies' time. */
  nowUtc: number;
  tier: Tier;
  entitlementVerifiedUtc: number;
  formatters: Formatters;
  gazetteer: Gazetteer | null;
}

/** What `AlertService` needs from the rest of the app. No function here uses a JS timer. */
export interface AlertEnvironment {
  services: Pick<
    Services,
    'backgroundScheduler' | 'clock' | 'deviceLocale' | 'logError' | 'notifier'
  >;
  records: RecordStorage;
  getInputs(): AlertInputs;
  loadGazetteer(): Promise<unknown>;
  refreshCatalog(options: { isFullReload: boolean }): Promise<unknown>;
  refreshLocationPermission(): Promise<void>;
  verifyEntitlement(): Promise<void>;
}
