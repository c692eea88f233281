import type { ReactElement } from 'react';

import { ScrollScreen } from '@/components/ui/ScrollScreen';

export function AlertsHelpScreen(): ReactElement {
  return <ScrollScreen title="AlertsHelp" />;
}
