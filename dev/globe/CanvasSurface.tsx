import { useEffect, useRef, type ReactElement } from 'react';

import type { SurfaceProps } from '@/globe/globePlatform';

const CANVAS_STYLE = { width: '100%', height: '100%' };

/** three asks the canvas for its context, so it can use WebGL 2 where WebGPU is missing. */
export function CanvasSurface({ onReady }: SurfaceProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    // A browser presents each frame by itself.
    onReady({ rendererParameters: { canvas: canvasRef.current! }, presentFrame: () => {} });
  }, [onReady]);

  return <canvas ref={canvasRef} style={CANVAS_STYLE} />;
}
