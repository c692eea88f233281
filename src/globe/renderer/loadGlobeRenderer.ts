import type { GlobeRenderer, GlobeRendererOptions } from './createGlobeRenderer';

/** Imports three on demand, so that neither the first screen nor a background launch waits for it. */
export async function loadGlobeRenderer(options: GlobeRendererOptions): Promise<GlobeRenderer> {
  const { createGlobeRenderer } = await import('./createGlobeRenderer');
  return createGlobeRenderer(options);
}
