import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AgencyStatusRow } from '@/components/home/AgencyStatusRow';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { SOURCES } from '@/domain/quakeEvent';
import { TIER_LIMITS } from '@/domain/tiers';
import { MINUTE_MS } from '@/domain/time';
import { useAppStore } from '@/hooks/useAppContext';

export function DataStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const intervalMs = useAppStore('entitlement', state => TIER_LIMITS[state.tier].refreshIntervalMs);
  const fetchStates = useAppStore('catalog', state => state.fetchStates);
  const isRefreshing = useAppStore('catalog', state => state.isRefreshing);
  const refreshCatalog = useAppStore('catalog', state => state.refreshCatalog);
  return (
    <Sheet
      header={<SheetHeader title={t('globe.dataStatus.title')} />}
      footer={
        <Button
          variant="filled"
          icon="refresh-cw"
          label={t('globe.dataStatus.refresh')}
          isLoading={isRefreshing}
          onPress={refreshCatalog}
        />
      }
    >
      <Section footnote={t('globe.dataStatus.interval', { count: intervalMs / MINUTE_MS })}>
        <RowGroup>
          {SOURCES.map(source => (
            <AgencyStatusRow key={source} fetchState={fetchStates[source]} />
          ))}
        </RowGroup>
      </Section>
    </Sheet>
  );
}
