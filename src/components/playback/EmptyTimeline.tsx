import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PanelCard } from '@/components/globe/PanelCard';
import { StatusRow } from '@/components/globe/StatusRow';
import { Chip } from '@/components/ui/Chip';
import { IconDisc } from '@/components/ui/IconDisc';
import { isCachedWindow, type PlaybackWindow } from '@/domain/playback/playbackWindow';
import { useAppStore } from '@/hooks/useAppContext';
import { useCatalogStatus } from '@/hooks/useCatalogStatus';
import { spacing } from '@/theme/tokens';

interface EmptyTimelineProps {
  window: PlaybackWindow;
  isFiltered: boolean;
}

/** Takes the scrubber's position while the catalog loads, has failed, or has no match. */
export function EmptyTimeline({ window, isFiltered }: EmptyTimelineProps): ReactElement {
  const { t } = useTranslation();
  const catalogStatus = useCatalogStatus().kind;
  const backfillProgress = useAppStore('catalog', state => state.backfillProgress);
  const refresh = useAppStore('catalog', state => state.refresh);
  const resetFilter = useAppStore('filter', state => state.resetFilter);

  if (isCachedWindow(window) && (catalogStatus === 'loading' || backfillProgress !== null)) {
    return (
      <View style={[styles.container, styles.loading]}>
        <StatusRow message={t('playback.loading.catalog')} progress={backfillProgress ?? 0} />
      </View>
    );
  }
  return (
    <View style={styles.container}>
      {isCachedWindow(window) && catalogStatus === 'error' ? (
        <PanelCard
          leading={<IconDisc icon="wifi-off" />}
          title={t('playback.error.title')}
          detail={t('playback.error.message')}
          trailing={<Chip label={t('common.retry')} onPress={refresh} />}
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
