import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Caption } from './AppText';
import { SectionHeader, type SectionHeaderProps } from './SectionHeader';

interface SectionProps extends Partial<SectionHeaderProps> {
  footnote?: string;
}

export function Section({
  title,
  detail,
  footnote,
  children,
}: PropsWithChildren<SectionProps>): ReactElement {
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionHeader title={title} detail={detail} />}
      {children}
      {footnote !== undefined && <Caption style={styles.footnote}>{footnote}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  footnote: { paddingHorizontal: spacing.lg },
});
