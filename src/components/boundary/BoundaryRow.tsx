import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';

import { LineSymbol } from '@/components/legend/LineSymbol';
import { Row } from '@/components/ui/Row';
import { findNearestBoundary } from '@/data/plateBoundaries';
import type { Coordinates } from '@/domain/geodesy';
import {
  getBoundaryKind,
  TRACE_ERROR_KM,
  type BoundaryKind,
} from '@/domain/tectonics/boundaryPoint';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenPanel } from '@/hooks/useOpenEvent';
import { formatBoundaryName, getOctant } from '@/i18n/tectonicFormat';
import { joinDetails } from '@/i18n/textFormat';
import { useTheme } from '@/theme/ThemeContext';

import { RoundPath } from '../ui/RoundPath';

const DISTANCE_STEP_KM = 10;

const SIDE_BY_SIDE_BLOCKS = 'M-19 -9h18v18h-18zM1 -9h18v18h-18z';
const ICON_PATHS = {
  convergent: {
    blocks: SIDE_BY_SIDE_BLOCKS,
    arrows: 'M-15 0h10m-3 -3l3 3l-3 3M15 0h-10m3 -3l-3 3l3 3',
  },
  divergent: {
    blocks: SIDE_BY_SIDE_BLOCKS,
    arrows: 'M-5 0h-10m3 -3l-3 3l3 3M5 0h10m-3 -3l3 3l-3 3',
  },
  transform: {
    blocks: 'M-13 -15h32v14h-32zM-19 1h32v14h-32z',
    arrows: 'M-5 -8h16m-3 -3l3 3l-3 3M5 8h-16m3 -3l-3 3l3 3',
  },
};

function BoundaryIcon({ kind }: { kind: BoundaryKind }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={40} height={32} viewBox="-20 -16 40 32">
      {kind === 'subduction' ? (
        <LineSymbol kind={kind} color={colors.text} isSlanted />
      ) : (
        <>
          <Path d={ICON_PATHS[kind].blocks} fill={colors.strongFill} />
          <RoundPath
            d={ICON_PATHS[kind].arrows}

            stroke={colors.text}
            strokeWidth={1.4}
          />
        </>
      )}
    </Svg>
  );
}

/** A row of a `RowGroup`: the plate boundary nearest to `target`. It opens that boundary's card. */
export function BoundaryRow({
  target: { latitude, longitude },
}: {
  target: Coordinates;
}): ReactElement {
  const { t } = useTranslation();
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
      leading={<BoundaryIcon kind={getBoundaryKind(boundary)} />}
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
