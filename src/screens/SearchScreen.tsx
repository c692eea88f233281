import type { ReactElement } from 'react';

import { ScrollScreen } from '@/components/ui/ScrollScreen';

export function SearchScreen(): ReactElement {
  return <ScrollScreen title="Search" />;
}
