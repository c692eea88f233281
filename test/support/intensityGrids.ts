import type { Coordinates } from '@/domain/geodesy';
import { FILE_PARSERS } from '@/services/eventDetails/productParsers';

import { formatGridFile } from '../../dev/agency/details/productFiles';

/** A parsed ShakeMap that reaches 3° from `center`, with a node every 0.1°. */
export function createGrid(center: Coordinates, getIntensity: (site: Coordinates) => number) {
  const bounds = {
    west: center.longitude - 3,
    east: center.longitude + 3,
    south: center.latitude - 3,
    north: center.latitude + 3,
    columnCount: 61,
    rowCount: 61,
  };
  return FILE_PARSERS.grid(JSON.parse(formatGridFile(bounds, getIntensity)));
}
