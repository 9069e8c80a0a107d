import { useEffect, useState } from 'react';

/** Longer than the gap in a gloved double tap, and shorter than any wait between two meant ones. */
export const DOUBLE_TAP_MS = 600;

/** True for a moment after each new `key`: time for a second tap to pass. */
export function useResting(key: string | number | undefined): boolean {
  const [rested, setRested] = useState<string | number>();
  useEffect(() => {
    if (key === undefined) return;
    const timer = setTimeout(() => setRested(key), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [key]);
  return key !== undefined && rested !== key;
}
