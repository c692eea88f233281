import type { ReactElement } from 'react';

import { ScrollScreen } from '@/components/ui/ScrollScreen';

export function TermsScreen(): ReactElement {
  return <ScrollScreen title="Terms" />;
}
