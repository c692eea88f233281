import { useEffect, useRef, type ReactElement } from 'react';

import type { SurfaceProps } from '@/globe/globePlatform';
import { requestGpuDevice } from '@/native/globe/requestGpuDevice';

const CANVAS_STYLE = { width: '100%', height: '100%' };

/** Requests its device as a phone does. Where WebGPU is missing, three uses WebGL 2. */
export function CanvasSurface({ onReady }: SurfaceProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    const deviceRequest = requestGpuDevice();
    deviceRequest.then(device => {
      const canvas = canvasRef.current;
      if (canvas) {
        // A browser presents each frame by itself.
        onReady({ rendererParameters: { canvas, device: device ?? undefined }, presentFrame() {} });
      }
    });
    return () => {
      deviceRequest.then(device => device?.destroy());
    };
  }, [onReady]);

  return <canvas ref={canvasRef} style={CANVAS_STYLE} />;
}
