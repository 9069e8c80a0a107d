import type { Coord, PointRecord } from '@cad-gis-field/core/model';
import { useMemo } from 'react';
import type { Mark } from '@/canvas';
import type { LivePosition } from '@/store/livePosition';

/** The position with its accuracy circle, the target, and the way between them. */
export function useWayMarks(live: LivePosition, target?: PointRecord): Mark[] {
  const { position, accuracy, status } = live;
  // By value: new marks redraw the canvas, and a fix at rest or growing old changes nothing on it.
  const [e, n] = position?.coord ?? [];
  return useMemo(() => {
    const here: Coord | undefined = e === undefined || n === undefined ? undefined : [e, n];
    const marks: Mark[] = [];
    if (here && target) marks.push({ kind: 'guide', from: here, to: [target.e, target.n] });
    if (target) marks.push({ kind: 'target', at: [target.e, target.n], label: target.pointId });
    if (here) marks.push({ kind: 'position', at: here, accuracy, stale: status !== 'live' });
    return marks;
  }, [e, n, accuracy, status, target]);
}
