import type { ReactElement } from 'react';

interface ControlSelectProps<Value extends string> {
  label: string;
  values: readonly Value[];
  initialValue?: Value;
  onChange: (value: Value) => void;
}

export function ControlSelect<Value extends string>({
  label,
  values,
  initialValue,
  onChange,
}: ControlSelectProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select
        defaultValue={initialValue}
        onChange={event => onChange(values[event.target.selectedIndex])}
      >
        {values.map(value => (
          <option key={value}>{value}</option>
        ))}
      </select>
    </label>
  );
}
