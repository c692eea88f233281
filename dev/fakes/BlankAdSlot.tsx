import type { ReactElement } from 'react';
import { View } from 'react-native';

export function BlankAdSlot(): ReactElement {
  return <View testID="ad-slot" />;
}
