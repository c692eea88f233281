import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Coordinates } from '@/domain/geodesy';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { hasProFeatures } from '@/domain/tiers';
import type {
  CameraPose,
  GlobeContent,
  GlobeController,
  GlobeStatus,
  ViewRect,
} from '@/globe/globeView.types';

import type { EntitlementStore } from './entitlementStore';

export interface ReplaySequence {
  mainshock: QuakeEvent;
  events: readonly QuakeEvent[];
}

/** `MODES` in GlobeScreen.tsx has the component of each kind. */
export const MODE_TRAITS = {
  live: { isHome: true, hasScaleBar: true },
  playback: { isHome: false, hasScaleBar: true },
  depth: { isHome: false, hasScaleBar: false },
};
export type ModeKind = keyof typeof MODE_TRAITS;

interface GlobeMode {
  kind: ModeKind;
  /** Playback replays it in place of a time window. */
  sequence?: ReplaySequence;
  /** The depth view starts here instead of at the camera's target. */
  target?: Coordinates;
}

interface GlobeState {
  status: GlobeStatus;
  controller: GlobeController | null;
  /** The pose at which the camera last came to rest. */
  idlePose: CameraPose | null;
  controlRects: GlobeContent['controlRects'];
  mode: GlobeMode;
  /** Changes on each `setMode`, so that a replay started during Playback remounts the mode. */
  modeKey: number;
  setStatus: (status: GlobeStatus) => void;
  setController: (controller: GlobeController | null) => void;
  setIdlePose: (idlePose: CameraPose) => void;
  setControlRect: (controlId: string, rect: ViewRect | null) => void;
  setMode: (mode: GlobeMode) => void;
}

export type GlobeStore = StoreApi<GlobeState>;

export function createGlobeStore(entitlement: EntitlementStore): GlobeStore {
  const store = createStore<GlobeState>((set, get) => ({
    status: 'loading',
    controller: null,
    idlePose: null,
    controlRects: {},
    mode: { kind: 'live' },
    modeKey: 0,
    setStatus: status => set({ status }),
    setController: controller => set({ controller }),
    setIdlePose: idlePose => set({ idlePose }),
    setControlRect: (controlId, rect) => {
      const { [controlId]: previousRect = null, ...otherRects } = get().controlRects;
      if (!shallow(previousRect, rect)) {
        set({ controlRects: rect ? { ...otherRects, [controlId]: rect } : otherRects });
      }
    },
    setMode: mode => set(({ modeKey }) => ({ mode, modeKey: modeKey + 1 })),
  }));

  entitlement.subscribe(({ tier }, previousState) => {
    if (hasProFeatures(previousState.tier) && !hasProFeatures(tier)) {
      store.getState().setMode({ kind: 'live' });
    }
  });
  return store;
}
