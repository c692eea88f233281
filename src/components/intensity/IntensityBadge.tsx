import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import type { IntensityLevel } from '@/domain/event/shaking';
import { formatSpokenIntensity } from '@/i18n/eventFormat';
import { INTENSITY_COLORS, INTENSITY_EDGE_COLOR } from '@/theme/impactColors';

const HEXAGON_PATH =
  'M12 .5H28Q29.8 .5 30.7 2L38.7 14.5Q39.6 16 38.7 17.5L30.7 30Q29.8 31.5 28 31.5H12' +
  'Q10.2 31.5 9.3 30L1.3 17.5Q.4 16 1.3 14.5L9.3 2Q10.2 .5 12 .5Z';

const SIZES = {
  row: { width: 40, height: 32, fontSize: 14 },
  tile: { width: 32, height: 26, fontSize: 12 },
  map: { width: 26, height: 21, fontSize: 10 },
};

interface IntensityBadgeProps {
  level: IntensityLevel;
  size?: keyof typeof SIZES;
}

/** A hexagon with the level's numeral. A parent's `aria-label` needs `formatSpokenIntensity`. */
export function IntensityBadge({ level, size = 'row' }: IntensityBadgeProps): ReactElement {
  const { width, height, fontSize } = SIZES[size];
  const { fill, numeral } = INTENSITY_COLORS[level];
  return (
    <View accessible role="img" aria-label={formatSpokenIntensity(level)}>
      <Svg width={width} height={height} viewBox="0 0 40 32">
        <Path d={HEXAGON_PATH} fill={fill} stroke={INTENSITY_EDGE_COLOR} />
      </Svg>
      <View style={styles.overlay}>
        <AppText maxFontSizeMultiplier={1} style={[styles.numeral, { color: numeral, fontSize }]}>
          {level}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  numeral: { fontWeight: '700' },
});
