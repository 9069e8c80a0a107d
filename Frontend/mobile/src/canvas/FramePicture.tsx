import { Group, Picture } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import type { Frame } from './scene/sceneRenderer';
import { matrixBetween, type View } from './view';

interface Props {
  frame: SharedValue<Frame>;
  live: SharedValue<View>;
}

/** Moves the last frame with the fingers, on the UI thread, until the next is recorded. */
export function FramePicture({ frame, live }: Props): ReactElement {
  const picture = useDerivedValue(() => frame.get().picture);
  const matrix = useDerivedValue(() => matrixBetween(frame.get().view, live.get()));
  return (
    <Group matrix={matrix}>
      <Picture picture={picture} />
    </Group>
  );
}
