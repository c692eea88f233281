import type { PropsWithChildren, ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { Row } from '@/components/ui/Row';
import { OCEAN_COLOR } from '@/theme/dataColors';
import { radii } from '@/theme/tokens';

interface SymbolRowProps {
  title: string;
  subtitle?: string;
}

/** `children` are SVG shapes in a 40-point square centred on the origin. */
export function SymbolRow({ children, ...texts }: PropsWithChildren<SymbolRowProps>): ReactElement {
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
