import type { ReactElement } from 'react';
import { Circle, G, Path, Rect, type RectProps } from 'react-native-svg';

import { getMagnitudeColor } from '@/theme/dataColors';

import { RoundPath } from '../../ui/RoundPath';
import { COLORS, createItems, getJitter, Markers, type MarkerPoint } from './shapes';

function Panel(props: RectProps): ReactElement {
  return <Rect rx={12} fill={COLORS.background} stroke={COLORS.strongFill} {...props} />;
}

/** Stands for a line of text. */
function TextBar(props: RectProps): ReactElement {
  return <Rect height={5} rx={2.5} fill={COLORS.strongFill} {...props} />;
}

export function AlertsIllustration(): ReactElement[] {
  return [4, 5, 7].map((magnitude, index) => (
    <G key={magnitude} transform={`translate(58 ${8 + 44 * index})`}>
      <Panel width={184} height={38} />
      <Rect x={8} y={8} width={22} height={22} rx={7} fill={getMagnitudeColor(magnitude)} />
      <Path
        d="M12 19h3l2.5-6 3 12 2.5-6h3"
        fill="none"
        stroke={COLORS.onAccent}
        strokeWidth={1.6}
        strokeLinejoin="round"
      />
      <TextBar x={39} y={11} width={84 - 14 * index} fill={COLORS.text} />
      <TextBar x={39} y={22} width={104 + 10 * index} />
    </G>
  ));
}

export function CalendarIllustration(): ReactElement {
  const days = createItems(28, (index): MarkerPoint => [
    81 + 23 * (index % 7),
    46 + 24 * Math.floor(index / 7),
    3.4 + 2.5 * getJitter(index),
  ]);
  return (
    <>
      <Panel x={58} y={6} width={184} height={130} />
      <TextBar x={76} y={19} width={56} fill={COLORS.text} />
      <Path
        d="M150 46h69M81 70h138M81 94h138M81 118h46"
        stroke={COLORS.selectedSegment}
        strokeWidth={19}
        strokeLinecap="round"
      />
      {days.map(([x, y], index) => (
        <Circle key={index} cx={x} cy={y} r={2} fill={COLORS.strongFill} />
      ))}
      <Markers points={days.slice(3, 24)} />
      <G fill="none" stroke={COLORS.accent} strokeWidth={2}>
        <Circle cx={150} cy={46} r={9.5} />
        <Circle cx={127} cy={118} r={9.5} />
      </G>
    </>
  );
}

export function ExportIllustration(): ReactElement {
  const magnitudes = [5.8, 4.6, 5.1, 3.9];
  return (
    <>
      <Panel x={58} y={6} width={176} height={122} />
      <Path
        d="M58 32h176M58 56h176M58 80h176M58 104h176M92 6v122M176 6v122"
        stroke={COLORS.hairline}
      />
      <Path
        d="M70 20h10M104 20h40M188 20h24"
        stroke={COLORS.text}
        strokeWidth={5}
        strokeLinecap="round"
      />
      {magnitudes.map((magnitude, index) => (
        <G key={magnitude} transform={`translate(0 ${41.5 + 24 * index})`}>
          <Markers points={[[75, 2.5, magnitude]]} />
          <TextBar x={101} width={42 + 26 * getJitter(index + 4)} />
          <TextBar x={185} width={34} />
        </G>
      ))}
      <Circle cx={230} cy={116} r={21} fill={COLORS.accent} />
      <RoundPath
        d="M230 119v-13m-5 5l5-5 5 5M221 117v8h18v-8"

        stroke={COLORS.onAccent}
        strokeWidth={2}
      />
    </>
  );
}
