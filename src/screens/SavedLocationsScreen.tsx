import type { ReactElement } from 'react';

import { ScrollScreen } from '@/components/ui/ScrollScreen';

export function SavedLocationsScreen(): ReactElement {
  return <ScrollScreen title="SavedLocations" />;
}
