import { distanceBetween, isEmptyBounds } from '@cad-gis-field/core/geometry';
import type { Coord } from '@cad-gis-field/core/model';
import { useEffect } from 'react';
import { useProjectStore } from '@/store/projectStore';
import { askForPosition } from '@/store/takeFix';
import type { Camera } from './camera';
import { visibleExtent } from './visibleExtent';

/** The position may stray this far from the middle before the map is drawn again. */
const SLACK_PX = 40;

/**
 * Opens on the whole project or, where that is empty, on the position. Gives the action that goes
 * to the position and follows it, until the view is pointed elsewhere.
 */
export function useFollowing(camera: Camera, here: Coord | undefined): () => void {
  const tilesReady = useProjectStore((state) => state.tileRevision > 0);

  useEffect(() => {
    if (!tilesReady || camera.pointed) return;
    const extent = visibleExtent();
    if (isEmptyBounds(extent)) camera.following = true;
    else camera.fitTightly(extent);
  }, [camera, tilesReady]);

  useEffect(() => {
    const { e, n, scale } = camera.view;
    if (here && camera.following && distanceBetween(here, [e, n]) > SLACK_PX * scale) {
      camera.follow(here);
    }
  }, [camera, here, tilesReady]);

  return () => {
    camera.follow(here);
    void askForPosition();
  };
}
