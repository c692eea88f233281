import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg from 'react-native-svg';

import { LineSymbol } from '@/components/legend/LineSymbol';
import { Row } from '@/components/ui/Row';
import { findNearestBoundary } from '@/data/plateBoundaries';
import type { Coordinates } from '@/domain/geodesy';
import { getBoundaryKind, TRACE_ERROR_KM } from '@/domain/tectonics/boundaryPoint';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenPanel } from '@/hooks/useOpenEvent';
import { formatBoundaryName, getOctant } from '@/i18n/tectonicFormat';
import { joinDetails } from '@/i18n/textFormat';
import { useTheme } from '@/theme/ThemeContext';

const DISTANCE_STEP_KM = 10;

/** A row of a `RowGroup`: the plate boundary nearest to `target`. It opens that boundary's card. */
export function BoundaryRow({
  target: { latitude, longitude },
}: {
  target: Coordinates;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDistance } = useFormatters();
  const openPanel = useOpenPanel();
  const boundary = useMemo(
    () => findNearestBoundary({ latitude, longitude }),
    [latitude, longitude],
  );
  const { id, type, plates, distanceKm, bearingDegrees } = boundary;
  const offset =
    distanceKm <= TRACE_ERROR_KM
      ? t('layers.nearest.within', { distance: formatDistance(TRACE_ERROR_KM) })
      : t(`layers.nearest.offsets.${getOctant(bearingDegrees)}`, {
          distance: formatDistance(Math.round(distanceKm / DISTANCE_STEP_KM) * DISTANCE_STEP_KM),
        });
  return (
    <Row
      leading={
        <Svg width={40} height={32} viewBox="-20 -16 40 32">
          <LineSymbol kind={getBoundaryKind(boundary)} color={colors.text} isSlanted />
        </Svg>
      }
      title={formatBoundaryName(id)}
      subtitle={joinDetails(
        offset,
        plates && t(`layers.nearest.rates.${type}`, { speed: plates.speedMmPerYear }),
      )}
      onPress={() => openPanel('Boundary', { boundary })}
      testID="boundary-row"
    />
  );
}
