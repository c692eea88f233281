import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row, type RowProps } from '@/components/ui/Row';
import type { Coordinates } from '@/domain/geodesy';
import type { Town } from '@/domain/geography/TownTable';
import { getTypedLength } from '@/domain/search/searchText';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/textFormat';

type PlaceRowProps = Pick<RowProps, 'leading' | 'value' | 'trailing' | 'onPress'>;

interface TownRowProps extends PlaceRowProps {
  town: Town;
  /** The part of the name after it is dimmed. */
  query: string;
}

export function TownRow({ town, query, ...rowProps }: TownRowProps): ReactElement {
  const { formatTownArea } = useFormatters();
  const typedLength = getTypedLength(town.name, query);
  return (
    <Row
      title={town.name}
      titleContent={
        <>
          {town.name.slice(0, typedLength)}
          <AppText variant="row" color="secondaryText" style={styles.completion}>
            {town.name.slice(typedLength)}
          </AppText>
        </>
      }
      subtitle={formatTownArea(town)}
      testID="town-row"
      {...rowProps}
    />
  );
}

/** The subtitle says where the position is, which exposes a wrong sign or a swapped pair. */
export function CoordinatesRow({
  coordinates,
  ...rowProps
}: PlaceRowProps & { coordinates: Coordinates }): ReactElement {
  const { formatCoordinates, formatPlace, formatSpokenPlace } = useFormatters();
  const title = formatCoordinates(coordinates);
  const unnamedReport = { ...coordinates, source: 'US', place: null } as const;
  return (
    <Row
      aria-label={joinDetails(title, formatSpokenPlace(unnamedReport), rowProps.value)}
      title={title}
      subtitle={formatPlace(unnamedReport)}
      testID="town-row"
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  completion: { fontWeight: '400' },
});
