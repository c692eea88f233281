import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PanelCard } from '@/components/globe/PanelCard';
import { StatusRow } from '@/components/globe/StatusRow';
import { Chip } from '@/components/ui/Chip';
import { IconDisc } from '@/components/ui/IconDisc';
import type { PlaybackWindow } from '@/domain/playback/playbackWindow';
import { useWindowLoadState } from '@/hooks/playback/useWindowLoadState';
import { useAppStore } from '@/hooks/useAppContext';
import { spacing } from '@/theme/tokens';

interface EmptyTimelineProps {
  window: PlaybackWindow;
  isFiltered: boolean;
}

/** Takes the scrubber's position while the catalog loads, has failed, or has no match. */
export function EmptyTimeline({ window, isFiltered }: EmptyTimelineProps): ReactElement {
  const { t } = useTranslation();
  const loadState = useWindowLoadState(window);
  const resetFilter = useAppStore('filter', state => state.resetFilter);

  if (loadState?.isLoading) {
    return (
      <View style={[styles.container, styles.loading]}>
        <StatusRow message={t('playback.loading.catalog')} progress={loadState.progress} />
      </View>
    );
  }
  return (
    <View style={styles.container}>
      {loadState?.hasFailed ? (
        <PanelCard
          leading={<IconDisc icon="cloud-off" />}
          title={t('list.error.title')}
          detail={t('list.error.message')}
          trailing={<Chip label={t('common.retry')} onPress={loadState.retryLoad} />}
        />
      ) : (
        <PanelCard
          leading={<IconDisc icon="activity" />}
          title={t('playback.empty.title')}
          detail={t(isFiltered ? 'playback.empty.filteredMessage' : 'playback.empty.message')}
          trailing={isFiltered && <Chip label={t('common.reset')} onPress={resetFilter} />}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.md },
  loading: { paddingHorizontal: spacing.xl },
});
