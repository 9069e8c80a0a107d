import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

/** Hidden from screen readers: whatever stands on it has a named way out. */
export function Scrim({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={() => onPress()}
      className="absolute inset-0 bg-scrim"
    />
  );
}
