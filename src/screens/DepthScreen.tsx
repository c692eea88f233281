import type { ReactElement } from 'react';

import { GlobeOverlay } from '@/components/globe/GlobeOverlay';

export function DepthScreen(): ReactElement {
  return <GlobeOverlay topBar={null} />;
}
