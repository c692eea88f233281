import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { Section } from '@/components/ui/Section';
import { useIsNarrowSheet } from '@/hooks/event/useIsNarrowSheet';
import { useShareText } from '@/hooks/useShareText';
import { fontScaleLimits, radii, spacing } from '@/theme/tokens';

import { Pictogram } from './Pictogram';

export const SAFETY_TOPICS = ['during', 'after', 'coast'] as const;
export type SafetyTopic = (typeof SAFETY_TOPICS)[number];

const STEP_IDS = {
  during: ['drop', 'cover', 'holdOn'],
  after: ['checkInjuries', 'leaveBuilding', 'expectAftershocks'],
  coast: ['protectFirst', 'highGround', 'waves'],
} as const;

/** The notes without an action. */
const NOTE_IDS = {
  during: ['bed', 'wheelchair', 'outdoors', 'driving'],
  after: ['gas', 'trapped'],
  coast: ['seaChange', 'noHighGround', 'boat'],
} as const;

const PICTOGRAM_WIDTHS = { regular: 120, narrow: 88 };

function SafetyStep({ stepId }: { stepId: (typeof STEP_IDS)[SafetyTopic][number] }): ReactElement {
  const { t } = useTranslation();
  const pictogramWidth = PICTOGRAM_WIDTHS[useIsNarrowSheet() ? 'narrow' : 'regular'];
  const hasLargeText = useWindowDimensions().fontScale > fontScaleLimits.compact;
  return (
    <Card accessible style={[styles.row, styles.step, hasLargeText && styles.stackedStep]}>
      <Pictogram name={stepId === 'protectFirst' ? 'holdOn' : stepId} width={pictogramWidth} />
      <View style={!hasLargeText && styles.texts}>
        <AppText variant="section">{t(`safety.steps.${stepId}.title`)}</AppText>
        <AppText color="secondaryText">{t(`safety.steps.${stepId}.detail`)}</AppText>
      </View>
    </Card>
  );
}

/** `children` follow the text, or wrap below it when they are wide. */
function SafetyNote({
  title,
  detail,
  children,
}: PropsWithChildren<{ title: string; detail: string }>): ReactElement {
  return (
    <Card style={[styles.row, styles.note]}>
      <View accessible style={styles.noteTexts}>
        <AppText variant="row">{title}</AppText>
        <AppText color="secondaryText">{detail}</AppText>
      </View>
      {children}
    </Card>
  );
}

interface SafetyAdviceProps {
  topic: SafetyTopic;
  onCoastPress: () => void;
}

export function SafetyAdvice({ topic, onCoastPress }: SafetyAdviceProps): ReactElement {
  const { t } = useTranslation();
  const shareText = useShareText();
  const notes = t('safety.notes', { returnObjects: true });
  return (
    <>
      <RowGroup>
        {STEP_IDS[topic].map(stepId => (
          <SafetyStep key={stepId} stepId={stepId} />
        ))}
      </RowGroup>
      <Section footnote={t('safety.footnote')}>
        <RowGroup>
          {topic === 'after' && (
            <ScalePressable
              aria-label={`${notes.nearSea.title}, ${notes.nearSea.detail}`}
              onPress={onCoastPress}
            >
              <SafetyNote {...notes.nearSea}>
                <Icon name="chevron-right" size={18} color="secondaryText" />
              </SafetyNote>
            </ScalePressable>
          )}
          {NOTE_IDS[topic].map(noteId => (
            <SafetyNote key={noteId} {...notes[noteId]} />
          ))}
          {topic === 'after' && (
            <SafetyNote {...notes.family}>
              <Button
                label={t('safety.safe')}
                icon="message-circle"
                variant="filled"
                onPress={() => shareText(t('safety.safeMessage'))}
              />
            </SafetyNote>
          )}
        </RowGroup>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radii.inner,
  },
  step: { gap: spacing.md, paddingLeft: spacing.md },
  stackedStep: { flexDirection: 'column', alignItems: 'stretch' },
  texts: { flex: 1, gap: spacing.xxs },
  note: { flexWrap: 'wrap' },
  noteTexts: { flexBasis: '45%', flexGrow: 1, gap: spacing.xxs },
});
