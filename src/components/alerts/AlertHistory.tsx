import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import type { HistoryItem } from '@/domain/alerts/historyItems';

import { HistoryRow } from './HistoryRow';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 30;

export function AlertHistory({ history }: { history: readonly HistoryItem[] }): ReactElement {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  if (history.length === 0) {
    return (
      <Section title={t('alerts.history.title')}>
        <Card>
          <AppText color="secondaryText">{t('alerts.history.empty')}</AppText>
        </Card>
      </Section>
    );
  }
  return (
    <Section
      title={t('alerts.history.title')}
      detail={t('common.eventCount', { count: history.length })}
    >
      <RowGroup>
        {history.slice(0, rowCount).map(item => (
          <HistoryRow key={item.event.id} item={item} />
        ))}
      </RowGroup>
      {history.length > rowCount && (
        <Button
          label={t('common.expand')}
          variant="text"
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </Section>
  );
}
