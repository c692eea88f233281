import type { ReactElement } from 'react';

import { Row, type RowProps } from '@/components/ui/Row';
import type { SavedLocation } from '@/domain/savedLocation';

interface LocationRowProps extends Pick<RowProps, 'value' | 'trailing' | 'onPress'> {
  location: SavedLocation;
}

export function LocationRow({ location, ...rowProps }: LocationRowProps): ReactElement {
  const { name, provinceName, countryName } = location;
  const hasDistinctProvince = provinceName !== null && provinceName !== name;
  return (
    <Row
      icon="map-pin"
      title={name}
      subtitle={hasDistinctProvince ? `${provinceName}, ${countryName}` : countryName}
      {...rowProps}
    />
  );
}
