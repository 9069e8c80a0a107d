import type { ReactElement } from 'react';
import { View } from 'react-native';
import { inkFor } from '@/theme/ink';

interface Props {
  color: string;
  size?: number;
  /** For a hidden layer. */
  hollow?: boolean;
}

/** A layer's colour as the canvas shows it. */
export function LayerSwatch({ color, size = 24, hollow }: Props): ReactElement {
  const ink = inkFor(color);
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 4,
        borderWidth: 2,
        borderColor: ink,
        backgroundColor: hollow ? undefined : ink,
      }}
    />
  );
}
