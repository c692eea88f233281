import { useAppStore } from '../useAppContext';

/** False on a device with no WebGPU adapter. */
export function useHasGlobe(): boolean {
  return useAppStore('globe', state => state.status !== 'unsupported');
}
