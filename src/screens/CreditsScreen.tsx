import type { ReactElement } from 'react';

import { ScrollScreen } from '@/components/ui/ScrollScreen';

export function CreditsScreen(): ReactElement {
  return <ScrollScreen title="Credits" />;
}
