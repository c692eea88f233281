import type { ReactElement } from 'react';
import { Circle, G, Path, Polyline, Rect } from 'react-native-svg';

import { getMagnitudeColor, USER_POSITION_COLOR } from '@/theme/dataColors';

import { COLORS, createItems, getJitter, Markers, SliderTrack, type MarkerPoint } from './shapes';

const BASELINE_Y = 114;

function Bar({ x, height, color }: { x: number; height: number; color: string }): ReactElement {
  return <Rect x={x} y={BASELINE_Y - height} width={7} height={height} rx={2.5} fill={color} />;
}

/** A marker on a stem for each event, higher for a greater magnitude. */
function StemChart({ events }: { events: [x: number, magnitude: number][] }): ReactElement {
  const points = events.map(([x, magnitude]): MarkerPoint => [
    x,
    BASELINE_Y - 17 * (magnitude - 2.4),
    magnitude,
  ]);
  const stems = points.map(([x, y]) => `M${x} ${y}V${BASELINE_Y}`).join('');
  return (
    <>
      <Path d={`M40 ${BASELINE_Y}H260${stems}`} stroke={COLORS.strongFill} strokeWidth={1.5} />
      <Markers points={points} />
    </>
  );
}

export function HistoryIllustration(): ReactElement {
  const magnitudes = [5.2, 6.3, 4.8, 5.6, 4.4, 7.9, 5, 4.5, 5.8, 4.7, 6.4, 4.9];
  const decadeTicks = createItems(12, index => `M${40 + 20 * index} 121v${index % 5 ? 4 : 9}`);
  return (
    <>
      <Path d={decadeTicks.join('')} stroke={COLORS.secondaryText} strokeLinecap="round" />
      <StemChart
        events={magnitudes.map((magnitude, index) => [
          48 + 18 * index + 7 * getJitter(index),
          magnitude,
        ])}
      />
    </>
  );
}

export function SequenceIllustration(): ReactElement {
  const aftershocks = createItems(24, (index): [number, number] => [
    84 + 4 * index + 0.15 * index ** 2,
    4.1 - 0.05 * index + 1.9 * getJitter(index + 3) * (1 - index / 40),
  ]);
  return (
    <>
      <StemChart events={[[48, 4.2], [68, 7.8], ...aftershocks]} />
      <SliderTrack toX={150} thumbX={150} />
    </>
  );
}

export function MagnitudeIllustration(): ReactElement {
  const excludedBarCount = 3;
  const thumbX = 40 + 10 * excludedBarCount;
  return (
    <>
      {createItems(22, index => (
        <Bar
          key={index}
          x={41.5 + 10 * index}
          height={5 + 95 * 0.87 ** index}
          color={
            index < excludedBarCount ? COLORS.strongFill : getMagnitudeColor(2.5 + 0.23 * index)
          }
        />
      ))}
      <SliderTrack fromX={thumbX} thumbX={thumbX} />
    </>
  );
}

export function TrendsIllustration(): ReactElement {
  const heights = createItems(22, index => 32 + 24 * getJitter(index + 2));
  heights.splice(13, 2, 112, 76);
  const usualMaxHeight = 60;
  return (
    <G transform="translate(0 14)">
      <Rect
        x={34}
        y={BASELINE_Y - usualMaxHeight}
        width={232}
        height={32}
        rx={6}
        fill={COLORS.background}
        stroke={COLORS.strongFill}
        strokeDasharray="3 4"
      />
      {heights.map((height, index) => (
        <Bar
          key={index}
          x={41.5 + 10 * index}
          height={height}
          color={height > usualMaxHeight ? getMagnitudeColor(5) : COLORS.secondaryText}
        />
      ))}
    </G>
  );
}

/** A seismogram that runs from an earthquake to the user's position. */
export function ShakingIllustration(): ReactElement {
  const onsetIndex = 9;
  const points = createItems(44, index => {
    const envelope = index < onsetIndex ? index / 2 : 58 * 0.91 ** (index - onsetIndex);
    const amplitude = envelope * (0.55 + 0.45 * getJitter(index));
    return `${62 + 4 * index},${76 + (index % 2 ? amplitude : -amplitude)}`;
  });
  return (
    <>
      <Polyline
        points={points.join(' ')}
        fill="none"
        stroke={COLORS.text}
        strokeWidth={1.6}
        strokeLinejoin="round"
      />
      <Circle cx={44} cy={76} r={15} fill={getMagnitudeColor(4)} fillOpacity={0.2} />
      <Circle cx={44} cy={76} r={7} fill={getMagnitudeColor(4)} />
      <Circle cx={254} cy={76} r={17} fill={USER_POSITION_COLOR} fillOpacity={0.25} />
      <Circle
        cx={254}
        cy={76}
        r={7}
        fill={USER_POSITION_COLOR}
        stroke={COLORS.text}
        strokeWidth={2.5}
      />
    </>
  );
}
