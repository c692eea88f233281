import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Path } from 'react-native-svg';

import { MarkerSamples } from '@/components/legend/MarkerSamples';
import { SymbolRow } from '@/components/legend/SymbolRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { BOUNDARY_COLORS, FAULT_COLOR, USER_POSITION_COLOR } from '@/theme/dataColors';

const LINE_PATH = 'M-13 7 L13 -7';
const TEETH_PATH = 'M-9 4.8 L-8.4 -1.2 L-3.7 2 Z M2 -1.1 L2.6 -7.1 L7.3 -3.9 Z';

const LINE_SYMBOLS = [
  { name: 'convergent', color: BOUNDARY_COLORS.convergent },
  { name: 'subduction', color: BOUNDARY_COLORS.convergent, d: `${LINE_PATH} ${TEETH_PATH}` },
  { name: 'divergent', color: BOUNDARY_COLORS.divergent, strokeDasharray: '4 3' },
  { name: 'transform', color: BOUNDARY_COLORS.transform, strokeDasharray: '1.5 2.5' },
  { name: 'fault', color: FAULT_COLOR, strokeWidth: 0.75 },
] as const;

export function LegendScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet header={<SheetHeader title={t('globe.legend.title')} />}>
      <Section title={t('globe.legend.magnitude')} footnote={t('globe.legend.magnitudeNote')}>
        <MarkerSamples />
      </Section>
      <Section title={t('globe.legend.lines')} footnote={t('globe.legend.linesNote')}>
        <RowGroup>
          {LINE_SYMBOLS.map(({ name, color, ...pathProps }) => (
            <SymbolRow key={name} {...t(`globe.legend.${name}`, { returnObjects: true })}>
              <Path d={LINE_PATH} fill={color} stroke={color} strokeWidth={1.25} {...pathProps} />
            </SymbolRow>
          ))}
          <SymbolRow {...t('globe.legend.user', { returnObjects: true })}>
            <Circle r={6} fill={USER_POSITION_COLOR} stroke="white" strokeWidth={2} />
          </SymbolRow>
        </RowGroup>
      </Section>
    </Sheet>
  );
}
