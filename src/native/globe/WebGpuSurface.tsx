import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Canvas, type CanvasRef } from 'react-native-webgpu';

import type { SurfaceProps } from '@/globe/globePlatform';

import { logError } from '../systemServices';
import { requestGpuDevice } from './requestGpuDevice';

// A blur view cannot sample the default SurfaceView.
const ANDROID_OPTIONS = { surfaceType: 'TextureView' } as const;

export function WebGpuSurface({ onReady, onUnsupported }: SurfaceProps): ReactElement {
  const canvasRef = useRef<CanvasRef>(null);

  useEffect(() => {
    const deviceRequest = requestGpuDevice();
    deviceRequest
      .then(device => {
        if (!device) {
          throw new Error('navigator.gpu.requestAdapter() returned null');
        }
        const context = canvasRef.current?.getContext('webgpu');
        if (context) {
          onReady({
            rendererParameters: { canvas: context.canvas, context, device },
            presentFrame: () => context.present(),
          });
        }
      })
      .catch(error => {
        logError('Cannot create the GPU surface', error);
        onUnsupported();
      });
    return () => {
      // three destroys only a device that it requested itself. A rejection is reported above.
      deviceRequest.then(device => device?.destroy()).catch(() => {});
    };
  }, [onReady, onUnsupported]);

  return <Canvas ref={canvasRef} android={ANDROID_OPTIONS} style={styles.canvas} />;
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
});
