import type { ReactElement } from 'react';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import type { ImpactLevel } from '@/domain/quakeEvent';
import { IMPACT_LEVEL_COLORS } from '@/theme/impactColors';
import { useTheme } from '@/theme/ThemeContext';

import { LEADING_WIDTH } from '../SheetSection';

const LEVELS: ImpactLevel[] = ['green', 'yellow', 'orange', 'red'];
const SEGMENT_DEGREES = 180 / LEVELS.length;
/** The leftmost segment, with a gap at each end. */
const SEGMENT_PATH = 'M-16.5 -.6A16.5 16.5 0 0 1 -12.1 -11.3';

/** Without `level`, the gauge has no color and no needle. */
export function ImpactGauge({ level }: { level: ImpactLevel | null }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={LEADING_WIDTH} height={24} viewBox="-20 -20 40 24" aria-hidden>
      {LEVELS.map((segmentLevel, index) => (
        <Path
          key={segmentLevel}
          d={SEGMENT_PATH}
          transform={`rotate(${index * SEGMENT_DEGREES})`}
          fill="none"
          stroke={
            level && index <= LEVELS.indexOf(level) ? IMPACT_LEVEL_COLORS[level] : colors.strongFill
          }
          strokeWidth={7}
        />
      ))}
      {level && (
        <Line
          x2={-10}
          transform={`rotate(${(LEVELS.indexOf(level) + 0.5) * SEGMENT_DEGREES})`}
          stroke={colors.text}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      )}
      <Circle r={3} fill={level ? colors.text : colors.secondaryText} />
    </Svg>
  );
}
