import throttle from 'lodash.throttle';
import { useEffect, useMemo, useState } from 'react';

/** Follows `value`, changing at most once per `intervalMs` and always ending on the latest. */
export function useThrottledValue(value: string, intervalMs: number): string {
  const [throttledValue, setThrottledValue] = useState(value);
  const updateValue = useMemo(
    () => throttle(setThrottledValue, intervalMs),
    [intervalMs],
  );

  useEffect(() => {
    updateValue(value);
  }, [updateValue, value]);
  useEffect(() => updateValue.cancel, [updateValue]);

  return throttledValue;
}
