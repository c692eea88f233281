import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_INTERMEDIATE_DEPTH_KM, MAX_SHALLOW_DEPTH_KM } from '@/domain/event/depthClass';
import { MAGNITUDE_SCALE } from '@/domain/filters/filter';
import { MAGNITUDE_CLASS_MINIMUMS } from '@/domain/magnitude';
import type { MarkerColorMode } from '@/domain/markerColoring';
import { useFormatters } from '@/hooks/useFormatters';
import { useSetting } from '@/hooks/useSetting';
import { MARKER_PALETTES } from '@/theme/dataColors';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

import { Caption } from '../ui/AppText';

const DEPTH_CLASS_MINIMUMS_KM = [0, MAX_SHALLOW_DEPTH_KM, MAX_INTERMEDIATE_DEPTH_KM];

/** A label for each class of `mode`: its range or, when `isCompact`, one bound. */
export function useClassLabels(mode: MarkerColorMode, isCompact = false): readonly string[] {
  const { t } = useTranslation();
  const { formatDistance, formatDistanceValue, formatNumber, unitLabel } = useFormatters();

  function formatMagnitudeClass(minimum: number, index: number): string {
    const from = formatNumber(minimum, 1);
    const nextMinimum = MAGNITUDE_CLASS_MINIMUMS.at(index + 1);
    if (nextMinimum === undefined) {
      return t('layers.scale.andAbove', { value: from });
    }
    return isCompact
      ? from
      : t('layers.scale.range', { from, to: formatNumber(nextMinimum - MAGNITUDE_SCALE.step, 1) });
  }

  function formatDepthClass(minimumKm: number, index: number): string {
    const from = formatDistanceValue(minimumKm);
    const maximumKm = DEPTH_CLASS_MINIMUMS_KM.at(index + 1);
    if (maximumKm === undefined) {
      return t('formats.distance', {
        value: t('layers.scale.andAbove', { value: from }),
        unit: unitLabel,
      });
    }
    return isCompact ? from : t('layers.scale.range', { from, to: formatDistance(maximumKm) });
  }

  switch (mode) {
    case 'magnitude':
      return MAGNITUDE_CLASS_MINIMUMS.map(formatMagnitudeClass);
    case 'depth':
      return DEPTH_CLASS_MINIMUMS_KM.map(formatDepthClass);
    case 'age':
      return t(`layers.scale.${isCompact ? 'shortAges' : 'ages'}`, { returnObjects: true });
  }
}

/** The colours that markers have now, with their classes. */
export function ColorScale({ isCompact = false }: { isCompact?: boolean }): ReactElement {
  const { colors, colorScheme } = useTheme();
  const mode = useSetting('markerColorMode');
  const labels = useClassLabels(mode, isCompact);
  // The palest colours are invisible on a light sheet.
  const edgeStyle = colorScheme === 'light' && [
    styles.edgedSwatch,
    { borderColor: colors.strongFill },
  ];
  return (
    <View
      accessible={!isCompact}
      aria-hidden={isCompact}
      style={[styles.scale, !isCompact && styles.fullScale]}
    >
      {labels.map((label, index) => (
        <View key={label} style={isCompact ? styles.compactEntry : styles.fullEntry}>
          <View
            style={[styles.swatch, edgeStyle, { backgroundColor: MARKER_PALETTES[mode][index] }]}
          />
          <Caption align="center" isCompact>
            {label}
          </Caption>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', gap: spacing.xxs },
  fullScale: { paddingHorizontal: spacing.lg },
  compactEntry: { minWidth: 22, gap: spacing.xs },
  fullEntry: { flex: 1, gap: spacing.xs },
  swatch: { height: spacing.xs, borderRadius: radii.round },
  edgedSwatch: { height: spacing.xs + 2, borderWidth: 1 },
});
