import type { PointRecord, StakeoutResult } from '@cad-gis-field/core/model';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  localDatabase,
  readPoints,
  readProjectSummaries,
  readStakeoutResults,
  type ProjectSummary,
} from '@/services/storage';
import { queryKeys } from '@/store/queryClient';

export const useProjects = (): UseQueryResult<ProjectSummary[]> =>
  useQuery({ queryKey: queryKeys.projects, queryFn: () => readProjectSummaries(localDatabase) });

export const usePoints = (projectId: string): UseQueryResult<PointRecord[]> =>
  useQuery({
    queryKey: queryKeys.points(projectId),
    queryFn: () => readPoints(localDatabase, projectId),
  });

export const useStakeoutResults = (projectId: string): UseQueryResult<StakeoutResult[]> =>
  useQuery({
    queryKey: queryKeys.stakeoutResults(projectId),
    queryFn: () => readStakeoutResults(localDatabase, projectId),
  });
