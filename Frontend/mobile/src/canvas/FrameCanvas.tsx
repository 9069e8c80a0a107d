import { Canvas, Group, Picture } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import type { Frame } from './scene/sceneRenderer';
import { matrixBetween, type View } from './view';

interface Props {
  frame: SharedValue<Frame>;
  live: SharedValue<View>;
}

/**
 * Moves the last frame with the fingers, on the UI thread, until the next is recorded. A Skia
 * canvas draws everything again on each render or new picture, hence one for each frame, memoised.
 */
export const FrameCanvas = memo(function FrameCanvas({ frame, live }: Props): ReactElement {
  const picture = useDerivedValue(() => frame.get().picture);
  const matrix = useDerivedValue(() => matrixBetween(frame.get().view, live.get()));
  return (
    <Canvas style={StyleSheet.absoluteFill} colorSpace="srgb">
      <Group matrix={matrix}>
        <Picture picture={picture} />
      </Group>
    </Canvas>
  );
});
