import { emptyBounds, type Bounds } from '@cad-gis-field/core/geometry';
import { isLayerVisible, useProjectStore } from '@/store/projectStore';

/** Of the open project's visible layers. */
export function visibleExtent(): Bounds {
  const { tiles, layers, personal } = useProjectStore.getState();
  const visible = layers.filter((layer) => isLayerVisible(layer, personal));
  const ids = new Set(visible.map((layer) => layer.id));
  return tiles?.extent((id) => ids.has(id)) ?? emptyBounds();
}
