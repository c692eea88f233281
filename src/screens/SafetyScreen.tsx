import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SAFETY_TOPICS, SafetyAdvice, type SafetyTopic } from '@/components/safety/SafetyAdvice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { SheetHeader } from '@/components/ui/SheetHeader';
import type { ScreenProps } from '@/navigation/routes';

/** The sheet has a fixed height, so that the topic control stays in place as the text changes. */
export function SafetyScreen({ navigation, route }: ScreenProps<'Safety'>): ReactElement {
  const { t } = useTranslation();
  const topic = route.params?.topic ?? 'during';

  function showTopic(nextTopic: SafetyTopic): void {
    navigation.setParams({ topic: nextTopic });
  }

  return (
    <Sheet size="full" header={<SheetHeader title={t('safety.title')} />}>
      <SegmentedControl
        label={t('safety.topicLabel')}
        options={SAFETY_TOPICS.map(value => ({ value, label: t(`safety.topic.${value}`) }))}
        value={topic}
        onChange={showTopic}
      />
      <SafetyAdvice topic={topic} onCoastPress={() => showTopic('coast')} />
    </Sheet>
  );
}
