import type { Settings } from '@/domain/settings';

import { useAppStore } from './useAppContext';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useAppStore('settings', state => state.settings[key]);
}
