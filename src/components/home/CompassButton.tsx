import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Path, Svg } from 'react-native-svg';

import { GlassCapsule } from '@/components/ui/GlassCapsule';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { useAppStore } from '@/hooks/useAppContext';
import { useTheme } from '@/theme/ThemeContext';
import { sizes } from '@/theme/tokens';

const MIN_VISIBLE_ANGLE_DEGREES = 1;

/** Appears when the globe is turned or tilted, points north, and resets both angles. */
export function CompassButton(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const controller = useAppStore('globe', state => state.controller);
  const headingDegrees = useAppStore('globe', state => state.idlePose?.headingDegrees ?? 0);
  const tiltDegrees = useAppStore('globe', state => state.idlePose?.tiltDegrees ?? 0);
  if (Math.max(Math.abs(headingDegrees), tiltDegrees) < MIN_VISIBLE_ANGLE_DEGREES) {
    return null;
  }
  return (
    <ScalePressable
      aria-label={t('globe.controls.compass')}
      onPress={() => controller?.flyTo({ headingDegrees: 0, tiltDegrees: 0 })}
    >
      <GlassCapsule>
        <Svg
          width={sizes.touchTarget}
          height={sizes.touchTarget}
          viewBox="-24 -24 48 48"
          style={{ transform: [{ rotate: `${-headingDegrees}deg` }] }}
        >
          <Path d="M0 -13 L5 0 H-5 Z" fill={colors.text} />
          <Path d="M0 13 L5 0 H-5 Z" fill={colors.strongFill} />
        </Svg>
      </GlassCapsule>
    </ScalePressable>
  );
}
