import type { ReactElement } from 'react';

import { ScrollScreen } from '@/components/ui/ScrollScreen';

export function ListScreen(): ReactElement {
  return <ScrollScreen title="List" />;
}
