import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { TopicRow } from '@/components/ui/TopicRow';

const TOPICS = [
  { key: 'warning', icon: 'alert-triangle' },
  { key: 'accuracy', icon: 'activity' },
  { key: 'renewal', icon: 'repeat' },
  { key: 'cancellation', icon: 'calendar' },
  { key: 'rights', icon: 'file-text' },
] as const;

export function TermsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <ScrollScreen title={t('terms.title')} subtitle={t('terms.subtitle')}>
      <RowGroup>
        {TOPICS.map(({ key, icon }) => (
          <TopicRow
            key={key}
            icon={icon}
            title={t(`terms.${key}.title`)}
            body={t(`terms.${key}.body`)}
          />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}
