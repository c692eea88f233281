import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CoverageNotice } from '@/components/events/CoverageNotice';
import { PanelCard } from '@/components/globe/PanelCard';
import { Chip } from '@/components/ui/Chip';
import { IconDisc } from '@/components/ui/IconDisc';
import { DEFAULT_CRITERIA } from '@/domain/filters/filter';
import { useActiveFilter } from '@/hooks/filters/useActiveFilter';
import { useAppStore } from '@/hooks/useAppContext';
import type { CoverageState } from '@/hooks/useCoverage';
import { spacing } from '@/theme/tokens';

interface EmptyTimelineProps {
  /** Null for a window that holds its own events. */
  coverage: CoverageState | null;
  isFiltered: boolean;
}

/** Takes the scrubber's position while the window loads, has failed, or has no match. */
export function EmptyTimeline({ coverage, isFiltered }: EmptyTimelineProps): ReactElement {
  const { t } = useTranslation();
  const { period, fromUtc, toUtc } = useActiveFilter();
  const updateFilter = useAppStore('filter', state => state.updateFilter);

  /** Keeps the period, which supplies the events of the Dates window. */
  function handleResetPress(): void {
    updateFilter({ ...DEFAULT_CRITERIA, period, fromUtc, toUtc });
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
