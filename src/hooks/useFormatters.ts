import type { Formatters } from '@/i18n/formatters';

import { useAppStore } from './useAppContext';

export function useFormatters(): Formatters {
  return useAppStore('locale', state => state.formatters);
}
