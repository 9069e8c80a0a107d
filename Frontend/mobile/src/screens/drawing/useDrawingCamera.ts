import { shapeBounds, type Bounds } from '@cad-gis-field/core/geometry';
import { useEffect } from 'react';
import { useCamera, type Camera } from '@/canvas';
import { chooseTool, storedDraft } from '@/store/drawing/drafting';
import { inOrder, useDrawingStore } from '@/store/drawing/drawingStore';
import { select } from '@/store/drawing/selecting';
import { closePanel } from '@/store/parcels/parcelPanelStore';
import { isOpen, setPersonal, useProjectStore } from '@/store/projectStore';

const SAVE_AFTER_MS = 800;

export interface Focus {
  focusId?: string;
  area?: Bounds;
}

async function showEntity(camera: Camera, id: string): Promise<void> {
  // Looking at a point must not cost an unfinished shape.
  if (!storedDraft()) await chooseTool('select');
  await select([id]);
  const [feature] = useDrawingStore.getState().selected;
  if (feature) camera.fit(shapeBounds(feature.entity));
}

/** Starts where the project was left, and follows what the route asks to see. */
export function useDrawingCamera(projectId: string, focus: Focus): Camera {
  const camera = useCamera(useProjectStore.getState().personal.viewpoint);

  useEffect(() => {
    const { focusId, area } = focus;
    if (focusId || area) closePanel();
    if (focusId) void inOrder(() => showEntity(camera, focusId));
    else if (area) camera.fitTightly(area);
  }, [camera, focus]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const save = (): void => {
      timer = undefined;
      const { e, n, scale, rotation } = camera.view;
      // Losing the view is harmless, and the next real write will report a full disk.
      if (isOpen(projectId) && camera.pointed) {
        setPersonal({ viewpoint: { e, n, scale, rotation } }).catch(() => undefined);
      }
    };
    const unsubscribe = camera.seen.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(save, SAVE_AFTER_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
      if (timer) save();
    };
  }, [camera, projectId]);

  return camera;
}
