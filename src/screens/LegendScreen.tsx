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

const LINE_SYMBOLS = [
  { name: 'convergent', color: BOUNDARY_COLORS.convergent, dashes: undefined },
  { name: 'divergent', color: BOUNDARY_COLORS.divergent, dashes: '4 3' },
  { name: 'transform', color: BOUNDARY_COLORS.transform, dashes: '1.5 2.5' },
  { name: 'fault', color: FAULT_COLOR, dashes: undefined },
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
          {LINE_SYMBOLS.map(({ name, color, dashes }) => (
            <SymbolRow key={name} {...t(`globe.legend.${name}`, { returnObjects: true })}>
              <Path
                d="M-13 8 C-4 8 4 -8 13 -8"
                fill="none"
                stroke={color}
                strokeWidth={1.5}
                strokeDasharray={dashes}
              />
            </SymbolRow>
          ))}
          <SymbolRow title={t('globe.legend.user')}>
            <Circle r={6} fill={USER_POSITION_COLOR} stroke="white" strokeWidth={2} />
          </SymbolRow>
        </RowGroup>
      </Section>
    </Sheet>
  );
}
