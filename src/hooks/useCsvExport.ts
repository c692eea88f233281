import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatEventCsv } from '@/domain/list/eventCsv';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { runInTimeSlices } from '@/scheduling/timeSlicing';

import { useServices, useStores } from './useAppContext';
import { useProAccess } from './useProAccess';

interface CsvExport {
  isExporting: boolean;
  /** Opens the share sheet with a file of the events, or the Paywall first on the free tier. */
  exportEvents: (events: readonly QuakeEvent[]) => void;
}

export function useCsvExport(fileLabel: 'earthquakes' | 'trends'): CsvExport {
  const { t } = useTranslation();
  const { logError, sharing } = useServices();
  const { clock, locale, toast } = useStores();
  const { runWithPro } = useProAccess();
  const [isExporting, setIsExporting] = useState(false);

  async function shareEvents(events: readonly QuakeEvent[]): Promise<void> {
    setIsExporting(true);
    try {
      await locale.getState().loadGazetteer();
      const { formatPlace } = locale.getState().formatters;
      const text = await runInTimeSlices(formatEventCsv(events, formatPlace));
      const [date] = new Date(clock.getNowUtc()).toISOString().split('T');
      await sharing.shareFile({
        fileName: `quakeglass-${fileLabel}-${date}.csv`,
        mimeType: 'text/csv',
        text,
      });
    } catch (error) {
      logError('Exporting CSV failed', error);
      toast.getState().showToast({ message: t('trends.export.failed') });
    }
    setIsExporting(false);
  }

  return {
    isExporting,
    exportEvents: events => runWithPro('export', () => shareEvents(events)),
  };
}
