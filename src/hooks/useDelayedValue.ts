import { useEffect, useState } from 'react';

/** Follows `value` once it has been unchanged for `delayMs`. */
export function useDelayedValue<Value>(value: Value, delayMs: number): Value {
  const [delayedValue, setDelayedValue] = useState(value);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDelayedValue(value), delayMs);
    return () => clearTimeout(timeoutId);
  }, [value, delayMs]);
  return delayedValue;
}
