import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CoverageNotice } from '@/components/events/CoverageNotice';
import { PanelCard } from '@/components/globe/PanelCard';
import { Chip } from '@/components/ui/Chip';
import { IconDisc } from '@/components/ui/IconDisc';
import { DEFAULT_CRITERIA } from '@/domain/filters/filter';
import type { PlaybackWindow } from '@/domain/playback/playbackWindow';
import { MAX_UNREDUCED_EVENT_COUNT, REDUCED_MIN_MAGNITUDE } from '@/domain/playback/timeline';
import { useActiveFilter } from '@/hooks/filters/useActiveFilter';
import { useAppStore } from '@/hooks/useAppContext';
import type { CoverageState } from '@/hooks/useCoverage';
import { spacing } from '@/theme/tokens';

const SHORTER_WINDOWS: Partial<Record<PlaybackWindow, PlaybackWindow>> = {
  month: 'week',
  week: 'day',
};

interface TooManyEventsProps {
  hiddenEventCount: number;
  window: PlaybackWindow;
  onWindowSelect: (window: PlaybackWindow) => void;
}

interface EmptyTimelineProps extends TooManyEventsProps {
  /** Null for a window that holds its own events. */
  coverage: CoverageState | null;
  isFiltered: boolean;
}

function TooManyEvents({
  hiddenEventCount,
  window,
  onWindowSelect,
}: TooManyEventsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shorterWindow = SHORTER_WINDOWS[window];
  const action = shorterWindow
    ? {
        label: t(`playback.windowNames.${shorterWindow}`),
        onPress: () => onWindowSelect(shorterWindow),
      }
    : { label: t('globe.controls.filters'), onPress: () => navigation.navigate('Filters') };
  return (
    <PanelCard
      title={t('playback.tooMany.title', { count: hiddenEventCount })}
      detail={t('playback.tooMany.message', {
        limit: MAX_UNREDUCED_EVENT_COUNT,
        magnitude: REDUCED_MIN_MAGNITUDE,
      })}
      trailing={<Chip {...action} />}
    />
  );
}

/** Takes the scrubber's position while the window loads, has failed, or has no match. */
export function EmptyTimeline({
  coverage,
  isFiltered,
  ...tooManyProps
}: EmptyTimelineProps): ReactElement {
  const { t } = useTranslation();
  const { period, fromUtc, toUtc } = useActiveFilter();
  const updateFilter = useAppStore('filter', state => state.updateFilter);

  /** Keeps the period, which supplies the events of the Dates window. */
  function handleResetPress(): void {
    updateFilter({ ...DEFAULT_CRITERIA, period, fromUtc, toUtc });
  }

  if (tooManyProps.hiddenEventCount > 0) {
    return (
      <View style={styles.container}>
        <TooManyEvents {...tooManyProps} />
      </View>
    );
  }
  return (
    <View style={styles.container}>
      {coverage && coverage.status !== 'complete' ? (
        <CoverageNotice coverage={coverage} />
      ) : (
        <PanelCard
          leading={<IconDisc icon="activity" />}
          title={t('playback.empty.title')}
          detail={t(isFiltered ? 'playback.empty.filteredMessage' : 'playback.empty.message')}
          trailing={isFiltered && <Chip label={t('common.reset')} onPress={handleResetPress} />}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.md },
});
