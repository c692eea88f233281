export interface GpuProbe {
  /** Frames drawn to a WebGPU canvas. */
  frameCount: number;
  deviceCount: number;
  /** Reports the newest device as lost, as a phone's driver would. */
  loseDevice: () => void;
}

declare global {
  interface Window {
    gpuProbe: GpuProbe;
  }
}

/** Observes WebGPU from outside the app. It runs in the page, so it can use no import. */
export function installGpuProbe(): void {
  const probe: GpuProbe = { frameCount: 0, deviceCount: 0, loseDevice: () => {} };
  window.gpuProbe = probe;

  const { getCurrentTexture } = GPUCanvasContext.prototype;
  let lastTexture: GPUTexture | null = null;
  GPUCanvasContext.prototype.getCurrentTexture = function () {
    const texture = getCurrentTexture.call(this);
    probe.frameCount += texture === lastTexture ? 0 : 1;
    lastTexture = texture;
    return texture;
  };

  const { requestDevice } = GPUAdapter.prototype;
  GPUAdapter.prototype.requestDevice = async function (descriptor) {
    const device = await requestDevice.call(this, descriptor);
    probe.deviceCount += 1;
    // destroy() alone gives the reason "destroyed", which counts as deliberate and is ignored.
    const lost = new Promise(resolve => {
      probe.loseDevice = () => {
        device.destroy();
        resolve({ reason: 'unknown', message: 'Lost by the test' });
      };
    });
    return Object.defineProperty(device, 'lost', { value: lost });
  };
}
