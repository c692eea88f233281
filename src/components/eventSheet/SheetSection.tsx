import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import type { SectionHeaderProps } from '@/components/ui/SectionHeader';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import type { QuakeEvent } from '@/domain/quakeEvent';
import type { EventDetails } from '@/hooks/event/useEventDetails';
import { radii, spacing } from '@/theme/tokens';

/** The width of an `IntensityBadge`, with which every row's text aligns. */
export const LEADING_WIDTH = 40;

export interface EventSectionProps {
  event: QuakeEvent;
  details: EventDetails;
}

/** A group of rows in the Event sheet. */
export function SheetSection({
  children,
  ...header
}: PropsWithChildren<Partial<SectionHeaderProps>>): ReactElement {
  return (
    <View style={header.title !== undefined && styles.titledSection}>
      <Section {...header}>
        <RowGroup>{children}</RowGroup>
      </Section>
    </View>
  );
}

/** Free content as one row of a `SheetSection`. */
export function SectionCard({ style, ...viewProps }: ViewProps): ReactElement {
  return <Card style={[styles.card, style]} {...viewProps} />;
}

export function LeadingIcon({ name }: { name: IconName }): ReactElement {
  return (
    <View style={styles.leading}>
      <Icon name={name} />
    </View>
  );
}

export function RowSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <SectionCard
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.skeleton}
    >
      <SkeletonBlock width={LEADING_WIDTH} height={spacing.xxl} borderRadius={radii.badge} />
      <View style={styles.skeletonLines}>
        <SkeletonBlock width="65%" height={spacing.md} />
        <SkeletonBlock width="40%" height={spacing.sm} />
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  titledSection: { marginTop: spacing.sm },
  card: { borderRadius: radii.inner },
  leading: { width: LEADING_WIDTH, alignItems: 'center' },
  skeleton: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  skeletonLines: { flex: 1, gap: spacing.sm },
});
