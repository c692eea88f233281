import type { ReactElement } from 'react';

import { Icon } from './Icon';

/** Marks a choice that needs Pro. */
export function LockIcon(): ReactElement {
  return <Icon name="lock" size={11} color="secondaryText" />;
}
