import type { PointRecord, StakeoutResult } from '@cad-gis-field/core/model';
import { resultsByTarget } from '@cad-gis-field/core/stakeout';
import { useMemo } from 'react';
import { usePoints, useStakeoutResults } from './useRecords';

export interface Targets {
  points: PointRecord[];
  /** By the point's record id, the latest first. */
  results: Map<string, StakeoutResult[]>;
}

interface TargetsQuery {
  /** Undefined while loading. */
  targets?: Targets;
  error: unknown;
  retry: () => void;
}

/** The points to walk to: those of `ids` in that order, or else all, as they were added. */
export function useTargets(projectId: string, ids?: string[]): TargetsQuery {
  const pointsQuery = usePoints(projectId);
  const resultsQuery = useStakeoutResults(projectId);
  const [all, stored] = [pointsQuery.data, resultsQuery.data];

  const points = useMemo(() => {
    if (!all || !ids) return all;
    const byId = new Map(all.map((point) => [point.id, point]));
    return ids.flatMap((id) => byId.get(id) ?? []);
  }, [all, ids]);
  const targets = useMemo(
    () => points && stored && { points, results: resultsByTarget(stored) },
    [points, stored],
  );

  return {
    targets,
    error: pointsQuery.error ?? resultsQuery.error,
    retry: () => void Promise.all([pointsQuery.refetch(), resultsQuery.refetch()]),
  };
}
