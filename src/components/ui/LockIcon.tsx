import type { ReactElement } from 'react';

import type { ThemeColors } from '@/theme/themes';

import { Icon } from './Icon';

/** Marks a choice that needs Pro. */
export function LockIcon({ color = 'secondaryText' }: { color?: keyof ThemeColors }): ReactElement {
  return <Icon name="lock" size={11} color={color} />;
}
