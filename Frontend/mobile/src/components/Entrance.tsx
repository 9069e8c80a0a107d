import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Easing, Platform, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface Props {
  /** How far below its place the content starts, in dp. */
  rise: number;
  style?: ViewStyle;
  children: ReactNode;
}

/** Slides its content into place once, unless the user has asked for less motion. */
export function Entrance({ rise, style, children }: Props): ReactElement {
  const still = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(still ? 0 : rise));

  useEffect(() => {
    const slide = Animated.timing(offset, {
      toValue: 0,
      duration: 180,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    slide.start();
    return slide.stop;
  }, [offset]);

  return (
    <Animated.View style={{ ...style, transform: [{ translateY: offset }] }}>
      {children}
    </Animated.View>
  );
}
