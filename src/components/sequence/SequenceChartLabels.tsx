import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { ChartPoint, SequenceChartLayout } from '@/domain/sequences/sequenceChart';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

const LABEL_WIDTH = 30;
const LABEL_HEIGHT = 20;

export function PeakLabel({
  point,
  isSelected,
}: {
  point: ChartPoint;
  isSelected: boolean;
}): ReactElement {
  const { formatMagnitude } = useFormatters();
  const { colors } = useTheme();
  const position = { left: point.x - LABEL_WIDTH / 2, top: point.y - LABEL_HEIGHT - spacing.sm };
  return (
    <View style={[styles.label, position, isSelected && { backgroundColor: colors.accent }]}>
      <AppText variant="caption" color={isSelected ? 'onAccent' : 'text'} style={styles.peakText}>
        {formatMagnitude(point.event.magnitude)}
      </AppText>
    </View>
  );
}

/** Not SVG text, which ignores the system's text size. */
export function MagnitudeAxisLabels({
  gridLines,
  width,
}: Pick<SequenceChartLayout, 'gridLines' | 'width'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {gridLines.map(({ magnitude, y }) => (
        <View key={magnitude} style={[styles.label, { left: width, top: y - LABEL_HEIGHT / 2 }]}>
          <AppText variant="caption" color="secondaryText">
            {t('event.magnitude', { magnitude })}
          </AppText>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    minHeight: LABEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  peakText: { fontWeight: '600' },
});
