import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/theme/tokens';

interface RowGroupProps {
  /** In a virtualised list each row is its own group: only the ends have round corners. */
  isStart?: boolean;
  isEnd?: boolean;
}

export function RowGroup({
  isStart = true,
  isEnd = true,
  children,
}: PropsWithChildren<RowGroupProps>): ReactElement {
  return (
    <View style={[styles.group, isStart && styles.start, isEnd ? styles.end : styles.continued]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xxs, overflow: 'hidden' },
  start: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  end: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  continued: { paddingBottom: spacing.xxs },
});
