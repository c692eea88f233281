import { createStore, type StoreApi } from 'zustand/vanilla';

import type { QuakeEvent } from '@/domain/quakeEvent';
import { hasProFeatures } from '@/domain/tiers';
import type {
  CameraPose,
  DepthScene,
  GlobeController,
  GlobeInsets,
  GlobeStatus,
  PlaybackScene,
} from '@/globe/globeView.types';

import type { EntitlementStore } from './entitlementStore';

export interface ReplaySequence {
  mainshock: QuakeEvent;
  events: readonly QuakeEvent[];
}

type GlobeMode =
  { kind: 'live' } | { kind: 'playback'; sequence?: ReplaySequence } | { kind: 'depth' };

interface GlobeState {
  status: GlobeStatus;
  controller: GlobeController | null;
  /** The pose at which the camera last came to rest. */
  idlePose: CameraPose | null;
  mode: GlobeMode;
  /** What the playback or depth mode draws; null draws the live events. */
  modeScene: PlaybackScene | DepthScene | null;
  /** The area that the current mode's panels cover. */
  insets: GlobeInsets;
  /** The event whose sheet is open. */
  selectedEvent: QuakeEvent | null;
  setStatus: (status: GlobeStatus) => void;
  setController: (controller: GlobeController | null) => void;
  setIdlePose: (idlePose: CameraPose) => void;
  setMode: (mode: GlobeMode) => void;
  setModeScene: (modeScene: PlaybackScene | DepthScene | null) => void;
  setInsets: (insets: GlobeInsets) => void;
  setSelectedEvent: (selectedEvent: QuakeEvent | null) => void;
}

export type GlobeStore = StoreApi<GlobeState>;

export function createGlobeStore(entitlement: EntitlementStore): GlobeStore {
  const store = createStore<GlobeState>(set => ({
    status: 'loading',
    controller: null,
    idlePose: null,
    mode: { kind: 'live' },
    modeScene: null,
    insets: { top: 0, right: 0, bottom: 0, left: 0 },
    selectedEvent: null,
    setStatus: status => set({ status }),
    setController: controller => set({ controller }),
    setIdlePose: idlePose => set({ idlePose }),
    setMode: mode => set({ mode, modeScene: null }),
    setModeScene: modeScene => set({ modeScene }),
    setInsets: insets => set({ insets }),
    setSelectedEvent: selectedEvent => set({ selectedEvent }),
  }));

  entitlement.subscribe(({ tier }, previousState) => {
    if (hasProFeatures(previousState.tier) && !hasProFeatures(tier)) {
      store.getState().setMode({ kind: 'live' });
    }
  });
  return store;
}
