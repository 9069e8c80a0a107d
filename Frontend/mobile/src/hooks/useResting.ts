import { useEffect, useState } from 'react';

/** Longer than the gap in a gloved double tap, and shorter than any wait between two meant ones. */
const REST_MS = 600;

/** True for a moment at first, and whenever `key` changes: time for a second tap to pass. */
export function useResting(key: string | number): boolean {
  const [rested, setRested] = useState<string | number>();
  if (rested !== undefined && rested !== key) setRested(undefined);
  useEffect(() => {
    const timer = setTimeout(() => setRested(key), REST_MS);
    return () => clearTimeout(timer);
  }, [key]);
  return rested !== key;
}
