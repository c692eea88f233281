import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SheetHeader } from '@/components/ui/SheetHeader';
import type { FetchState } from '@/domain/catalog/catalogStatus';
import { SOURCES } from '@/domain/quakeEvent';
import { TIER_LIMITS } from '@/domain/tiers';
import { MINUTE_MS } from '@/domain/time';
import { useAppStore } from '@/hooks/useAppContext';
import { useNowUtc } from '@/hooks/useNowUtc';
import { joinDetails } from '@/i18n/textFormat';
import { formatAge } from '@/i18n/timeFormat';

function AgencyStatusRow({ fetchState }: { fetchState: FetchState }): ReactElement {
  const { t } = useTranslation();
  const nowUtc = useNowUtc();
  const { source, lastSuccessAt, lastError } = fetchState;
  const hasFailed = lastError !== null;
  const lastUpdate =
    lastSuccessAt === null
      ? t('globe.dataStatus.neverUpdated')
      : t('globe.status.cacheAge', { age: formatAge(nowUtc - lastSuccessAt) });
  return (
    <Row
      leading={<IconDisc icon={hasFailed ? 'cloud-off' : 'radio'} />}
      title={t(`globe.dataStatus.agencyNames.${source}`)}
      subtitle={joinDetails(hasFailed && t('globe.dataStatus.failed'), lastUpdate)}
    />
  );
}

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
