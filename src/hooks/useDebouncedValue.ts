import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 250;

/** Follows `value` once typing pauses, so that a look-up does not run for each keystroke. */
export function useDebouncedValue<T>(value: T): T {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedValue(value), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [value]);
  return debouncedValue;
}
