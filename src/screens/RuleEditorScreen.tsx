import type { ReactElement } from 'react';

import { ScrollScreen } from '@/components/ui/ScrollScreen';

export function RuleEditorScreen(): ReactElement {
  return <ScrollScreen title="RuleEditor" />;
}
