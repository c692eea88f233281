import type { ReactElement } from 'react';

import { ScrollScreen } from '@/components/ui/ScrollScreen';

export function AddLocationScreen(): ReactElement {
  return <ScrollScreen title="AddLocation" />;
}
