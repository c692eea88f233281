import { createStore, type StoreApi } from 'zustand/vanilla';

import { findRegion } from '@/data/regions';
import type { AlertIssue } from '@/domain/alerts/alertIssues';
import type { RuleChanges, RuleInput } from '@/domain/alerts/alertRule';
import { getLastSuccessUtc } from '@/domain/catalog/catalogStatus';
import { SOURCES } from '@/domain/quakeEvent';
import type { AlertEnvironment, AlertInputs } from '@/services/alerts/alertEnvironment';
import {
  AlertService,
  type AlertSnapshot,
  type TestNotificationResult,
} from '@/services/alerts/AlertService';
import type { AddRuleResult } from '@/services/alerts/RuleRepository';

import type { CatalogStore } from './catalogStore';
import type { EntitlementStore } from './entitlementStore';
import type { LocaleStore } from './localeStore';
import type { LocationStore } from './locationStore';
import type { SavedLocationsStore } from './savedLocationsStore';
import type { StorageStore } from './storageStore';
import type { StoreDependencies } from './storeDependencies';

/** The state that `AlertService` publishes, and its commands. */
interface AlertsState extends AlertSnapshot {
  addRule: (input: RuleInput) => AddRuleResult;
  updateRule: (ruleId: string, changes: RuleChanges) => void;
  preferRule: (ruleId: string) => void;
  deleteRule: (ruleId: string) => void;
  checkAlerts: () => Promise<void>;
  dismissIssue: (issue: AlertIssue) => void;
  refreshDeliveryStatus: () => Promise<void>;
  requestPermission: () => Promise<void>;
  sendTestNotification: () => Promise<TestNotificationResult>;
  startTimeSlicing: () => () => void;
  updateBackgroundSchedule: () => Promise<void>;
}

export type AlertsStore = StoreApi<AlertsState>;

interface AlertsDependencies extends StoreDependencies {
  catalog: CatalogStore;
  entitlement: EntitlementStore;
  locale: LocaleStore;
  location: LocationStore;
  savedLocations: SavedLocationsStore;
  storage: StorageStore;
}

function readInputs(dependencies: AlertsDependencies): AlertInputs {
  const { events, fetchStates, isRefreshing } = dependencies.catalog.getState();
  const { tier, entitlement } = dependencies.entitlement.getState();
  const { formatters, gazetteer } = dependencies.locale.getState();
  const { position, positionTimeZone } = dependencies.location.getState();
  const lastSuccessUtc = getLastSuccessUtc(fetchStates);
  return {
    events,
    isRefreshing,
    lastSuccessUtc,
    hasEveryAgencyFailed: SOURCES.every(source => fetchStates[source].lastError !== null),
    // Never before the last response, so that a clock set back offline makes no event recent.
    nowUtc: Math.max(dependencies.clock.getNowUtc(), lastSuccessUtc ?? -Infinity),
    tier,
    entitlementVerifiedUtc: entitlement.lastVerifiedAt,
    formatters,
    gazetteer,
    userPosition: position,
    positionTimeZone,
    savedLocations: dependencies.savedLocations.getState().locations,
    findRegion,
  };
}

export function createAlertsStore(dependencies: AlertsDependencies): AlertsStore {
  const { catalog, entitlement, locale, location, savedLocations, storage } = dependencies;
  const environment: AlertEnvironment = {
    services: dependencies.services,
    records: dependencies.records,
    getInputs: () => readInputs(dependencies),
    loadGazetteer: () => locale.getState().loadGazetteer(),
    refreshCatalog: options => catalog.getState().refreshInBackground(options),
    refreshLocationPermission: () => location.getState().refreshPermission(),
    verifyEntitlement: () => entitlement.getState().verifyEntitlement(),
  };
  const service = new AlertService(environment, publishSnapshot);
  const { ruleRepository } = service;

  const store = createStore<AlertsState>(() => ({
    ...service.getSnapshot(),
    addRule: input => ruleRepository.addRule(input),
    updateRule: (ruleId, changes) => ruleRepository.updateRule(ruleId, changes),
    preferRule: ruleId => ruleRepository.preferRule(ruleId),
    deleteRule: ruleId => ruleRepository.deleteRule(ruleId),
    checkAlerts: () => service.checkAlerts(),
    dismissIssue: issue => service.dismissIssue(issue),
    refreshDeliveryStatus: () => service.refreshDeliveryStatus(),
    requestPermission: () => service.requestPermission(),
    sendTestNotification: () => service.sendTestNotification(),
    startTimeSlicing: () => service.startTimeSlicing(),
    updateBackgroundSchedule: () => service.updateBackgroundSchedule(),
  }));

  function publishSnapshot(): void {
    store.setState(service.getSnapshot());
  }

  // Not in a hook, because a background launch mounts no component.
  [entitlement, location, savedLocations, storage].forEach(input =>
    input.subscribe(publishSnapshot),
  );
  catalog.getState().subscribeToSyncs(withdrawnReports => service.checkAlerts(withdrawnReports));
  catalog.subscribe((state, previousState) => {
    // Deferred alerts wait for the end of a refresh.
    if (previousState.isRefreshing && !state.isRefreshing) {
      service.checkAlerts();
    }
  });
  service.updateBackgroundSchedule();
  return store;
}
