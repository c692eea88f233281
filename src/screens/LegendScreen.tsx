import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { ColorScale } from '@/components/legend/ColorScale';
import { LineSymbol } from '@/components/legend/LineSymbol';
import { MarkerSamples } from '@/components/legend/MarkerSamples';
import { RoundPath } from '@/components/ui/RoundPath';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { useSetting } from '@/hooks/useSetting';
import { BOUNDARY_COLORS, OCEAN_COLOR, USER_POSITION_COLOR } from '@/theme/dataColors';
import { radii } from '@/theme/tokens';

const LINE_SYMBOLS = [
  { kind: 'convergent', color: BOUNDARY_COLORS.convergent },
  { kind: 'subduction', color: BOUNDARY_COLORS.convergent },
  { kind: 'divergent', color: BOUNDARY_COLORS.divergent },
  { kind: 'transform', color: BOUNDARY_COLORS.transform },
] as const;
const HATCH_PATH =
  'M-20 -3L-15 -8M-20 4L-8 -8M-17 8L-1 -8M-10 8L6 -8M-3 8L13 -8M4 8L20 -8M11 8L20 -1';
const ARROW_PATH = 'M-11 5L11 -5M5 -6.5L11 -5L8 0.5';

interface SymbolRowProps {
  title: string;
  subtitle?: string;
}

/** `children` are SVG shapes in a 40-point square centred on the origin. */
function SymbolRow({ children, ...texts }: PropsWithChildren<SymbolRowProps>): ReactElement {
  return (
    <Row
      leading={
        <Svg width={40} height={40} viewBox="-20 -20 40 40">
          <Rect x={-20} y={-20} width={40} height={40} rx={radii.badge} fill={OCEAN_COLOR} />
          {children}
        </Svg>
      }
      {...texts}
    />
  );
}

export function LegendScreen(): ReactElement {
  const { t } = useTranslation();
  const colorMode = useSetting('markerColorMode');
  const texts = t('layers.legend', { returnObjects: true });
  return (
    <Sheet header={<SheetHeader title={texts.title} />}>
      {colorMode !== 'magnitude' && (
        <Section title={t(`layers.modes.${colorMode}`)} footnote={texts.notes[colorMode]}>
          <ColorScale />
        </Section>
      )}
      <Section title={t('layers.modes.magnitude')} footnote={texts.notes.magnitude}>
        <MarkerSamples />
      </Section>
      <Section title={texts.lines} footnote={texts.linesNote}>
        <RowGroup>
          {LINE_SYMBOLS.map(symbol => (
            <SymbolRow key={symbol.kind} {...texts[symbol.kind]}>
              <LineSymbol {...symbol} isSlanted />
            </SymbolRow>
          ))}
          <SymbolRow {...texts.band}>
            <Rect
              x={-20}
              y={-8}
              width={40}
              height={16}
              fill={BOUNDARY_COLORS.transform}
              opacity={0.12}
            />
            <Path d={HATCH_PATH} stroke={BOUNDARY_COLORS.transform} opacity={0.6} />
          </SymbolRow>
          <SymbolRow {...texts.motion}>
            <RoundPath
              d={ARROW_PATH}

              stroke="white"
              strokeWidth={1.4}
            />
          </SymbolRow>
          <SymbolRow {...texts.user}>
            <Circle r={6} fill={USER_POSITION_COLOR} stroke="white" strokeWidth={2} />
          </SymbolRow>
        </RowGroup>
      </Section>
    </Sheet>
  );
}
