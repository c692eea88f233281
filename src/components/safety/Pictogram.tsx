import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeContext';

import { RoundPath } from '../ui/RoundPath';

const ASPECT_RATIO = 4 / 3;
const HEAD_RADIUS = 8.5;
const SCENERY_OPACITY = 0.45;

function Stroke({ d, width }: { d: string; width: number }): ReactElement {
  return (
    <RoundPath
      d={d}

      stroke="currentColor"
      strokeWidth={width}
    />
  );
}

const GROUND = <Stroke d="M4 89H124" width={2} />;
const TABLE = (
  <>
    <Stroke d="M15 27H115" width={6} />
    <Path d="M20 27h4.5v61H20zM105.5 27h4.5v61h-4.5z" />
  </>
);
const CROUCHED_BODY = (
  <>
    <Path d="M32 87A4 4 0 0 1 31.52 79.03L56.34 76.04A5.5 5.5 0 1 1 57 87ZM61.98 79.16A5.5 5.5 0 0 1 52.88 85.15L36.77 66.97A9 9 0 1 1 51.65 57.17Z" />
    <Stroke d="M43.5 61Q53 51 67 53.5" width={18} />
    <Circle cx={87} cy={60} r={HEAD_RADIUS} />
    <Path d="M70.8 54.26A5 5 0 1 1 67.58 44.8L86.31 39.27A4.2 4.2 0 0 1 89.02 47.22ZM84.95 46.64A4.2 4.2 0 1 1 90.4 40.26L100.95 50.34A3.4 3.4 0 0 1 96.53 55.5Z" />
  </>
);

const PICTOGRAMS = {
  drop: {
    scenery: (
      <>
        {GROUND}
        <Stroke d="M60 10V30M52 22.5L60 30.5L68 22.5" width={4} />
      </>
    ),
    subject: (
      <>
        <Path d="M21 87A4 4 0 0 1 20.56 79.02L47.39 76.03A5.5 5.5 0 1 1 48 87ZM53.48 81.92A5.5 5.5 0 0 1 42.6 82.53L37.66 56.69A9 9 0 1 1 55.47 55.68ZM47.8 63.91A9 9 0 0 1 45.2 46.09L72.7 42.09A9 9 0 0 1 75.3 59.91Z" />
        <Path d="M72.39 52.98A5.3 5.3 0 1 1 82.89 51.74L83.69 67.79A4.2 4.2 0 0 1 75.37 68.78ZM75.39 68.85A4.2 4.2 0 1 1 83.67 67.52L85.48 83.1A3.5 3.5 0 0 1 78.57 84.21ZM82 87A3.5 3.5 0 1 1 82.44 80.03L90.37 81.02A3 3 0 0 1 90 87Z" />
        <Circle cx={93.5} cy={45} r={HEAD_RADIUS} />
      </>
    ),
  },
  cover: {
    scenery: (
      <>
        {GROUND}
        {TABLE}
      </>
    ),
    subject: (
      <>
        {CROUCHED_BODY}
        <Path d="M65.44 55.63A5.2 5.2 0 1 1 75.79 54.74L77.19 82.59A4.2 4.2 0 0 1 68.83 83.31ZM73 87A4.2 4.2 0 1 1 73.39 78.62L90.32 80.22A3.4 3.4 0 0 1 90 87Z" />
      </>
    ),
  },
  holdOn: {
    scenery: (
      <>
        {GROUND}
        {TABLE}
        <Stroke d="M12 42L8 49L13 56L9 63M118 42L122 49L117 56L121 63" width={2.5} />
      </>
    ),
    subject: (
      <>
        {CROUCHED_BODY}
        <Path d="M63.38 58.39A5.2 5.2 0 1 1 72.8 54.01L81.88 75.89A4.2 4.2 0 0 1 74.27 79.43ZM78.53 81.67A4.2 4.2 0 1 1 77.73 73.31L103.78 71.61A3.4 3.4 0 0 1 104.43 78.37Z" />
        <Rect x={102} y={69} width={11.5} height={12} rx={4.5} />
      </>
    ),
  },
  checkInjuries: {
    scenery: (
      <>
        {GROUND}
        <Stroke d="M106 14V32M97 23H115" width={6} />
      </>
    ),
    subject: (
      <>
        <Circle cx={45} cy={23} r={HEAD_RADIUS} />
        <Path d="M31.17 38.7A8.5 8.5 0 0 1 46.83 45.3L38.83 64.3A8.5 8.5 0 0 1 23.17 57.7ZM22.51 61.42A8.5 8.5 0 1 1 39.25 63.05L34.34 82.83A5.5 5.5 0 0 1 23.51 81.77ZM28.18 76.06A5.5 5.5 0 1 1 29 87L9 87A4 4 0 0 1 8.4 79.04Z" />
        <Path d="M31.74 69.5A7.5 7.5 0 1 1 33.95 54.76L53.35 59.98A5.2 5.2 0 0 1 51.82 70.2ZM46.81 65.35A5.2 5.2 0 1 1 57.19 65.35L55.99 83.27A4 4 0 0 1 48.01 83.27Z" />
        <Path d="M38.16 43.22A5 5 0 1 1 45.22 36.16L55.13 47.19A4.2 4.2 0 0 1 49.19 53.13ZM50.97 54.07A4.2 4.2 0 1 1 53.52 46.09L65.73 50.83A3.4 3.4 0 0 1 63.66 57.3Z" />
        <Circle cx={77} cy={40.5} r={HEAD_RADIUS} />
        <Path d="M69.16 60.57A8 8 0 0 1 84.84 57.43L88.84 77.43A8 8 0 0 1 73.16 80.57ZM84.3 86.29A8 8 0 1 1 79.48 71.15L101.99 66.8A5.3 5.3 0 0 1 105.19 76.83ZM100.41 76.63A5.3 5.3 0 1 1 106.16 67.74L122.38 79.79A4 4 0 0 1 118.05 86.49Z" />
        <Path d="M77.57 60.71A4.8 4.8 0 1 1 80.15 51.49L92.3 55.93A3.8 3.8 0 0 1 90.26 63.23ZM90.36 63.25A3.8 3.8 0 1 1 92.04 55.84L102.87 58.92A3.2 3.2 0 0 1 101.46 65.15Z" />
      </>
    ),
  },
  leaveBuilding: {
    scenery: (
      <>
        {GROUND}
        <Path
          d="M6 88V13a3 3 0 0 1 3-3h18l-5 12 7 8-5 17 10-18-7-8 5-11h14a3 3 0 0 1 3 3v75H35V66H20v22zM11 19h7v9h-7zM37 19h7v9h-7zM11 42h7v9h-7zM37 42h7v9h-7z"
          fillRule="evenodd"
        />
      </>
    ),
    subject: (
      <>
        <Circle cx={89} cy={15} r={HEAD_RADIUS} />
        <Path d="M77.77 32.92A8.3 8.3 0 1 1 94.16 35.51L90.67 54.42A7.8 7.8 0 0 1 75.27 51.98ZM77.49 58.52A7.8 7.8 0 1 1 89.8 49.18L98.62 64.91A5.3 5.3 0 0 1 90.26 71.25ZM88.99 69.24A5.3 5.3 0 1 1 99.22 66.6L101.94 82.32A4 4 0 0 1 94.22 84.31Z" />
        <Path d="M75.35 52.6A6.8 6.8 0 1 1 88.27 56.64L81.79 72.02A5.2 5.2 0 0 1 71.91 68.93ZM72.8 66.93A5.2 5.2 0 1 1 80.72 73.63L68.86 85.79A4 4 0 0 1 62.77 80.64Z" />
        <Path d="M84.5 35A5 5 0 1 1 92.85 29.54L100.48 43.03A4 4 0 0 1 93.8 47.4ZM95.86 48.83A4 4 0 1 1 98.59 41.33L109.31 45.97A3.3 3.3 0 0 1 107.06 52.16Z" />
        <Path d="M80.94 27.04A5 5 0 1 1 86.48 35.34L73.98 42.47A4 4 0 0 1 69.56 35.83ZM68.14 37.95A4 4 0 1 1 75.72 40.47L71.07 52.22A3.3 3.3 0 0 1 64.82 50.13Z" />
      </>
    ),
  },
  expectAftershocks: {
    scenery: null,
    subject: (
      <Stroke
        d="M6 48H12L15 36.6L18.7 74.6L22.4 10L26.1 75.32L29.8 28.36L33.5 62.12L37.2 37.85L40.9 55.3L44.6 42.75L47.3 48H54L57 42L60.7 62L64.4 28L68.1 62.38L71.8 37.66L75.5 55.43L79.2 42.66L81.9 48H85L88 44.7L91.7 55.7L95.4 37L99.1 55.91L102.8 42.31L105.5 48H122"
        width={3}
      />
    ),
  },
  highGround: {
    scenery: (
      <>
        <Path d="M46 90L116 52Q124 48 124 56V86a4 4 0 0 1-4 4z" />
        <Stroke d="M4 76q5-7 10 0t10 0 10 0 10 0M4 87q5-7 10 0t10 0 10 0" width={3.5} />
      </>
    ),
    subject: (
      <G transform="translate(4 -3) scale(0.86)">
        <Circle cx={97} cy={15} r={HEAD_RADIUS} />
        <Path d="M83.14 30.32A8.3 8.3 0 1 1 98.72 36.06L91.25 54.88A7.8 7.8 0 0 1 76.62 49.49ZM83.8 59.8A7.8 7.8 0 1 1 86.21 44.52L104.5 49.92A5.3 5.3 0 0 1 102.86 60.3ZM97.8 56.02A5.3 5.3 0 1 1 108.3 54.78L109 71.84A4 4 0 0 1 101.07 72.77Z" />
        <Path d="M76.25 52.15A6.8 6.8 0 1 1 89.52 54.94L83.98 73.49A5.2 5.2 0 0 1 73.84 71.35ZM74.2 70A5.2 5.2 0 1 1 83.54 74.54L73.49 92.46A4 4 0 0 1 66.31 88.96Z" />
        <Path d="M90.53 36.02A5 5 0 1 1 97.02 28.45L106.82 38.16A4 4 0 0 1 101.62 44.22ZM105.86 44.54A4 4 0 1 1 102.56 37.27L113.81 32.92A3.3 3.3 0 0 1 116.54 38.92Z" />
        <Path d="M87.18 25.34A5 5 0 1 1 90.12 34.87L76.89 37.9A4 4 0 0 1 74.55 30.27ZM72.51 32.04A4 4 0 1 1 79.25 36.33L71.68 46.92A3.3 3.3 0 0 1 66.12 43.38Z" />
      </G>
    ),
  },
  waves: {
    scenery: (
      <Stroke
        d="M6 88q7.25-7 14.5 0t14.5 0 14.5 0 14.5 0 14.5 0 14.5 0 14.5 0 14.5 0"
        width={3.5}
      />
    ),
    subject: (
      <Path d="M4 76C14 74 14 54 28 54Q34 54 36 60C26 58 25 76 38 76ZM30 76C46 72 44 38 64 38Q73 38 76 47C60 44 58 76 78 76ZM62 76C84 70 78 14 106 14Q120 14 124 28C100 22 96 76 124 76Z" />
    ),
  },
};

export type PictogramName = keyof typeof PICTOGRAMS;

/** Decorative: the text beside it gives the instruction. */
export function Pictogram({ name, width }: { name: PictogramName; width: number }): ReactElement {
  const { colors } = useTheme();
  const { scenery, subject } = PICTOGRAMS[name];
  return (
    <Svg
      width={width}
      height={width / ASPECT_RATIO}
      viewBox="0 0 128 96"
      color={colors.text}
      fill={colors.text}
      aria-hidden
    >
      <G opacity={SCENERY_OPACITY}>{scenery}</G>
      {subject}
    </Svg>
  );
}
