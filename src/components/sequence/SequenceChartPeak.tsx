import type { ReactElement } from 'react';
import { Circle, G, Line, Rect, Text } from 'react-native-svg';

import type { ChartPoint } from '@/domain/sequenceChart';
import { formatMagnitude } from '@/i18n/textFormat';
import { getMagnitudeColor } from '@/theme/dataColors';
import { useTheme } from '@/theme/ThemeContext';
import { typography } from '@/theme/tokens';

const DOT_RADIUS = 5.5;
/** Relative to the center of the dot. */
const LABEL_BOX = { x: -15, y: -27, width: 30, height: 17, rx: 8.5 };
const LABEL_BASELINE_Y = -14.5;

interface SequenceChartPeakProps {
  point: ChartPoint;
  baselineY: number;
  isSelected: boolean;
}

/** A dot on a stem, with its magnitude above it. */
export function SequenceChartPeak({
  point,
  baselineY,
  isSelected,
}: SequenceChartPeakProps): ReactElement {
  const { colors } = useTheme();
  const { magnitude } = point.event;
  const color = getMagnitudeColor(magnitude);
  return (
    <G transform={`translate(${point.x} ${point.y})`}>
      <Line y2={baselineY - point.y} stroke={color} strokeOpacity={0.6} />
      <Circle
        r={DOT_RADIUS}
        fill={color}
        stroke={isSelected ? colors.accent : 'none'}
        strokeWidth={2}
      />
      {isSelected && <Rect {...LABEL_BOX} fill={colors.accent} />}
      <Text
        y={LABEL_BASELINE_Y}
        textAnchor="middle"
        fontSize={typography.caption.fontSize}
        fontWeight={typography.button.fontWeight}
        fill={isSelected ? colors.onAccent : colors.text}
      >
        {formatMagnitude(magnitude)}
      </Text>
    </G>
  );
}
