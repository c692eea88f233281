import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import type { BoundaryKind } from '@/domain/tectonics/boundaryPoint';

import { RoundPath } from '../ui/RoundPath';

const SYMBOL_PATHS = {
  convergent: { d: 'M-14 0H14', strokeWidth: 1.6 },
  subduction: { d: 'M-14 2H14M-9 2l3 -4l3 4M3 2l3 -4l3 4', strokeWidth: 1.4 },
  divergent: { d: 'M-14 -1.5H14M-14 1.5H14', strokeWidth: 1.1 },
  transform: { d: 'M-13.5 0H14', strokeWidth: 2, strokeDasharray: '0.01 4.5' },
} satisfies Record<BoundaryKind, object>;

interface LineSymbolProps {
  kind: BoundaryKind;
  color: string;
  isSlanted?: boolean;
}

/** SVG content: the line of `kind` as the map draws it, 28 long and centred on the origin. */
export function LineSymbol({ kind, color, isSlanted = false }: LineSymbolProps): ReactElement {
  return (
    <G transform={`rotate(${isSlanted ? -25 : 0})`}>
      <RoundPath {...SYMBOL_PATHS[kind]} fill={color} stroke={color} />
    </G>
  );
}
