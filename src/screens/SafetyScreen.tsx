import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SafetyStep } from '@/components/safety/SafetyStep';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { SheetHeader } from '@/components/ui/SheetHeader';

const TOPICS = ['during', 'after', 'coast'] as const;
type Topic = (typeof TOPICS)[number];

/** The sheet has a fixed height, so that the topic control stays in place as the text changes. */
export function SafetyScreen(): ReactElement {
  const { t } = useTranslation();
  const [topic, setTopic] = useState<Topic>('during');
  const steps = t(`safety.${topic}.steps`, { returnObjects: true });
  const notes = t(`safety.${topic}.notes`, { returnObjects: true });

  return (
    <Sheet size="full" header={<SheetHeader title={t('safety.title')} />}>
      <SegmentedControl
        label={t('safety.topicLabel')}
        options={TOPICS.map(value => ({ value, label: t(`safety.${value}.label`) }))}
        value={topic}
        onChange={setTopic}
      />
      <RowGroup>
        {steps.map((step, index) => (
          <SafetyStep key={step.title} stepNumber={index + 1} {...step} />
        ))}
      </RowGroup>
      <Section footnote={t('safety.footnote')}>
        <RowGroup>
          {notes.map(note => (
            <SafetyStep key={note.title} {...note} />
          ))}
        </RowGroup>
      </Section>
    </Sheet>
  );
}
