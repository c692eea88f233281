import { useTranslation } from 'react-i18next';

import type { StateMessageProps } from '@/components/ui/StateMessage';
import { findShortestPeriod, type FilterCriteria } from '@/domain/filters/filter';
import { MIN_MAGNITUDE } from '@/domain/magnitude';
import { countEventsAfter } from '@/domain/quakeEvent';

import { useAppStore } from '../useAppContext';
import { useCatalogStatus } from '../useCatalogStatus';
import { useActiveFilter } from './useActiveFilter';
import { useFilterCoverage } from './useFilterCoverage';
import { useFilteredEvents, useFilterResultWith } from './useFilteredEvents';

type Notice = Required<StateMessageProps>;

interface ResultState {
  isCountKnown: boolean;
  isLoading?: boolean;
  /** The error or empty state. */
  notice?: Notice;
}

const NO_OVERRIDES: Partial<FilterCriteria> = {};
const MONTH_OVERRIDES: Partial<FilterCriteria> = { period: '30d' };

/** Offers a region the shortest period that has events, and otherwise a reset. */
function useEmptyNotice(isEmpty: boolean): Notice {
  const { t } = useTranslation();
  const { period, magMin, regionId } = useActiveFilter();
  const referenceTimeUtc = useAppStore('filteredEvents', state => state.inputs.referenceTimeUtc);
  const resetFilter = useAppStore('filter', state => state.resetFilter);
  const updateFilter = useAppStore('filter', state => state.updateFilter);
  const hasLongerPeriod = period !== '30d' && period !== 'custom';
  const isMonthSearched = isEmpty && hasLongerPeriod && regionId !== null;
  const { events } = useFilterResultWith(isMonthSearched ? MONTH_OVERRIDES : NO_OVERRIDES);
  const heading = { icon: 'sliders', title: t('list.empty.title') } as const;

  if (isMonthSearched && events.length > 0) {
    const offer = findShortestPeriod(events[0].timeUtc, referenceTimeUtc);
    const count = countEventsAfter(events, offer.fromUtc - 1);
    return {
      ...heading,
      message: t(`list.empty.periodCount.${offer.period}`, { count }),
      action: {
        label: t(`list.empty.showPeriod.${offer.period}`),
        onPress: () => updateFilter({ period: offer.period }),
      },
    };
  }
  const periodHint = hasLongerPeriod && !isMonthSearched ? 'longerPeriod' : 'samePeriod';
  const magnitudeHint = magMin > MIN_MAGNITUDE ? 'lowerMagnitude' : 'sameMagnitude';
  return {
    ...heading,
    message: t(`list.empty.${periodHint}.${magnitudeHint}`),
    action: { label: t('common.reset'), onPress: resetFilter },
  };
}

/** Whether the Globe and the List have events to show, and what they say when they have none. */
export function useResultState(): ResultState {
  const { t } = useTranslation();
  const hasEvents = useFilteredEvents().length > 0;
  const catalogStatus = useCatalogStatus().kind;
  const { status, retryLoad } = useFilterCoverage();
  const emptyNotice = useEmptyNotice(!hasEvents);

  if (hasEvents) {
    return { isCountKnown: true };
  }
  if (status === 'complete') {
    return { isCountKnown: true, notice: emptyNotice };
  }
  if (status === 'loading') {
    return { isCountKnown: false, isLoading: true };
  }
  if (catalogStatus === 'error') {
    const action = { label: t('common.retry'), onPress: retryLoad };
    const texts = t('list.error', { returnObjects: true });
    return { isCountKnown: false, notice: { icon: 'cloud-off', action, ...texts } };
  }
  // FilterLoadStatus says what is missing.
  return { isCountKnown: false };
}
