import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowSkeleton } from '@/components/eventSheet/SheetSection';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ArchiveLoad } from '@/hooks/useArchive';
import { radii, spacing } from '@/theme/tokens';

import { Caption } from '../ui/AppText';
import { LabeledProgress } from '../ui/ProgressBar';

/** With less space than this beside the button, the button moves below the text. */
const MIN_TEXT_WIDTH = 170;

interface StoppedLoadProps {
  status: 'failed' | 'paused';
  percentage: number;
}

function StoppedLoad({ status, percentage }: StoppedLoadProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`archive.${status}.title`);
  useAnnouncement(title);
  return (
    <View accessible role="alert" style={[styles.content, styles.row]}>
      <IconDisc icon={status === 'failed' ? 'wifi-off' : 'pause'} />
      <View style={styles.texts}>
        <AppText variant="row" isCompact>
          {title}
        </AppText>
        <Caption isCompact>{t(`archive.${status}.message`, { percentage })}</Caption>
      </View>
    </View>
  );
}

/** One row of a `RowGroup`: progress with Cancel, or why the load stopped. Nothing once complete. */
export function ArchiveNotice({ load }: { load: ArchiveLoad }): ReactElement | null {
  const { t } = useTranslation();
  const { status, progress, cancelLoad, resumeLoad } = load;
  if (status === 'complete') {
    return null;
  }
  if (status === 'loading' && progress === 1) {
    return <RowSkeleton />;
  }
  const percentage = Math.floor(progress * 100);
  return status === 'loading' ? (
    <Card style={styles.card}>
      <LabeledProgress
        label={t('archive.loading')}
        percentage={percentage}
        style={[styles.content, styles.progress]}
      />
      <Button label={t('common.cancel')} onPress={cancelLoad} />
    </Card>
  ) : (
    <Card style={styles.card}>
      <StoppedLoad status={status} percentage={percentage} />
      <Button label={t(`archive.${status}.action`)} onPress={resumeLoad} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.inner,
  },
  content: { flexGrow: 1, flexBasis: MIN_TEXT_WIDTH },
  progress: { paddingLeft: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
