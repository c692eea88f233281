import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { Coverage } from '@/domain/catalog/coverage';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { CoverageState } from '@/hooks/useCoverage';
import { useFormatters } from '@/hooks/useFormatters';
import { formatTimeRange } from '@/i18n/filterFormat';
import { spacing } from '@/theme/tokens';

import { Caption } from '../ui/AppText';
import { LabeledProgress } from '../ui/ProgressBar';

function useMissingTexts({ missingSources, gaps }: Coverage): { title: string; message: string } {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const dates =
    gaps.length > 0 &&
    formatTimeRange({ fromUtc: gaps[gaps.length - 1].fromUtc, toUtc: gaps[0].toUtc }, formatters);
  if (missingSources.length === 1) {
    return {
      title: t('coverage.sourceFailed.title', { agency: t(`common.agency.${missingSources[0]}`) }),
      message: dates
        ? t('coverage.sourceFailed.partialMessage', { dates })
        : t('coverage.sourceFailed.message'),
    };
  }
  return dates
    ? { title: t('coverage.partial.title'), message: t('coverage.partial.message', { dates }) }
    : { title: t('coverage.failed.title'), message: t('coverage.failed.message') };
}

function MissingReports({ coverage }: { coverage: CoverageState }): ReactElement {
  const { t } = useTranslation();
  const { title, message } = useMissingTexts(coverage);
  useAnnouncement(title);
  return (
    <Card style={styles.failure}>
      <View accessible role="alert" style={styles.label}>
        <AppText variant="row" isCompact>
          {title}
        </AppText>
        <Caption isCompact>{message}</Caption>
      </View>
      <Button label={t('common.retry')} onPress={coverage.retryLoad} />
    </Card>
  );
}

/** Says what a view lacks: progress, the missing part with Retry, or the magnitudes dropped. */
export function CoverageNotice({ coverage }: { coverage: CoverageState }): ReactElement | null {
  const { t } = useTranslation();
  const { formatMagnitude } = useFormatters();
  if (coverage.status === 'loading') {
    const percentage = Math.round(coverage.loadedFraction * 100);
    return (
      <Card>
        <LabeledProgress label={t('coverage.loading')} percentage={percentage} />
      </Card>
    );
  }
  if (coverage.status === 'incomplete') {
    return <MissingReports coverage={coverage} />;
  }
  if (coverage.completeFromMagnitude === null) {
    return null;
  }
  return (
    <Caption style={styles.note}>
      {t('coverage.reduced', { magnitude: formatMagnitude(coverage.completeFromMagnitude) })}
    </Caption>
  );
}

const styles = StyleSheet.create({
  failure: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  label: { flex: 1 },
  note: { paddingHorizontal: spacing.sm },
});
