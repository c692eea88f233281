import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MAGNITUDE_CLASS_MINIMUMS } from '@/domain/magnitude';
import { getMagnitudeColor } from '@/theme/dataColors';
import { radii, spacing } from '@/theme/tokens';

/** The five magnitude colours with their lower bounds. */
export function MagnitudeLegend(): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {MAGNITUDE_CLASS_MINIMUMS.map(magnitude => (
        <View key={magnitude} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: getMagnitudeColor(magnitude) }]} />
          <AppText variant="caption" color="secondaryText" align="center" isCompact>
            {magnitude === MAGNITUDE_CLASS_MINIMUMS.at(-1) ? `${magnitude}+` : magnitude}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', gap: spacing.xxs },
  entry: { minWidth: 20, gap: spacing.xs },
  swatch: { height: spacing.xs, borderRadius: radii.round },
});
