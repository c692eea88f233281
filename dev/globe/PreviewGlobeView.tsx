import { useImperativeHandle, useRef, type ReactElement, type WheelEvent } from 'react';

import { createGlobeView } from '@/globe/createGlobeView';
import type { GlobeController, GlobeViewProps } from '@/globe/globeView.types';

import { CanvasSurface } from './CanvasSurface';
import { fetchAssetReader } from './fetchAssetReader';

const WHEEL_PIXELS_PER_DOUBLING = 300;
const CONTAINER_STYLE = { position: 'absolute', inset: 0 } as const;

const GlobeView = createGlobeView({
  Surface: CanvasSurface,
  assetReader: fetchAssetReader,
  maxPixelRatio: 3,
  logError: console.error,
});

/** The app's globe on a browser canvas. A mouse cannot pinch, so its wheel zooms. */
export function PreviewGlobeView({ ref, ...props }: GlobeViewProps): ReactElement {
  const controllerRef = useRef<GlobeController>(null);
  useImperativeHandle(ref, () => controllerRef.current!, []);

  function handleWheel({ deltaY }: WheelEvent): void {
    controllerRef.current?.zoomBy(2 ** (-deltaY / WHEEL_PIXELS_PER_DOUBLING));
  }

  // Browser tests read data-insets to find where coordinates are drawn.
  return (
    <div style={CONTAINER_STYLE} onWheel={handleWheel} data-insets={JSON.stringify(props.insets)}>
      <GlobeView ref={controllerRef} {...props} />
    </div>
  );
}
