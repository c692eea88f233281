import { useEffect, useMemo, useState } from 'react';
import { PixelRatio } from 'react-native';

import { useIsForeground } from '@/lifecycle/useIsForeground';

import type { CameraState } from './camera/CameraState';
import type { DrawingSurface, GlobePlatform, SurfaceProps } from './globePlatform';
import type { GlobeStatus } from './globeView.types';
import type { GlobeRenderer } from './renderer/createGlobeRenderer';
import { loadGlobeRenderer } from './renderer/loadGlobeRenderer';

/** Keeps a device that is lost at once from being requested again in a tight loop. */
const DEVICE_RETRY_DELAY_MS = 250;

interface GlobeRendererState {
  renderer: GlobeRenderer | null;
  status: GlobeStatus;
  /** Null while no surface should be mounted. */
  surfaceProps: SurfaceProps | null;
}

/** Owns the renderer: pauses it while unseen, and replaces it after a device loss. */
export function useGlobeRenderer(
  cameraState: CameraState,
  { assetReader, maxPixelRatio, logError }: GlobePlatform,
  isCovered: boolean,
): GlobeRendererState {
  const [surface, setSurface] = useState<DrawingSurface | null>(null);
  const [renderer, setRenderer] = useState<GlobeRenderer | null>(null);
  const [failure, setFailure] = useState<'deviceLost' | 'unsupported' | null>(null);
  const isVisible = useIsForeground() && !isCovered;
  const surfaceProps = useMemo(
    () => ({ onReady: setSurface, onUnsupported: () => setFailure('unsupported') }),
    [],
  );

  useEffect(() => {
    if (!surface) {
      return;
    }
    let isCurrent = true;
    let createdRenderer: GlobeRenderer | null = null;

    function handleDeviceLost(): void {
      if (isCurrent) {
        isCurrent = false;
        createdRenderer?.pause();
        setSurface(null);
        setFailure('deviceLost');
      }
    }

    const pixelRatio = Math.min(PixelRatio.get(), maxPixelRatio);
    loadGlobeRenderer({
      surface,
      assetReader,
      logError,
      cameraState,
      pixelRatio,
      onDeviceLost: handleDeviceLost,
    })
      .then(loadedRenderer => {
        createdRenderer = loadedRenderer;
        if (isCurrent) {
          setRenderer(createdRenderer);
        } else {
          createdRenderer.dispose();
        }
      })
      .catch((error: unknown) => {
        if (isCurrent) {
          logError('The globe renderer failed to start', error);
          setFailure('unsupported');
        }
      });

    return () => {
      isCurrent = false;
      createdRenderer?.dispose();
      setRenderer(null);
    };
  }, [surface, assetReader, maxPixelRatio, logError, cameraState]);

  useEffect(() => {
    cameraState.requestFrame = renderer?.requestFrame ?? null;
  }, [cameraState, renderer]);

  useEffect(() => {
    if (renderer && isVisible) {
      renderer.resume();
      return renderer.pause;
    }
  }, [renderer, isVisible]);

  useEffect(() => {
    if (failure === 'deviceLost' && isVisible) {
      const timeoutId = setTimeout(() => setFailure(null), DEVICE_RETRY_DELAY_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [failure, isVisible]);

  const runningStatus = renderer ? 'ready' : 'loading';
  return {
    renderer,
    status: failure === 'unsupported' ? failure : runningStatus,
    surfaceProps: failure ? null : surfaceProps,
  };
}
