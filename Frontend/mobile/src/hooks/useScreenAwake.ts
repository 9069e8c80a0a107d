import { useFocusEffect } from '@react-navigation/native';
import { keepScreenAwake } from '@/services/position';

/** Keeps the display on while this screen is in front. */
export function useScreenAwake(): void {
  useFocusEffect(keepScreenAwake);
}
