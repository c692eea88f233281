import type { ReactElement } from 'react';

import { ScrollScreen } from '@/components/ui/ScrollScreen';

export function PaywallScreen(): ReactElement {
  return <ScrollScreen title="Paywall" />;
}
