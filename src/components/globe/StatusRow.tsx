import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { sizes, spacing } from '@/theme/tokens';

interface StatusRowProps {
  message: string;
  /** In [0, 1]. Shows a progress bar. */
  progress?: number;
}

/** A message in a panel over the globe, which screen readers announce. `children` are its actions. */
export function StatusRow({
  message,
  progress,
  children,
}: PropsWithChildren<StatusRowProps>): ReactElement {
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <AppText>{message}</AppText>
        {progress !== undefined && <ProgressBar label={message} progress={progress} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  content: { flex: 1, gap: spacing.sm },
});
