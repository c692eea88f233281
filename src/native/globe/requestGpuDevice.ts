/**
 * Requests no optional feature and no raised limit, since phones differ in both. The preview calls
 * this too, so that browser tests fail on anything that would need one. Null without an adapter.
 */
export async function requestGpuDevice(): Promise<GPUDevice | null> {
  const adapter = await navigator.gpu?.requestAdapter();
  return adapter ? adapter.requestDevice() : null;
}
