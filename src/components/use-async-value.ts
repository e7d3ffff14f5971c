import { useEffect, useState } from "react";

/**
 * Loads a value that a screen can do without, such as a thumbnail. Returns the latest result of the
 * memoized `loadValue`: null before the first, and after a failure.
 */
export function useAsyncValue<Value>(
  loadValue: (signal: AbortSignal) => Promise<Value>,
): Value | null {
  const [value, setValue] = useState<Value | null>(null);
  useEffect(() => {
    const controller = new AbortController();
    const applyValue = (loadedValue: Value | null): void => {
      if (!controller.signal.aborted) setValue(loadedValue);
    };
    loadValue(controller.signal).then(applyValue, () => applyValue(null));
    return () => controller.abort();
  }, [loadValue]);
  return value;
}
