import type { ReactElement } from 'react';

import { ScrollScreen } from '@/components/ui/ScrollScreen';

export function AlertsScreen(): ReactElement {
  return <ScrollScreen title="Alerts" />;
}
