import { useState } from 'react';

/**
 * `value`, or the last value that was present. A screen uses it to keep its content while it
 * closes after removing its own record. `value` must keep its identity between renders.
 */
export function useRetainedValue<T>(value: T | null | undefined): T | null {
  const [retainedValue, setRetainedValue] = useState(value ?? null);
  const currentValue = value ?? retainedValue;
  if (currentValue !== retainedValue) setRetainedValue(currentValue);
  return currentValue;
}
