import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { MagnitudeBadge } from '@/components/events/MagnitudeBadge';
import { formatRegionContext } from '@/components/regions/formatRegionContext';
import { RegionIcon } from '@/components/regions/RegionIcon';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import type { Region } from '@/domain/geography/region';
import type { RegionResult } from '@/domain/search/searchCatalog';
import { useShowRegion } from '@/hooks/filters/useFilterChange';
import { useFilterSummary } from '@/hooks/filters/useFilterSummary';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/textFormat';
import { spacing } from '@/theme/tokens';

import { Caption } from '../ui/AppText';

interface RegionResultsProps {
  title: string;
  results: readonly RegionResult[];
}

function MaxMagnitude({ magnitude }: { magnitude: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.maxMagnitude}>
      <Caption isCompact>{t('search.upTo')}</Caption>
      <MagnitudeBadge magnitude={magnitude} />
    </View>
  );
}

export function RegionResultRow({
  result,
  onPress,
}: {
  result: RegionResult;
  onPress: (region: Region) => void;
}): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { region, eventCount, maxMagnitude } = result;
  const name = formatters.formatRegionName(region);
  const subtitle = joinDetails(
    eventCount > 0 ? t('common.eventCount', { count: eventCount }) : t('search.noEvents'),
    formatRegionContext(result, formatters),
  );
  const strongestLabel =
    maxMagnitude !== null &&
    t('search.strongest', { magnitude: formatters.formatMagnitude(maxMagnitude) });

  function handlePress(): void {
    Keyboard.dismiss();
    onPress(region);
  }

  return (
    <Row
      title={name}
      subtitle={subtitle}
      aria-label={joinDetails(name, subtitle, strongestLabel)}
      leading={<RegionIcon region={region} />}
      trailing={maxMagnitude === null ? undefined : <MaxMagnitude magnitude={maxMagnitude} />}
      onPress={handlePress}
      testID="region-row"
    />
  );
}

/** Regions with their event count and strongest magnitude under the active filter. */
export function RegionResults({ title, results }: RegionResultsProps): ReactElement {
  const filterSummary = useFilterSummary();
  const showRegion = useShowRegion();
  return (
    <Section title={title} detail={filterSummary}>
      <RowGroup>
        {results.map(result => (
          <RegionResultRow key={result.region.id} result={result} onPress={showRegion} />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  maxMagnitude: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginRight: -spacing.xs,
  },
});
