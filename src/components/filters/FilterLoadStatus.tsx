import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useActiveFilter } from '@/hooks/filters/useActiveFilter';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppContext';
import { spacing } from '@/theme/tokens';

function LoadProgress({ label, progress }: { label: string; progress: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.labels} aria-hidden>
        <AppText variant="label" isCompact style={styles.label}>
          {label}
        </AppText>
        <AppText variant="label" color="secondaryText" isCompact>
          {t('filters.dates.percentage', { percentage: Math.round(progress * 100) })}
        </AppText>
      </View>
      <ProgressBar label={label} progress={progress} />
    </Card>
  );
}

function LoadFailure({ title, message }: { title: string; message: string }): ReactElement {
  const { t } = useTranslation();
  const retryLoad = useAppStore('customRange', state => state.retryLoad);
  useAnnouncement(title);
  return (
    <Card style={styles.failure}>
      <View accessible role="alert" style={styles.label}>
        <AppText variant="row" isCompact>
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText" isCompact>
          {message}
        </AppText>
      </View>
      <Button label={t('common.retry')} onPress={retryLoad} />
    </Card>
  );
}

/** Shown while the filter's period is incomplete: its progress, or its failure with Retry. */
export function FilterLoadStatus(): ReactElement | null {
  const { t } = useTranslation();
  const { period } = useActiveFilter();
  const { status, progress, failedSource } = useAppStore('customRange', state => state);
  const backfillProgress = useAppStore('catalog', state => state.backfillProgress);

  if (status === 'failed') {
    return (
      <LoadFailure title={t('filters.dates.failed')} message={t('filters.dates.failedMessage')} />
    );
  }
  if (failedSource) {
    return (
      <LoadFailure
        title={t('filters.dates.sourceFailed', { agency: t(`common.agency.${failedSource}`) })}
        message={t('filters.dates.sourceFailedMessage')}
      />
    );
  }
  if (status === 'loading') {
    return <LoadProgress label={t('filters.dates.loading')} progress={progress} />;
  }
  const needsBackfill = status === 'idle' && period !== '1h' && period !== '24h';
  return needsBackfill && backfillProgress !== null ? (
    <LoadProgress label={t('filters.dates.loadingOlder')} progress={backfillProgress} />
  ) : null;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  failure: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  labels: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
});
