import type { Layer } from '@cad-gis-field/core/model';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Icon, Text } from '@/components';
import { LayerSwatch } from '@/components/layers/LayerSwatch';
import { colors, shadows } from '@/theme';

export interface LayerDrag {
  start: (layerId: string, fingerY: number) => void;
  move: (fingerY: number) => void;
  end: (dropped: boolean) => void;
}

/** Hidden from screen readers, which reorder with the arrows of "Edit layers". */
export function LayerHandle({ layerId, drag }: { layerId: string; drag: LayerDrag }): ReactElement {
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        // Sooner than the list would start to scroll.
        .minDistance(2)
        .onStart(({ absoluteY }) => drag.start(layerId, absoluteY))
        .onUpdate(({ absoluteY }) => drag.move(absoluteY))
        .onEnd((_, dropped) => drag.end(dropped)),
    [drag, layerId],
  );
  return (
    <GestureDetector gesture={pan}>
      <View aria-hidden collapsable={false} style={HANDLE}>
        <Icon name="reorder-two-outline" size={22} color={colors.outline} />
      </View>
    </GestureDetector>
  );
}

const HANDLE = {
  width: 48,
  marginRight: -6,
  alignSelf: 'stretch',
  alignItems: 'center',
  justifyContent: 'center',
} as const;
const ACROSS = { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' } as const;

interface GhostProps {
  layer: Layer;
  height: number;
  rowY: SharedValue<number>;
  gapY: SharedValue<number>;
}

/** The lifted row under the finger, and a line where it will land. */
export function LayerGhost({ layer, height, rowY, gapY }: GhostProps): ReactElement {
  const row = useAnimatedStyle(() => ({ transform: [{ translateY: rowY.get() }] }));
  const gap = useAnimatedStyle(() => ({ transform: [{ translateY: gapY.get() - 2 }] }));
  return (
    <>
      <Animated.View style={[ACROSS, gap]}>
        <View className="h-1 bg-primary" />
      </Animated.View>
      <Animated.View style={[ACROSS, row]}>
        <View
          className="ml-1 mr-28 flex-row items-center gap-3 rounded-lg border-2 border-primary bg-white px-2"
          style={{ ...shadows.floating, height }}
        >
          <Icon name="reorder-two-outline" size={22} color={colors.primary.DEFAULT} />
          <LayerSwatch color={layer.color} />
          <Text numberOfLines={1} className="flex-1 font-semibold">
            {layer.name}
          </Text>
        </View>
      </Animated.View>
    </>
  );
}
