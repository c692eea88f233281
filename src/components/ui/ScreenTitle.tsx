import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

export interface ScreenTitleProps {
  title: string;
  subtitle?: string;
}

export function ScreenTitle({ title, subtitle }: ScreenTitleProps): ReactElement {
  return (
    <View>
      <AppText role="heading" variant="title" isCompact>
        {title}
      </AppText>
      {subtitle !== undefined && <AppText color="secondaryText">{subtitle}</AppText>}
    </View>
  );
}
