import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { TopicRow } from '@/components/ui/TopicRow';

const TOPICS = [
  { key: 'tracking', icon: 'eye-off' },
  { key: 'location', icon: 'navigation' },
  { key: 'records', icon: 'smartphone' },
  { key: 'agencies', icon: 'globe' },
  { key: 'purchases', icon: 'credit-card' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <ScrollScreen title={t('privacy.title')} subtitle={t('privacy.subtitle')}>
      <RowGroup>
        {TOPICS.map(({ key, icon }) => (
          <TopicRow
            key={key}
            icon={icon}
            title={t(`privacy.${key}.title`)}
            body={t(`privacy.${key}.body`)}
          />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}
