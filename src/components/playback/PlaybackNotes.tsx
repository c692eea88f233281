import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CoverageNotice } from '@/components/events/CoverageNotice';
import {
  isCachedWindow,
  isLongWindow,
  LONG_WINDOW_MIN_MAGNITUDES,
  type PlaybackWindow,
} from '@/domain/playback/playbackWindow';
import {
  MAX_UNREDUCED_EVENT_COUNT,
  REDUCED_MIN_MAGNITUDE,
  type Timeline,
} from '@/domain/playback/timeline';
import { useCatalogStatus } from '@/hooks/useCatalogStatus';
import type { CoverageState } from '@/hooks/useCoverage';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/textFormat';
import { spacing } from '@/theme/tokens';

import { Caption } from '../ui/AppText';

interface PlaybackNotesProps {
  timeline: Timeline;
  window: PlaybackWindow;
  /** Null for a window that holds its own events. */
  coverage: CoverageState | null;
  isFiltered: boolean;
}

/** Says why the timeline holds fewer events than occurred in its window. */
export function PlaybackNotes({
  timeline,
  window,
  coverage,
  isFiltered,
}: PlaybackNotesProps): ReactElement {
  const { t } = useTranslation();
  const { formatMagnitude, formatNumber } = useFormatters();
  const isOffline = useCatalogStatus().kind === 'offline';
  // With no events, EmptyTimeline shows the coverage.
  const coverageStatus = timeline.events.length > 0 ? coverage?.status : undefined;
  const completeFromMagnitude = coverage?.completeFromMagnitude ?? null;
  const text = joinDetails(
    timeline.hiddenEventCount > 0 &&
      timeline.events.length > 0 &&
      t('playback.notes.reduced', {
        limit: MAX_UNREDUCED_EVENT_COUNT,
        magnitude: REDUCED_MIN_MAGNITUDE,
      }),
    isLongWindow(window) &&
      t('playback.notes.longWindow', {
        magnitude: formatNumber(LONG_WINDOW_MIN_MAGNITUDES[window], 1),
      }),
    isFiltered && t('playback.notes.filtered'),
    isCachedWindow(window) && isOffline && t('globe.status.offline'),
    coverageStatus === 'loading' && t('playback.notes.backfilling'),
    completeFromMagnitude !== null &&
      t('playback.notes.completeFrom', { magnitude: formatMagnitude(completeFromMagnitude) }),
  );
  return (
    <>
      {coverage && coverageStatus === 'incomplete' && (
        <View style={styles.notice}>
          <CoverageNotice coverage={coverage} />
        </View>
      )}
      {text !== '' && (
        <Caption align="center" style={styles.notes}>
          {text}
        </Caption>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  notes: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
