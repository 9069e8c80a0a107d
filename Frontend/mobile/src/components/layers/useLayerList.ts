import { matchingName } from '@cad-gis-field/core/layers';
import type { Layer } from '@cad-gis-field/core/model';
import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo, useState } from 'react';
import { i18n } from '@/i18n';
import { localDatabase } from '@/services/storage';
import { readEntityCounts } from '@/services/storage/layerContents';
import { useProjectStore } from '@/store/projectStore';

/** Up to this many fit on the sheet, and need no filter. */
const FEW_LAYERS = 7;

/** The open project's entities, by layer id. */
export function useEntityCounts(): ReadonlyMap<string, number> | undefined {
  const projectId = useProjectStore((state) => state.project?.id ?? '');
  const tiles = useProjectStore((state) => state.tiles);
  const revision = useProjectStore((state) => state.tileRevision);
  return useQuery({
    queryKey: ['entityCounts', projectId, revision],
    queryFn: () => readEntityCounts(localDatabase, projectId),
    placeholderData: (previous) => previous ?? tiles?.entityCounts(),
    gcTime: 0,
  }).data;
}

interface LayerFilter {
  matches: Layer[];
  /** What `matches` was filtered by; empty where it is every layer. */
  query: string;
  /** For a `DockedSearch`; undefined where the list is too short to need one. */
  search?: { label: string; value: string; onChange: (text: string) => void };
}

export function useLayerFilter(layers: Layer[]): LayerFilter {
  const [value, onChange] = useState('');
  const query = useDeferredValue(value.trim());
  const matches = useMemo(() => matchingName(layers, query), [layers, query]);
  const needed = layers.length > FEW_LAYERS || value !== '';
  const search = { label: i18n.t('layers.filter'), value, onChange };
  return { matches, query, search: needed ? search : undefined };
}

/** "60 entities · locked" */
export function layerSummary(layer: Layer, count: number, visible: boolean): string {
  const parts = [
    i18n.t('layers.entities', { count }),
    layer.locked && i18n.t('layers.states.locked'),
    !visible && i18n.t('layers.states.hidden'),
    layer.backdrop && i18n.t('layers.states.backdrop'),
  ];
  return parts.filter(Boolean).join(' · ');
}
