import { useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { DOUBLE_TAP_MS } from '@/hooks/useResting';

/** Hidden from screen readers: whatever stands on it has a named way out. */
export function Scrim({ onPress }: { onPress: () => void }): ReactElement {
  // The second tap of a double tap lands here, and would cancel what the first one opened.
  const [shownAt] = useState(() => performance.now());
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={() => performance.now() - shownAt > DOUBLE_TAP_MS && onPress()}
      className="absolute inset-0 bg-scrim"
    />
  );
}
