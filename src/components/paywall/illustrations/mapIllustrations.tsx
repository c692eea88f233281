import { useId, type ReactElement } from 'react';
import { Circle, Defs, Ellipse, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { BOUNDARY_COLORS, OCEAN_COLOR } from '@/theme/dataColors';

import { COLORS, createItems, getJitter, Markers, SliderTrack, type MarkerPoint } from './shapes';

const ARC_MARKERS: MarkerPoint[] = [
  [116, 98, 4.3],
  [126, 90, 3.4],
  [135, 93, 5.2],
  [146, 84, 3.6],
  [158, 76, 7.1],
  [160, 58, 4.4],
  [171, 57, 3.5],
  [175, 42, 6],
  [164, 31, 3.4],
];

/** A plate boundary with its earthquakes, centred on (150, 70). */
function IslandArc(): ReactElement {
  return (
    <>
      <Path
        d="M112 108Q184 100 188 34"
        fill="none"
        stroke={BOUNDARY_COLORS.convergent}
        strokeOpacity={0.6}
        strokeLinecap="round"
      />
      <Markers points={ARC_MARKERS} />
    </>
  );
}

/** A patch of sea that fades into the background. */
function SeaGlow(): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset="0.3" stopColor={OCEAN_COLOR} />
          <Stop offset="1" stopColor={OCEAN_COLOR} stopOpacity="0" />
        </RadialGradient>
      </Defs>
      <Rect width={300} height={140} fill={`url(#${gradientId})`} />
    </>
  );
}

export function GlobeIllustration(): ReactElement {
  return (
    <>
      <Circle cx={150} cy={70} r={68} fill={BOUNDARY_COLORS.divergent} fillOpacity={0.14} />
      <Circle
        cx={150}
        cy={70}
        r={64}
        fill={OCEAN_COLOR}
        stroke={BOUNDARY_COLORS.divergent}
        strokeOpacity={0.6}
      />
      <G fill="none" stroke={COLORS.strongFill} strokeWidth={0.7}>
        <Ellipse cx={150} cy={70} rx={20} ry={64} />
        <Ellipse cx={150} cy={70} rx={48} ry={64} />
        <Path d="M95 38h110M86 70h128M95 102h110" />
      </G>
      <IslandArc />
    </>
  );
}

export function PlaybackIllustration(): ReactElement {
  return (
    <>
      <G transform="translate(24 0) scale(0.84)">
        <GlobeIllustration />
      </G>
      <Path d="M18 122l12 7-12 7z" fill={COLORS.accent} />
      <SliderTrack toX={196} thumbX={196} />
    </>
  );
}

export function TiltIllustration(): ReactElement {
  const meridians = createItems(7, index => `M${90 + 20 * index} 40L${24 + 42 * index} 128`);
  return (
    <>
      <Path d="M90 40H210L276 128H24z" fill={OCEAN_COLOR} />
      <Path
        d={`${meridians.join('')}M80 53h140M67 71h166M49 95h202M24 128h252`}
        stroke={COLORS.strongFill}
        strokeWidth={0.7}
      />
      <Path
        d="M90 40l16-15 9 7 20-24 17 21 10-8 13 13 12-9 23 15z"
        fill={COLORS.strongFill}
        stroke={COLORS.secondaryText}
        strokeLinejoin="round"
      />
      <G transform="translate(15 26) scale(0.9)">
        <IslandArc />
      </G>
    </>
  );
}

export function DepthIllustration(): ReactElement {
  const slabMarkers = createItems(34, (index): MarkerPoint => [
    210 - 3.6 * index + 8 * getJitter(index),
    34 + 0.9 * index + 0.048 * index ** 2 + 9 * getJitter(index + 40),
    3 + 2.4 * getJitter(index + 7) ** 2,
  ]);
  return (
    <>
      <Rect x={36} y={26} width={214} height={110} rx={4} fill={COLORS.background} />
      <Path d="M36 62h214M36 99h214" stroke={COLORS.strongFill} strokeDasharray="2 4" />
      <Path d="M250 26H222Q132 34 68 136h38Q160 56 250 50z" fill={OCEAN_COLOR} />
      <Path
        d="M36 26h62l14-14 8 7 8-11 18 18h46l14 4 10-4h34"
        fill="none"
        stroke={COLORS.secondaryText}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Markers points={[...slabMarkers, [186, 45, 7.2], [116, 100, 6]]} />
    </>
  );
}

export function RegionIllustration(): ReactElement {
  return (
    <>
      <SeaGlow />
      <IslandArc />
      <Path
        d="M92 38V26q0-10 10-10h12M186 16h12q10 0 10 10v12M208 102v12q0 10-10 10h-12M114 124h-12q-10 0-10-10v-12"
        fill="none"
        stroke={COLORS.accent}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </>
  );
}

export function SearchIllustration(): ReactElement {
  return (
    <>
      <SeaGlow />
      <IslandArc />
      <Circle cx={148} cy={68} r={58} fill="none" stroke={COLORS.accent} strokeWidth={3} />
      <Path d="M194 108l26 24" stroke={COLORS.accent} strokeWidth={7} strokeLinecap="round" />
    </>
  );
}

export function TownIllustration(): ReactElement {
  return (
    <>
      <SeaGlow />
      {[40, 80, 120].map(radius => (
        <Ellipse
          key={radius}
          cx={150}
          cy={84}
          rx={radius}
          ry={0.4 * radius}
          fill="none"
          stroke={COLORS.strongFill}
        />
      ))}
      <Markers
        points={[
          [66, 92, 4.6],
          [100, 62, 3.6],
          [122, 112, 5.3],
          [188, 104, 3.5],
          [216, 72, 6.2],
        ]}
      />
      <Path
        d="M150 84C140 70 131 61 131 48a19 19 0 0 1 38 0C169 61 160 70 150 84z"
        fill={COLORS.accent}
      />
      <Circle cx={150} cy={48} r={7} fill={OCEAN_COLOR} />
    </>
  );
}
