import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { ChartPoint, SequenceChartLayout } from '@/domain/sequences/sequenceChart';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

import { AppText, Caption } from '../ui/AppText';

const LABEL_WIDTH = 30;
const LABEL_HEIGHT = 20;
/** The SVG extends this far beyond the plot, so that a dot on an edge is not clipped. */
const OVERFLOW = 8;

/** One path for all of `dots`, since each SVG element is a native view. */
export function createDotsPath(dots: readonly ChartPoint[], radius: number): string {
  const halfCircle = `a${radius},${radius} 0 1 0 `;
  const circle = `${halfCircle}${2 * radius},0${halfCircle}${-2 * radius},0`;
  return dots.map(({ x, y }) => `M${(x - radius).toFixed(1)},${y.toFixed(1)}${circle}`).join('');
}

interface MagnitudePlotProps extends PropsWithChildren {
  layout: Omit<SequenceChartLayout, 'timeRange' | 'dotsByClass'>;
}

/**
 * The grid and labels of a chart of magnitude against time, around the SVG marks in `children`.
 * The labels are not SVG text, which ignores the system's text size.
 */
export function MagnitudePlot({ layout, children }: MagnitudePlotProps): ReactElement {
  const { t } = useTranslation();
  const { formatMagnitude } = useFormatters();
  const { colors } = useTheme();
  const { width, height, gridLines, peaks, selectedPoint } = layout;

  function renderPeakLabel(peak: ChartPoint): ReactElement {
    const isSelected = peak === selectedPoint;
    const position = { left: peak.x - LABEL_WIDTH / 2, top: peak.y - LABEL_HEIGHT - spacing.sm };
    const fill = isSelected && { backgroundColor: colors.accent };
    return (
      <View key={peak.event.id} style={[styles.label, position, fill]}>
        <AppText
          variant="caption"
          color={isSelected ? 'onAccent' : 'text'}
          isCompact
          style={styles.peakText}
        >
          {formatMagnitude(peak.event.magnitude)}
        </AppText>
      </View>
    );
  }

  return (
    <View style={{ width, height }}>
      <Svg width={width + 2 * OVERFLOW} height={height + 2 * OVERFLOW} style={styles.svg}>
        <G transform={`translate(${OVERFLOW} ${OVERFLOW})`}>
          <Path
            d={gridLines.map(({ y }) => `M0,${y}H${width}`).join('')}
            stroke={colors.hairline}
          />
          {children}
        </G>
      </Svg>
      {gridLines.map(({ magnitude, y }) => (
        <View key={magnitude} style={[styles.label, { left: width, top: y - LABEL_HEIGHT / 2 }]}>
          <Caption isCompact>{t('event.magnitude', { magnitude })}</Caption>
        </View>
      ))}
      {peaks.map(renderPeakLabel)}
    </View>
  );
}

const styles = StyleSheet.create({
  svg: { position: 'absolute', top: -OVERFLOW, left: -OVERFLOW },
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
