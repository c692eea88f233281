import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { MagnitudeBadge } from '@/components/events/MagnitudeBadge';
import type { IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import type { Region } from '@/domain/mapFeatures';
import { useFilterSummary } from '@/hooks/useFilterSummary';
import type { RegionResult } from '@/hooks/useSearch';
import { useShowRegion } from '@/hooks/useShowRegion';
import { formatRegionContext } from '@/i18n/filterFormat';
import { formatMagnitude, joinDetails } from '@/i18n/textFormat';

const REGION_ICONS: Record<Region['kind'], IconName> = {
  country: 'flag',
  province: 'map',
  zone: 'activity',
};

interface RegionResultsProps {
  title: string;
  results: readonly RegionResult[];
}

function RegionResultRow({ result }: { result: RegionResult }): ReactElement {
  const { t } = useTranslation();
  const showRegion = useShowRegion();
  const { region, cityName = null, eventCount, maxMagnitude } = result;
  const subtitle = joinDetails(
    formatRegionContext(region, cityName),
    eventCount > 0 ? t('common.eventCount', { count: eventCount }) : t('search.noEvents'),
  );
  const strongestLabel =
    maxMagnitude !== null && t('search.strongest', { magnitude: formatMagnitude(maxMagnitude) });

  function handlePress(): void {
    Keyboard.dismiss();
    showRegion(region);
  }

  return (
    <Row
      title={region.name}
      subtitle={subtitle}
      aria-label={joinDetails(region.name, subtitle, strongestLabel)}
      leading={<IconDisc icon={REGION_ICONS[region.kind]} />}
      trailing={maxMagnitude === null ? null : <MagnitudeBadge magnitude={maxMagnitude} />}
      onPress={handlePress}
      testID="region-row"
    />
  );
}

/** Regions with their event count and strongest magnitude under the active filter. */
export function RegionResults({ title, results }: RegionResultsProps): ReactElement {
  return (
    <Section title={title} detail={useFilterSummary()}>
      <RowGroup>
        {results.map(result => (
          <RegionResultRow key={result.region.id} result={result} />
        ))}
      </RowGroup>
    </Section>
  );
}
