import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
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
import { useWindowLoadState } from '@/hooks/playback/useWindowLoadState';
import { useCatalogStatus } from '@/hooks/useCatalogStatus';
import { joinDetails } from '@/i18n/textFormat';
import { spacing } from '@/theme/tokens';

interface PlaybackNotesProps {
  timeline: Timeline;
  window: PlaybackWindow;
  isFiltered: boolean;
}

/** Says why the timeline holds fewer events than occurred in its window. */
export function PlaybackNotes({
  timeline,
  window,
  isFiltered,
}: PlaybackNotesProps): ReactElement | null {
  const { t } = useTranslation();
  const loadState = useWindowLoadState(window);
  const isOffline = useCatalogStatus().kind === 'offline';
  const text = joinDetails(
    timeline.hiddenEventCount > 0 &&
      t('playback.notes.reduced', {
        limit: MAX_UNREDUCED_EVENT_COUNT,
        magnitude: REDUCED_MIN_MAGNITUDE,
      }),
    isLongWindow(window) &&
      t('playback.notes.longWindow', { magnitude: LONG_WINDOW_MIN_MAGNITUDES[window] }),
    isFiltered && t('playback.notes.filtered'),
    isCachedWindow(window) && isOffline && t('globe.status.offline'),
    loadState?.isLoading && t('playback.notes.backfilling'),
  );
  if (text === '') {
    return null;
  }
  return (
    <AppText variant="caption" color="secondaryText" align="center" style={styles.notes}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  notes: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
