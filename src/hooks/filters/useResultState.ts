import { useTranslation } from 'react-i18next';

import type { StateMessageProps } from '@/components/ui/StateMessage';

import { useAppStore } from '../useAppContext';
import { useCatalogStatus } from '../useCatalogStatus';
import { useFilteredEvents } from './useFilteredEvents';

interface ResultState {
  isCountKnown: boolean;
  isLoading?: boolean;
  /** The error or empty state. */
  notice?: Required<StateMessageProps>;
}

/** Whether the Globe and the List have events to show, and what they say when they have none. */
export function useResultState(): ResultState {
  const { t } = useTranslation();
  const hasEvents = useFilteredEvents().length > 0;
  const catalogStatus = useCatalogStatus().kind;
  const isRefreshing = useAppStore('catalog', state => state.isRefreshing);
  const isCacheEmpty = useAppStore('catalog', state => state.events.length === 0);
  const refresh = useAppStore('catalog', state => state.refresh);
  const rangeStatus = useAppStore('customRange', state => state.status);
  const resetFilter = useAppStore('filter', state => state.resetFilter);

  if (hasEvents) {
    return { isCountKnown: true };
  }
  if (rangeStatus === 'failed') {
    // FilterLoadStatus shows this failure.
    return { isCountKnown: false };
  }
  if (catalogStatus === 'loading' || rangeStatus === 'loading' || (isCacheEmpty && isRefreshing)) {
    return { isCountKnown: false, isLoading: true };
  }
  if (catalogStatus === 'error') {
    const action = { label: t('common.retry'), onPress: refresh };
    const texts = t('list.error', { returnObjects: true });
    return { isCountKnown: false, notice: { icon: 'cloud-off', action, ...texts } };
  }
  const action = { label: t('common.reset'), onPress: resetFilter };
  const texts = t('list.empty', { returnObjects: true });
  return { isCountKnown: true, notice: { icon: 'sliders', action, ...texts } };
}
