import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { SheetHeader } from '@/components/ui/SheetHeader';

export function DataStatusScreen(): ReactElement {
  return <Sheet size="half" header={<SheetHeader title="DataStatus" />} />;
}
