import type { ReactElement } from 'react';

import { ScrollScreen } from '@/components/ui/ScrollScreen';

export function LicencesScreen(): ReactElement {
  return <ScrollScreen title="Licences" />;
}
