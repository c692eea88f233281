import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StatusRow } from '@/components/globe/StatusRow';
import { Chip } from '@/components/ui/Chip';
import { GlassPanel } from '@/components/ui/GlassPanel';
import { IconButton } from '@/components/ui/IconButton';
import type { LongWindow } from '@/domain/playback/playbackWindow';
import { sizes, spacing } from '@/theme/tokens';

import type { PendingLoad } from './useWindowSelection';

interface LongLoadNoticeProps {
  load: PendingLoad;
  onRetry: (window: LongWindow) => void;
  onCancel: () => void;
}

export function LongLoadNotice({
  load: { window, status, progress },
  onRetry,
  onCancel,
}: LongLoadNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <GlassPanel style={styles.notice}>
      <StatusRow
        message={t(`playback.${status}.${window}`)}
        progress={status === 'loading' ? progress : undefined}
      >
        {status === 'failed' && <Chip label={t('common.retry')} onPress={() => onRetry(window)} />}
        <IconButton icon="x" variant="small" label={t('common.cancel')} onPress={onCancel} />
      </StatusRow>
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  notice: {
    width: '100%',
    maxWidth: sizes.maxPanelWidth,
    alignSelf: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg + spacing.xs,
  },
});
