import type { ReactElement } from 'react';

import { Row, type RowProps } from './Row';
import { SwitchIndicator } from './SwitchIndicator';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'aria-label'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <Row
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} />}
      {...rowProps}
    />
  );
}
