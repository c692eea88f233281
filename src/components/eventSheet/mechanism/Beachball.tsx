import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { traceDilatationRings } from '@/domain/impact/beachball';
import type { Mechanism } from '@/domain/impact/mechanism';
import { BEACHBALL_COLORS } from '@/theme/impactColors';
import { useTheme } from '@/theme/ThemeContext';

export const DIAGRAM_HEIGHT = 92;
const RADIUS = 44;

export const Beachball = memo(({ mechanism }: { mechanism: Mechanism }): ReactElement => {
  const { colors } = useTheme();
  const dilatationPath = traceDilatationRings(mechanism)
    .map(ring =>
      ring.map(([east, north]) => `${(RADIUS * east).toFixed(2)} ${(-RADIUS * north).toFixed(2)}`),
    )
    .map(points => `M${points.join('L')}Z`)
    .join('');
  return (
    <Svg width={DIAGRAM_HEIGHT} height={DIAGRAM_HEIGHT} viewBox="-46 -46 92 92">
      <Circle r={RADIUS} fill={BEACHBALL_COLORS.compression} />
      <Path d={dilatationPath} fill={BEACHBALL_COLORS.dilatation} fillRule="evenodd" />
      <Circle r={RADIUS} fill="none" stroke={colors.text} strokeWidth={1.5} />
    </Svg>
  );
});
