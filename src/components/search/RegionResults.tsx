import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { MagnitudeBadge } from '@/components/events/MagnitudeBadge';
import { formatRegionContext } from '@/components/regions/formatRegionContext';
import { RegionIcon } from '@/components/regions/RegionIcon';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import type { FilterCriteria } from '@/domain/filters/filter';
import type { RegionResult } from '@/domain/search/searchCatalog';
import { useShowOnGlobe } from '@/hooks/filters/useFilterChange';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/textFormat';
import { spacing } from '@/theme/tokens';

import { Caption } from '../ui/AppText';

interface RegionResultsProps {
  title: string;
  /** Names `criteria`. */
  detail: string;
  results: readonly RegionResult[];
  /** By which `results` were counted, if not the active filter's. A press applies them. */
  criteria?: FilterCriteria;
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

interface RegionResultRowProps extends Pick<RegionResultsProps, 'criteria'> {
  result: RegionResult;
}

function RegionResultRow({ result, criteria }: RegionResultRowProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const showOnGlobe = useShowOnGlobe();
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
    showOnGlobe({ ...criteria, regionId: region.id });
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

/** Regions with their event count and strongest magnitude. */
export function RegionResults({
  title,
  detail,
  results,
  criteria,
}: RegionResultsProps): ReactElement {
  return (
    <Section title={title} detail={detail}>
      <RowGroup>
        {results.map(result => (
          <RegionResultRow key={result.region.id} result={result} criteria={criteria} />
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
