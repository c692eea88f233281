import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationStatus, UserLocation } from '@/domain/userLocation';
import type { LocationPermission } from '@/services/locationProvider';
import { LOCATION_RECORD } from '@/storage/records/locationRecord';

import type { SettingsStore } from './settingsStore';
import type { StoreDependencies } from './storeDependencies';

interface LocationState {
  status: LocationStatus;
  /** The last known position; null unless `status` is `active`. */
  position: UserLocation | null;
  /** The device's time zone when `position` was taken, if known. */
  positionTimeZone: string | null;
  /** Switches location on, prompting for the permission if needed. */
  enableLocation: () => Promise<LocationStatus>;
  /** Switches location off and erases the stored position. */
  disableLocation: () => void;
  /** Reads the permission without a prompt or a position fix; safe in the background. */
  refreshPermission: () => Promise<void>;
  /** Reads the permission without a prompt, then takes a position fix. */
  refreshPosition: () => Promise<void>;
}

export type LocationStore = StoreApi<LocationState>;

export function createLocationStore({
  services: { locationProvider, deviceLocale, logError },
  clock,
  records,
  settings,
}: StoreDependencies & { settings: SettingsStore }): LocationStore {
  const stored = records.readRecord(LOCATION_RECORD);
  let wasPermissionRequested = stored?.wasPermissionRequested ?? false;

  return createStore<LocationState>((set, get) => {
    function setLocation(status: LocationStatus, position: UserLocation | null = null): void {
      if (status !== get().status || position !== get().position) {
        const positionTimeZone =
          position === get().position
            ? get().positionTimeZone
            : position && deviceLocale.getTimeZone();
        records.writeRecord(LOCATION_RECORD, {
          wasPermissionRequested,
          position,
          positionTimeZone,
        });
        set({ status, position, positionTimeZone });
      }
    }

    function applyPermission(permission: LocationPermission): void {
      const { position } = get();
      if (!settings.getState().settings.locationEnabled) {
        setLocation('off');
      } else if (permission === 'granted') {
        setLocation(position ? 'active' : 'locating', position);
      } else if (permission === 'denied' && !wasPermissionRequested) {
        setLocation('notRequested');
      } else {
        setLocation(permission);
      }
    }

    function isPositionAllowed(): boolean {
      return get().status === 'active' || get().status === 'locating';
    }

    async function updatePosition(): Promise<void> {
      if (!isPositionAllowed()) {
        return;
      }
      const fix = await locationProvider.getCurrentPosition().catch(error => {
        logError('Cannot take a position fix', error);
        return null;
      });
      // Location can be switched off while the fix is pending.
      if (isPositionAllowed()) {
        const position = fix
          ? { ...fix, capturedAt: clock.getNowUtc(), coarse: true }
          : get().position;
        setLocation(position ? 'active' : 'unavailable', position);
      }
    }

    return {
      status: stored?.position ? 'active' : 'notRequested',
      position: stored?.position ?? null,
      positionTimeZone: stored?.positionTimeZone ?? null,

      enableLocation: async () => {
        settings.getState().updateSettings({ locationEnabled: true });
        const permission = await locationProvider.requestPermission();
        wasPermissionRequested = true;
        applyPermission(permission);
        await updatePosition();
        return get().status;
      },

      disableLocation: () => {
        settings.getState().updateSettings({ locationEnabled: false });
        setLocation('off');
      },

      refreshPermission: async () => {
        const permission = await locationProvider.getPermissionStatus();
        // On Android only a request reports `blocked`; a check reports it as `denied`.
        applyPermission(
          permission === 'denied' && get().status === 'blocked' ? 'blocked' : permission,
        );
      },

      refreshPosition: async () => {
        await get().refreshPermission();
        await updatePosition();
      },
    };
  });
}
