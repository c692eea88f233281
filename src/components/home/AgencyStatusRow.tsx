import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';
import type { FetchState } from '@/domain/catalog/catalogStatus';
import { useNowMs } from '@/hooks/useNowMs';
import { joinDetails } from '@/i18n/textFormat';
import { formatAge } from '@/i18n/timeFormat';

export function AgencyStatusRow({ fetchState }: { fetchState: FetchState }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const { source, lastSuccessAt, lastError } = fetchState;
  const hasFailed = lastError !== null;
  const lastUpdate =
    lastSuccessAt === null
      ? t('globe.dataStatus.neverUpdated')
      : t('globe.status.cacheAge', { age: formatAge(nowMs - lastSuccessAt) });
  return (
    <Row
      leading={<IconDisc icon={hasFailed ? 'cloud-off' : 'radio'} />}
      title={t(`globe.dataStatus.agencyNames.${source}`)}
      subtitle={joinDetails(hasFailed && t('globe.dataStatus.failed'), lastUpdate)}
    />
  );
}
