import type { ReactElement } from 'react';

import { GlobeOverlay } from '@/components/globe/GlobeOverlay';

export function PlaybackScreen(): ReactElement {
  return <GlobeOverlay topBar={null} />;
}
