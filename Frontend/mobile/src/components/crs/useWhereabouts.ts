import type { Place } from '@cad-gis-field/core/crs';
import { useEffect, useState } from 'react';
import { holdPosition, usePositionStore } from '@/store/positionStore';

/** The first fix only, so that a list sorted by it holds still. It never prompts. */
export function useWhereabouts(): Place | undefined {
  const [place, setPlace] = useState<Place | undefined>(() => usePositionStore.getState().fix);

  useEffect(() => {
    if (place) return;
    const release = holdPosition();
    const unsubscribe = usePositionStore.subscribe(({ fix }) => setPlace((first) => first ?? fix));
    return () => {
      unsubscribe();
      release();
    };
  }, [place]);

  return place;
}
