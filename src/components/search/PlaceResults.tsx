import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { REGION_ICON_SIZE } from '@/components/regions/RegionIcon';
import { IconDisc } from '@/components/ui/IconDisc';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { createLocationAt, createSavedLocation, type SavedLocation } from '@/domain/savedLocation';
import type { SearchResults } from '@/domain/search/searchCatalog';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenPanel } from '@/hooks/useOpenEvent';
import { useProAccess } from '@/hooks/useProAccess';

import { CoordinatesRow, TownRow } from './PlaceRows';
import { CoordinatesOutOfRange } from './SearchNotices';

interface PlaceResultsProps extends Pick<SearchResults, 'coordinates' | 'towns'> {
  query: string;
}

export function PlaceResults({
  coordinates,
  towns,
  query,
}: PlaceResultsProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatCoordinates } = useFormatters();
  const { runWithPro } = useProAccess();
  const openPanel = useOpenPanel();

  function openPlace(place: SavedLocation): void {
    Keyboard.dismiss();
    runWithPro('townPage', () => openPanel('Place', { place }));
  }

  if (coordinates === 'outOfRange') {
    return <CoordinatesOutOfRange />;
  }
  if (!coordinates && towns.length === 0) {
    return null;
  }
  return (
    <Section title={t('search.towns')}>
      <RowGroup>
        {coordinates && (
          <CoordinatesRow
            coordinates={coordinates}
            leading={<IconDisc icon="crosshair" size={REGION_ICON_SIZE} />}
            onPress={() => openPlace(createLocationAt(coordinates, formatCoordinates(coordinates)))}
          />
        )}
        {towns.map(town => (
          <TownRow
            key={town.id}
            town={town}
            query={query}
            leading={<IconDisc icon="map-pin" size={REGION_ICON_SIZE} />}
            onPress={() => openPlace(createSavedLocation(town))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
