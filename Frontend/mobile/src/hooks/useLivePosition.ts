import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { keepProposedShift } from '@/store/datumShift';
import { readLivePosition, subscribeToLivePosition, type LivePosition } from '@/store/livePosition';
import { holdPosition } from '@/store/positionStore';

/**
 * The position in the open project, while this screen is in front. It never prompts for
 * permission: `askForPosition` and `takeFix` do. Every fix renders the component that calls it.
 */
export function useLivePosition(): LivePosition {
  const [live, setLive] = useState(readLivePosition);
  useFocusEffect(
    useCallback(() => {
      const update = (): void => {
        setLive(readLivePosition());
        keepProposedShift();
      };
      const stops = [subscribeToLivePosition(update), holdPosition()];
      update();
      return () => stops.forEach((stop) => stop());
    }, []),
  );
  return live;
}
