import { yieldToEventLoop } from '@/scheduling/timeSlicing';

import type { GlobeRenderer, GlobeRendererOptions } from './createGlobeRenderer';

/**
 * Evaluates three's core and its shading language in a task each, which leaves only its renderer
 * to the caller's task. Together they take about 100 ms without a JIT.
 */
async function preloadThree(): Promise<void> {
  const shadingLanguage = await import('three/tsl');
  await yieldToEventLoop();
  // Metro evaluates a re-exported module at its first use.
  shadingLanguage.float();
  await yieldToEventLoop();
}

/** Imports three on demand, so that neither the first screen nor a background launch waits for it. */
export async function loadGlobeRenderer(options: GlobeRendererOptions): Promise<GlobeRenderer> {
  await preloadThree();
  const { createGlobeRenderer } = await import('./createGlobeRenderer');
  return createGlobeRenderer(options);
}
