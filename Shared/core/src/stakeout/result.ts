import { inverse } from '../geometry';
import type { PointRecord, StakeoutResult } from '../model';
import type { Position } from '../position';
import { type Verdict, verdictOf } from './guidance';

/** The deviation is measured minus design. The design point itself is never touched. */
export function stakeoutResultOf(
  target: PointRecord,
  { coord, height, accuracyM, observation }: Position,
  fields: Pick<StakeoutResult, 'id' | 'updatedAt' | 'toleranceM'>,
): StakeoutResult {
  const { dE, dN, distance } = inverse([target.e, target.n], coord);
  return {
    ...fields,
    deleted: false,
    projectId: target.projectId,
    targetPointId: target.id,
    designE: target.e,
    designN: target.n,
    designH: target.h,
    measuredE: coord[0],
    measuredN: coord[1],
    measuredH: height,
    dE,
    dN,
    horizDist: distance,
    accuracyM,
    takenAt: observation.takenAt,
    observation,
  };
}

/** By the tolerance that held when it was stored. */
export const verdictOfResult = (result: StakeoutResult, metresPerUnit: number): Verdict =>
  verdictOf(result.horizDist, result.accuracyM, { toleranceM: result.toleranceM, metresPerUnit });

/** Whether the point still lies where it did when it was staked. */
export const isCurrentResult = (result: StakeoutResult, target: PointRecord): boolean =>
  result.designE === target.e && result.designN === target.n;

/** Each point's results by its record id, the latest first. */
export function resultsByTarget(results: readonly StakeoutResult[]): Map<string, StakeoutResult[]> {
  const grouped = new Map<string, StakeoutResult[]>();
  const latestFirst = [...results].sort(
    (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
  );
  for (const result of latestFirst) {
    const earlier = grouped.get(result.targetPointId);
    if (earlier) earlier.push(result);
    else grouped.set(result.targetPointId, [result]);
  }
  return grouped;
}
