import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BoundaryRow } from '@/components/boundary/BoundaryRow';
import { AppText } from '@/components/ui/AppText';
import { hasProduct, MECHANISM_PRODUCT_TYPES } from '@/domain/impact/eventDetails';
import { getFaultingStyle, type Mechanism } from '@/domain/impact/mechanism';
import { spacing } from '@/theme/tokens';

import { Caption } from '../../ui/AppText';
import { RowSkeleton, SectionCard, SheetSection, type EventSectionProps } from '../SheetSection';
import { Beachball } from './Beachball';
import { BlockDiagram } from './BlockDiagram';

function hasMechanismSection({ event, details: { index } }: EventSectionProps): boolean {
  const isListed = MECHANISM_PRODUCT_TYPES.some(type => hasProduct(event, type));
  return Boolean(index.data?.mechanism) || (isListed && index.isLoading);
}

function MechanismCard({ mechanism }: { mechanism: Mechanism }): ReactElement {
  const { t } = useTranslation();
  const faultingStyle = getFaultingStyle(mechanism);
  const description = t(`impact.mechanism.${faultingStyle}.description`);
  return (
    <SectionCard accessible aria-label={description}>
      <AppText variant="row">{description}</AppText>
      <View style={styles.figures}>
        <View style={styles.figure}>
          <Beachball mechanism={mechanism} />
          <Caption align="center" isCompact>
            {t('impact.mechanism.beachball')}
          </Caption>
        </View>
        <View style={[styles.figure, styles.wideFigure]}>
          <BlockDiagram faultingStyle={faultingStyle} />
          <Caption align="center" isCompact>
            {t('impact.mechanism.motion')}
          </Caption>
        </View>
      </View>
    </SectionCard>
  );
}

export function MechanismSection(props: EventSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const mechanism = props.details.index.data?.mechanism;
  if (!hasMechanismSection(props)) {
    return null;
  }
  return (
    <SheetSection
      title={t('impact.mechanism.title')}
      detail={mechanism ? t(`impact.mechanism.${getFaultingStyle(mechanism)}.name`) : undefined}
    >
      {mechanism ? <MechanismCard mechanism={mechanism} /> : <RowSkeleton />}
      <BoundaryRow target={props.event} />
    </SheetSection>
  );
}

/** The nearest plate boundary, when no `MechanismSection` shows it. */
export function BoundarySection(props: EventSectionProps): ReactElement | null {
  return hasMechanismSection(props) || props.event.kind !== 'earthquake' ? null : (
    <SheetSection>
      <BoundaryRow target={props.event} />
    </SheetSection>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', marginTop: spacing.xs },
  figure: { flex: 2, alignItems: 'center', gap: spacing.sm },
  wideFigure: { flex: 3 },
});
