import type { ReactElement } from 'react';

import { ScrollScreen } from '@/components/ui/ScrollScreen';

export function PrivacyScreen(): ReactElement {
  return <ScrollScreen title="Privacy" />;
}
