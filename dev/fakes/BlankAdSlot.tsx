import type { ReactElement } from 'react';
import { View } from 'react-native';

import { sizes } from '@/theme/tokens';

export function BlankAdSlot(): ReactElement {
  return <View style={{ height: sizes.touchTarget }} testID="ad-slot" />;
}
