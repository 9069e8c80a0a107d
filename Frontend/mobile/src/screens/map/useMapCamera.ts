import { boundsOfCoords, distanceBetween, isEmptyBounds } from '@cad-gis-field/core/geometry';
import type { Coord } from '@cad-gis-field/core/model';
import { useEffect, useRef } from 'react';
import { useCamera, visibleExtent, type Camera } from '@/canvas';
import { useProjectStore } from '@/store/projectStore';
import { askForPosition } from '@/store/takeFix';

interface MapCamera {
  camera: Camera;
  /** Goes to the position, and follows it until the view is moved off. */
  locate: () => void;
  showWayTo: (target: Coord) => void;
}

/** The position may stray this far from the middle before the map is drawn again. */
const SLACK_PX = 40;

/** Opens on the whole project or, where that is empty, on the position. */
export function useMapCamera(here: Coord | undefined): MapCamera {
  const camera = useCamera();
  const tilesReady = useProjectStore((state) => state.tileRevision > 0);
  // The centre that following last set. Any other centre is the user's own choice.
  const followed = useRef<Coord | undefined>(undefined);

  useEffect(() => {
    if (!tilesReady) return;
    const extent = visibleExtent();
    if (isEmptyBounds(extent)) followed.current = [camera.view.e, camera.view.n];
    else camera.fit(extent);
  }, [camera, tilesReady]);

  useEffect(() => {
    const { e, n, scale } = camera.view;
    if (!here || !followed.current) return;
    if (distanceBetween(followed.current, [e, n]) > scale) followed.current = undefined;
    else if (distanceBetween(here, [e, n]) > SLACK_PX * scale) {
      followed.current = here;
      camera.centreOn(here);
    }
  }, [camera, here, tilesReady]);

  return {
    camera,
    locate() {
      if (here) camera.centreOn(here);
      followed.current = [camera.view.e, camera.view.n];
      void askForPosition();
    },
    showWayTo: (target) => camera.fit(boundsOfCoords(here ? [here, target] : [target])),
  };
}
