import type { PointRecord } from '@cad-gis-field/core/model';
import { useMemo } from 'react';
import type { Mark } from '@/canvas';
import type { LivePosition } from '@/store/livePosition';

/** The position with its accuracy circle, the target, and the way between them. */
export function useWayMarks(live: LivePosition, target?: PointRecord): Mark[] {
  const { position, accuracy, status } = live;
  return useMemo(() => {
    const marks: Mark[] = [];
    if (position && target) {
      marks.push({ kind: 'guide', from: position.coord, to: [target.e, target.n] });
    }
    if (target) marks.push({ kind: 'target', at: [target.e, target.n], label: target.pointId });
    if (position) {
      marks.push({ kind: 'position', at: position.coord, accuracy, stale: status !== 'live' });
    }
    return marks;
  }, [position, accuracy, status, target]);
}
