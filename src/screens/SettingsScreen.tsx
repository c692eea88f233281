import type { ReactElement } from 'react';

import { ScrollScreen } from '@/components/ui/ScrollScreen';

export function SettingsScreen(): ReactElement {
  return <ScrollScreen title="Settings" />;
}
