import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { getMarkerRadius, MAGNITUDE_CLASS_MINIMUMS } from '@/domain/magnitude';
import { useSetting } from '@/hooks/useSetting';
import { getMagnitudeColor, OCEAN_COLOR } from '@/theme/dataColors';
import { ThemeContext } from '@/theme/ThemeContext';
import { GLOBE_THEME } from '@/theme/themes';
import { radii, spacing } from '@/theme/tokens';

import { Caption } from '../ui/AppText';
import { useClassLabels } from './ColorScale';

/** Each sample is drawn this far above its class's lower bound. */
const SAMPLE_MAGNITUDE_OFFSET = 0.5;

function MarkerSample({ magnitude }: { magnitude: number }): ReactElement {
  const color =
    useSetting('markerColorMode') === 'magnitude' ? getMagnitudeColor(magnitude) : 'white';
  const radius = getMarkerRadius(magnitude);
  return (
    <Svg width={32} height={32} viewBox="-16 -16 32 32">
      <Circle r={radius} fill={color} fillOpacity={0.35} stroke={color} strokeWidth={1.25} />
      <Circle r={radius / 3} fill={color} />
    </Svg>
  );
}

/** One marker of each magnitude class, on the ocean's colour. White while colour shows another value. */
export function MarkerSamples(): ReactElement {
  const { t } = useTranslation();
  const ranges = useClassLabels('magnitude');
  const names = t('layers.legend.magnitudeClasses', { returnObjects: true });
  return (
    <ThemeContext value={GLOBE_THEME}>
      <View style={styles.samples}>
        {MAGNITUDE_CLASS_MINIMUMS.map((minimum, classIndex) => (
          <View key={minimum} accessible style={styles.sample}>
            <MarkerSample magnitude={minimum + SAMPLE_MAGNITUDE_OFFSET} />
            <AppText variant="label">{ranges[classIndex]}</AppText>
            <Caption>{names[classIndex]}</Caption>
          </View>
        ))}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  samples: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: OCEAN_COLOR,
  },
  sample: { flexGrow: 1, alignItems: 'center', gap: spacing.xxs },
});
