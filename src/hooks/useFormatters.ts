import { useMemo } from 'react';

import { createFormatters, type Formatters } from '@/i18n/formatters';

import { useAppStore } from './useAppContext';
import { useSetting } from './useSetting';

export function useFormatters(): Formatters {
  const units = useSetting('units');
  const timeZone = useAppStore('time', state => state.timeZone);
  return useMemo(() => createFormatters({ units, timeZone }), [units, timeZone]);
}
