import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IntensityBadge } from '@/components/intensity/IntensityBadge';
import { AppText } from '@/components/ui/AppText';
import { getDistanceKm, type Coordinates } from '@/domain/geodesy';
import type { TownShaking } from '@/domain/impact/mainTowns';
import { useFormatters } from '@/hooks/useFormatters';
import { formatPopulation, formatShaking } from '@/i18n/eventFormat';
import { joinDetails } from '@/i18n/textFormat';
import { spacing } from '@/theme/tokens';

import { Caption } from '../../ui/AppText';
import { SectionCard } from '../SheetSection';

const PEOPLE_COLUMN_WIDTH = 72;

function TownRow({
  town,
  shaking,
  epicenter,
}: TownShaking & { epicenter: Coordinates }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const distance = formatters.formatDistance(getDistanceKm(town, epicenter));
  const people = formatPopulation(town.population, formatters);
  const label = joinDetails(
    town.name,
    formatShaking(shaking),
    distance,
    t('impact.spokenPeople', { people }),
  );
  return (
    <View accessible aria-label={label} style={styles.row}>
      <IntensityBadge level={shaking.level} size="tile" />
      <View style={[styles.columns, styles.fill]}>
        <AppText style={styles.name}>{town.name}</AppText>
        <View style={styles.values}>
          <AppText color="secondaryText" isCompact>
            {distance}
          </AppText>
          <AppText variant="label" align="right" isCompact style={styles.people}>
            {people}
          </AppText>
        </View>
      </View>
    </View>
  );
}

interface TownsCardProps {
  towns: readonly TownShaking[];
  epicenter: Coordinates;
}

export function TownsCard({ towns, epicenter }: TownsCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SectionCard>
      <View style={styles.columns}>
        <AppText role="heading" variant="row" style={styles.name}>
          {t('impact.towns.title')}
        </AppText>
        <View aria-hidden style={styles.values}>
          <Caption isCompact>{t('impact.towns.distance')}</Caption>
          <Caption align="right" isCompact style={styles.people}>
            {t('impact.towns.people')}
          </Caption>
        </View>
      </View>
      {towns.map(row => (
        <TownRow key={row.town.id} {...row} epicenter={epicenter} />
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingLeft: spacing.xs },
  fill: { flex: 1 },
  // The values wrap below a long name.
  columns: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexShrink: 1 },
  values: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm, marginLeft: 'auto' },
  people: { minWidth: PEOPLE_COLUMN_WIDTH },
});
