import { useNavigationState, useRoute } from '@react-navigation/native';
import { createContext, useContext, useEffect, type ReactNode } from 'react';

import type { GlobeContent, GlobeInsets } from '@/globe/globeView.types';
import { isGlobeRoute } from '@/navigation/routes';

/** Replaces fields of the live content. Each value must be memoized; the object need not be. */
export type ContentOverrides = Partial<GlobeContent>;

export interface CanvasProps extends ContentOverrides {
  insets: GlobeInsets;
}

/** The open panels, which `GlobeOverlay` mounts so that they inherit the mode's content. */
export const PanelsContext = createContext<ReactNode>(null);

export const ModeContentContext = createContext<ContentOverrides>({});

/** The insets of the enclosing overlay or panel. Null while another panel is in front of it. */
export const GlobeInsetsContext = createContext<GlobeInsets | null>(null);

export const CanvasPortalContext = createContext<(props: CanvasProps) => void>(() => {});

/** True while no panel is open above the caller's route. */
export function useIsInFront(): boolean {
  const { key } = useRoute();
  return useNavigationState(({ routes }) => routes.filter(isGlobeRoute).at(-1)?.key === key);
}

/**
 * Passes `props` to the enclosing `GlobeCanvas` while no panel is open above the caller's route,
 * and returns whether that is so. React Native has no portals, and a `GlobeView` rendered by each
 * mode would recreate the GPU surface on a mode change.
 */
export function useCanvasPortal(props: CanvasProps): boolean {
  const setCanvasProps = useContext(CanvasPortalContext);
  const isInFront = useIsInFront();
  useEffect(() => {
    if (isInFront) {
      setCanvasProps(props);
    }
  }, [isInFront, props, setCanvasProps]);
  return isInFront;
}
