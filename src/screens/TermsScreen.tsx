import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { TopicRow } from '@/components/ui/TopicRow';

export function TermsScreen(): ReactElement {
  const { t } = useTranslation();
  const topics = t('terms.topics', { returnObjects: true });

  return (
    <ScrollScreen title={t('terms.title')} subtitle={t('terms.subtitle')}>
      <RowGroup>
        <TopicRow icon="alert-triangle" {...topics.warning} />
        <TopicRow icon="activity" {...topics.accuracy} />
        <TopicRow icon="repeat" {...topics.renewal} />
        <TopicRow icon="calendar" {...topics.cancellation} />
        <TopicRow icon="file-text" {...topics.rights} />
      </RowGroup>
    </ScrollScreen>
  );
}
