import type { Project } from '@cad-gis-field/core/model';
import type { ParcelHit, ParcelIndex, ParcelQuery } from '@cad-gis-field/core/parcelSearch';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { parcelIndex, useParcelIndexStore } from '@/store/parcels/parcelIndexStore';
import { readParcelFeatures, type ParcelFeature } from '@/store/parcels/parcelPlaces';

export interface Results {
  query: ParcelQuery;
  found: (ParcelHit & { feature: ParcelFeature })[];
  recent: ParcelFeature[];
  more: boolean;
}

/** Starts building the index, or does so again after a failure. The store tells how it went. */
export const prepareIndex = (project: Project): void =>
  void parcelIndex(project).catch(() => undefined);

export function useParcelIndex(project: Project): ReturnType<typeof useParcelIndexStore.getState> {
  const state = useParcelIndexStore();
  const missing = !state.index && !state.error;
  useEffect(() => {
    if (missing) prepareIndex(project);
  }, [missing, project, state.revision]);
  return state;
}

/** The last results stay on screen until the next have their records. */
export function useParcelResults(
  index: ParcelIndex,
  query: ParcelQuery,
  recentIds: string[],
): UseQueryResult<Results> {
  const revision = useParcelIndexStore((state) => state.revision);
  return useQuery({
    queryKey: ['parcelResults', revision, query, recentIds],
    queryFn: async (): Promise<Results> => {
      const { hits, more } = index.search(query);
      const byId = new Map(hits.map((hit) => [hit.id, hit]));
      const features = await readParcelFeatures([...byId.keys()]);
      const found = features.map((feature) => ({ ...byId.get(feature.parcel.id)!, feature }));
      return { query, found, recent: await readParcelFeatures(recentIds), more };
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
