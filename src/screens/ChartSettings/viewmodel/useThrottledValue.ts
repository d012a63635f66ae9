import throttle from 'lodash.throttle';
import { startTransition, useEffect, useMemo, useState } from 'react';

/** Follows value at most once every intervalMs, in a transition, so that controls respond first. */
export function useThrottledValue<Value>(value: Value, intervalMs: number): Value {
  const [throttledValue, setThrottledValue] = useState(value);
  const updateValue = useMemo(
    () => throttle((next: Value) => startTransition(() => setThrottledValue(next)), intervalMs),
    [intervalMs],
  );

  useEffect(() => {
    updateValue(value);
  }, [updateValue, value]);
  useEffect(() => updateValue.cancel, [updateValue]);

  return throttledValue;
}
