import { boxCovers, type Projector, projectorFor, proposeShift } from '../crs';
import type { Coord, DatumShift, Grid, Observation } from '../model';
import { Problem } from '../problems';
import type { Fix } from './fix';

/** A fix in a project's coordinates. */
export interface Position {
  /** East and north. The height stands apart, since it is in the observation's own system. */
  coord: Coord;
  height?: number;
  /** The fix's and the datum shift's together, or null where either is unknown. */
  accuracyM: number | null;
  /** Beyond the area that the coordinate system is meant for. */
  outsideArea: boolean;
  /** Beyond the area of the project's shift, whose stated accuracy does not hold there. */
  outsideShift: boolean;
  observation: Observation & { shift: DatumShift };
}

/** Why a fix has no place in a project. */
export type Unplaced = 'no-shift' | 'outside-area';

export type Pipeline = (fix: Fix) => Position | Unplaced;

export const POOR_ACCURACY_M = 5;

export const isPoor = (accuracyM: number | null): boolean =>
  accuracyM === null || accuracyM > POOR_ACCURACY_M;

function combined(fixM: number | null, shiftM: number | null): number | null {
  return fixM === null || shiftM === null ? null : Math.hypot(fixM, shiftM);
}

/**
 * The one way from a fix to project coordinates: datum shift, projection, project unit.
 * A grid that has no shift yet uses the one proposed for the fix, and the observation names it.
 */
export function pipelineFor(grid: Grid): Pipeline {
  let built: { name: string; projector: Projector } | undefined;

  return (fix) => {
    const outsideArea = !boxCovers(grid.crs.bbox, fix);
    const shift = grid.shift ?? proposeShift(grid.crs, fix);
    if (!shift) return outsideArea ? 'outside-area' : 'no-shift';
    if (built?.name !== shift.name) {
      built = { name: shift.name, projector: projectorFor({ ...grid, shift }) };
    }

    const { clockMs, ...observed } = fix;
    const outsideShift = !boxCovers(shift.bbox, fix);
    try {
      return {
        coord: built.projector.toGrid(fix),
        height: fix.altitudeM === undefined ? undefined : fix.altitudeM / grid.metresPerUnit,
        accuracyM: combined(fix.accuracyM, outsideShift ? null : shift.accuracyM),
        outsideArea,
        outsideShift,
        observation: { ...observed, shift },
      };
    } catch (error) {
      if (error instanceof Problem) return 'outside-area';
      throw error;
    }
  };
}
