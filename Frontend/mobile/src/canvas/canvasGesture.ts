import type { Coord } from '@cad-gis-field/core/model';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { makeMutable } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Camera } from './camera';
import { panned, pinched, toGround, type View } from './view';

/**
 * A finger held on the canvas goes `hold`, `drag`…, then `release`; a mouse gives `hover`. Either
 * may end in `cancel`, as when a second finger lands.
 */
export type TouchPhase = 'tap' | 'hold' | 'drag' | 'release' | 'hover' | 'cancel';

export interface CanvasTouch {
  phase: TouchPhase;
  at: Coord;
  view: View;
}

const HOLD_MS = 300;
/** Well past a hold, which then wins, so that no length of press is neither. */
const TAP_MS = 1500;
/** A gloved tap rolls a little. */
const SLOP_PX = 12;
/** Where a held finger means nothing, the drawing can be nudged. */
const FINE_SLOP_PX = 3;
/** A pinch turns the map only beyond this, so that zooming leaves north alone. */
const TURN_THRESHOLD = 0.2;

export function canvasGesture(
  { live, report }: Camera,
  onTouch: (touch: CanvasTouch) => void,
  aims: boolean,
): ComposedGesture {
  const fingersShared = makeMutable(false);
  const panning = makeMutable(false);
  const holding = makeMutable(false);
  const turning = makeMutable(false);

  const move = (view: View): void => {
    'worklet';
    live.set(view);
    scheduleOnRN(report, view, true);
  };
  const settle = (): void => {
    'worklet';
    scheduleOnRN(report, live.get(), false);
  };
  const send = (phase: TouchPhase, x: number, y: number): void => {
    'worklet';
    const view = live.get();
    scheduleOnRN(onTouch, { phase, at: toGround(view, x, y), view });
  };

  const pan = Gesture.Pan()
    .minDistance(aims ? SLOP_PX : FINE_SLOP_PX)
    .averageTouches(true)
    .onTouchesDown(({ numberOfTouches }) => {
      fingersShared.set(numberOfTouches > 1);
      if (numberOfTouches > 1 && holding.get()) {
        holding.set(false);
        send('cancel', 0, 0);
      }
    })
    .onStart(() => panning.set(!holding.get()))
    .onChange(({ changeX, changeY }) => {
      if (panning.get()) move(panned(live.get(), changeX, changeY));
    })
    .onEnd(() => {
      if (panning.get()) settle();
      panning.set(false);
    });

  const pinch = Gesture.Pinch()
    .onChange(({ focalX, focalY, scaleChange, numberOfPointers }) => {
      if (numberOfPointers > 1) move(pinched(live.get(), focalX, focalY, scaleChange, 0));
    })
    .onEnd(settle);

  const turn = Gesture.Rotation()
    .onStart(() => turning.set(false))
    .onChange(({ anchorX, anchorY, rotation, rotationChange }) => {
      if (turning.get()) move(pinched(live.get(), anchorX, anchorY, 1, rotationChange));
      else turning.set(Math.abs(rotation) > TURN_THRESHOLD);
    })
    .onEnd(settle);

  const tap = Gesture.Tap()
    .maxDistance(SLOP_PX)
    .maxDuration(TAP_MS)
    .onEnd(({ x, y }, succeeded) => {
      if (succeeded && !fingersShared.get() && !holding.get()) send('tap', x, y);
    });

  const hold = Gesture.Pan()
    .enabled(aims)
    .activateAfterLongPress(HOLD_MS)
    .onStart(({ x, y }) => {
      if (fingersShared.get() || panning.get()) return;
      holding.set(true);
      send('hold', x, y);
    })
    .onUpdate(({ x, y }) => {
      if (holding.get()) send('drag', x, y);
    })
    .onEnd(({ x, y }, succeeded) => {
      if (holding.get()) send(succeeded ? 'release' : 'cancel', x, y);
      holding.set(false);
    });

  const hover = Gesture.Hover()
    .enabled(aims)
    .onUpdate(({ x, y }) => {
      if (!holding.get()) send('hover', x, y);
    })
    .onEnd(() => {
      if (!holding.get()) send('cancel', 0, 0);
    });

  return Gesture.Simultaneous(pan, pinch, turn, Gesture.Race(tap, hold), hover);
}
