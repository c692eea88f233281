import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { FieldError } from '@/components/ui/FieldError';
import {
  countDays,
  getCalendarDay,
  toDayRange,
  toTimeRange,
  type DayRange,
} from '@/domain/dayRange';
import { validateDateRange } from '@/domain/filterValidation';
import type { TimeRange } from '@/domain/time';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { formatDateRange } from '@/i18n/filterFormat';
import { joinDetails } from '@/i18n/textFormat';

import { RangeCalendar } from './RangeCalendar';

interface DateRangeDialogProps {
  range: TimeRange | null;
  onConfirm: (range: TimeRange) => void;
  onClose: () => void;
}

/** Chooses whole days of the device's time zone. */
export function DateRangeDialog({ range, onConfirm, onClose }: DateRangeDialogProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const timeZone = useAppStore('time', state => state.timeZone);
  const today = useAppStore('time', state => getCalendarDay(state.nowMs, state.timeZone));
  const [days, setDays] = useState<DayRange | null>(range && toDayRange(range, timeZone));
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const chosenRange = days && toTimeRange(days, timeZone);
  const error = days !== null || hasSubmitted ? validateDateRange(chosenRange) : null;
  const description = joinDetails(
    chosenRange && formatDateRange(chosenRange, formatters),
    days && t('filters.dates.dayCount', { count: countDays(days) }),
  );

  function handleConfirm(): void {
    setHasSubmitted(true);
    if (chosenRange && !error) {
      onConfirm(chosenRange);
      onClose();
    }
  }

  return (
    <Dialog
      title={t('filters.dates.dialogTitle')}
      message={description || t('filters.dates.hint')}
      confirmLabel={t('filters.apply')}
      onConfirm={handleConfirm}
      onCancel={onClose}
    >
      <RangeCalendar days={days} maxDay={today} onChange={setDays} />
      {error && <FieldError message={t(`filters.errors.${error}`)} />}
    </Dialog>
  );
}
