import type { ReactElement } from 'react';
import { Image } from 'react-native';

import appIcon from '@/assets/appIcon.png';

const CORNER_TO_SIZE_RATIO = 0.24;

export function AppIcon({ size }: { size: number }): ReactElement {
  const style = { width: size, height: size, borderRadius: size * CORNER_TO_SIZE_RATIO };
  return <Image aria-hidden source={appIcon} style={style} />;
}
