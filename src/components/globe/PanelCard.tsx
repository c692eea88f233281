import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/theme/tokens';

import { Caption } from '../ui/AppText';
import { Card } from '../ui/Card';

interface PanelCardProps {
  leading?: ReactNode;
  title: string;
  detail: string;
  trailing?: ReactNode;
}

/** The card inside a panel over the globe. */
export function PanelCard({ leading, title, detail, trailing }: PanelCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      {leading}
      <View style={[styles.texts, !leading && styles.indented]}>
        <AppText variant="row">{title}</AppText>
        <Caption>{detail}</Caption>
      </View>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    padding: spacing.sm,
  },
  // A wide `trailing` wraps to its own line.
  texts: { flexBasis: '50%', flexGrow: 1 },
  indented: { paddingLeft: spacing.sm },
});
