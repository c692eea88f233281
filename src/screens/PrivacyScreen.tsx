import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { TopicRow } from '@/components/ui/TopicRow';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const topics = t('privacy.topics', { returnObjects: true });

  return (
    <ScrollScreen title={t('privacy.title')} subtitle={t('privacy.subtitle')}>
      <RowGroup>
        <TopicRow icon="eye-off" {...topics.tracking} />
        <TopicRow icon="navigation" {...topics.location} />
        <TopicRow icon="smartphone" {...topics.records} />
        <TopicRow icon="globe" {...topics.agencies} />
        <TopicRow icon="activity" {...topics.details} />
        <TopicRow icon="credit-card" {...topics.purchases} />
      </RowGroup>
    </ScrollScreen>
  );
}
