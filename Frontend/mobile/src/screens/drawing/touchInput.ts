import { samePlace } from '@cad-gis-field/core/geometry';
import type { Coord } from '@cad-gis-field/core/model';
import { toGround, toPixel, type CanvasTouch, type View } from '@/canvas';
import { aimAt, stopAiming } from '@/store/drawing/aiming';
import { chooseHandle, handleNear } from '@/store/drawing/cornerEdits';
import { inOrder, useDrawingStore, type DrawingState } from '@/store/drawing/drawingStore';
import { selectAt, selectInBox } from '@/store/drawing/selecting';
import { enterTappedVertex, wantsVertex } from '@/store/drawing/vertexInput';
import { useProjectStore } from '@/store/projectStore';

const { getState, setState } = useDrawingStore;

/** A held finger that moves less than this has not been dragged. */
const STILL_PX = 6;

/** Where the finger was first held, while it is dragging a handle or a box. */
let grabbedAt: Coord | undefined;

/** The box between two corners, square to the screen. */
export function boxCorners(view: View, from: Coord, to: Coord): Coord[] {
  const [a, b] = [toPixel(view, from[0], from[1]), toPixel(view, to[0], to[1])];
  return [from, toGround(view, b.x, a.y), to, toGround(view, a.x, b.y)];
}

const aimsByFinger = (state: DrawingState): boolean =>
  wantsVertex(state) && !useProjectStore.getState().personal.crosshair;

async function tap({ at, view }: CanvasTouch): Promise<void> {
  const state = getState();
  const { operation } = state;
  if (operation?.kind === 'box') {
    if (operation.corner) await selectInBox(boxCorners(view, operation.corner, at));
    else setState({ operation: { kind: 'box', corner: at } });
    return stopAiming();
  }
  if (operation?.kind === 'vertices') {
    // A tap on a handle always chooses it; holding or typing puts a vertex next to one.
    const handle = handleNear(at, view.scale);
    const again = handle && operation.handle && samePlace(handle.at, operation.handle.at);
    if (handle) return chooseHandle(again ? undefined : handle);
    if (!operation.handle) return;
  }
  if (!wantsVertex(state)) return selectAt(at, view.scale);
  if (aimsByFinger(state)) await enterTappedVertex(at, view.scale);
}

function hold(touch: CanvasTouch): void {
  const state = getState();
  grabbedAt = undefined;
  if (state.operation?.kind === 'vertices') {
    const handle = handleNear(touch.at, touch.view.scale);
    if (handle) chooseHandle(handle);
    grabbedAt = handle && touch.at;
  } else if (!wantsVertex(state) && !(state.operation?.kind === 'box' && state.operation.corner)) {
    setState({ operation: { kind: 'box', corner: touch.at } });
    grabbedAt = touch.at;
  }
  follow(touch);
}

function follow({ phase, at, view }: CanvasTouch): void {
  const state = getState();
  if (state.operation?.kind === 'box') return setState({ aim: { at } });
  if (aimsByFinger(state)) aimAt(at, view.scale, phase === 'hover' ? undefined : at);
}

async function release(touch: CanvasTouch, from: Coord | undefined): Promise<void> {
  const { at, view } = touch;
  const state = getState();
  const still = from && Math.hypot(at[0] - from[0], at[1] - from[1]) < STILL_PX * view.scale;
  if (state.operation?.kind === 'box') {
    if (still) setState({ operation: undefined, aim: undefined });
    return tap(touch);
  }
  return aimsByFinger(state) && !still ? enterTappedVertex(at, view.scale) : stopAiming();
}

/** Gives a touch on the canvas to whatever the dock is asking for. */
export function onCanvasTouch(touch: CanvasTouch): void {
  switch (touch.phase) {
    case 'tap':
      return void inOrder(() => tap(touch));
    case 'hold':
      return hold(touch);
    case 'drag':
    case 'hover':
      return follow(touch);
    case 'release': {
      const from = grabbedAt;
      grabbedAt = undefined;
      return void inOrder(() => release(touch, from));
    }
    case 'cancel':
      if (grabbedAt && getState().operation?.kind === 'box') setState({ operation: undefined });
      grabbedAt = undefined;
      stopAiming();
  }
}
