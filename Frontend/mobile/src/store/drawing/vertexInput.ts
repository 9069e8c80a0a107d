import type { Coord } from '@cad-gis-field/core/model';
import { resolveTap, stopAiming } from './aiming';
import { editHandle } from './cornerEdits';
import { drawVertex } from './drafting';
import { useDrawingStore, type DrawingState } from './drawingStore';
import { moveVia } from './selectionEdits';

const { getState, setState } = useDrawingStore;

export const wantsVertex = ({ tool, operation }: DrawingState): boolean =>
  tool !== 'select' ||
  operation?.kind === 'move' ||
  (operation?.kind === 'vertices' && operation.handle !== undefined);

/** The one door for every vertex: tapped, typed or measured. It is taken exactly as given. */
export async function enterVertex(at: Coord): Promise<boolean> {
  const { operation } = getState();
  setState({ lastSnap: undefined });
  if (operation?.kind === 'move') return moveVia(at, operation.base);
  if (operation?.kind === 'vertices') return editHandle(at);
  return drawVertex(at);
}

/** Only a place on the screen is snapped. */
export async function enterTappedVertex(at: Coord, scale: number): Promise<void> {
  try {
    const aim = await resolveTap(at, scale);
    if (aim && (await enterVertex(aim.at))) setState({ lastSnap: aim.snap, oneOff: undefined });
  } finally {
    stopAiming();
  }
}
