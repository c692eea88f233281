import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface RadioRowProps extends Omit<RowProps, 'role' | 'aria-checked' | 'trailing'> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactElement {
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected ? <Icon name="check" /> : null}
      {...rowProps}
    />
  );
}
