import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { SILHOUETTE_SIZE, type Region } from '@/domain/geography/region';
import { useTheme } from '@/theme/ThemeContext';

import { RoundPath } from '../ui/RoundPath';

export const REGION_ICON_SIZE = 36;

/** In silhouette units. The stroke rounds the corners and keeps narrow islands visible. */
const STROKE_WIDTH = 2;
const VIEW_BOX_SIZE = SILHOUETTE_SIZE + 2 * STROKE_WIDTH;
const VIEW_BOX = `${-STROKE_WIDTH} ${-STROKE_WIDTH} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`;

/** The shape of a country or province, a seismogram for a zone, or a globe for no region. */
export function RegionIcon({ region }: { region?: Region }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.icon} aria-hidden>
      {region?.silhouettePath ? (
        <Svg width={REGION_ICON_SIZE} height={REGION_ICON_SIZE} viewBox={VIEW_BOX}>
          <RoundPath
            d={region.silhouettePath}
            fill={colors.secondaryText}
            stroke={colors.secondaryText}
            strokeWidth={STROKE_WIDTH}
          />
        </Svg>
      ) : (
        <Icon name={region ? 'activity' : 'globe'} size={22} color="secondaryText" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {
    width: REGION_ICON_SIZE,
    height: REGION_ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
