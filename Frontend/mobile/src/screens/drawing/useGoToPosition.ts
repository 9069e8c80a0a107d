import { isEmptyBounds } from '@cad-gis-field/core/geometry';
import type { Coord } from '@cad-gis-field/core/model';
import { useEffect, useState } from 'react';
import { visibleExtent, type Camera } from '@/canvas';
import { useProjectStore } from '@/store/projectStore';
import { askForPosition } from '@/store/takeFix';
import { showProblem } from '@/store/toastStore';

/** Centres on the position as soon as there is one. An empty project starts there by itself. */
export function useGoToPosition(camera: Camera, at: Coord | undefined): () => void {
  const [wanted, setWanted] = useState(false);
  const ready = useProjectStore((state) => state.tileRevision > 0);
  useEffect(() => {
    if (!at) return;
    const { draft, viewpoint } = useProjectStore.getState().personal;
    const blank = ready && !camera.moved && !draft && !viewpoint && isEmptyBounds(visibleExtent());
    if (wanted || blank) camera.centreOn(at);
    setWanted(false);
  }, [at, camera, ready, wanted]);
  return () => void askForPosition().then(setWanted, showProblem);
}
