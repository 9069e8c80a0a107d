import { updated, type EditOf } from '../editing';
import type { Layer } from '../model';

/**
 * The edits that put a layer at `position` in a list sorted by order. A move to either end
 * changes one record, and any other only the layers that it passes.
 */
export function moveLayer(layers: Layer[], layerId: string, position: number): EditOf<'layers'>[] {
  const last = layers.length - 1;
  const from = layers.findIndex((layer) => layer.id === layerId);
  const to = Math.max(0, Math.min(last, position));
  if (from < 0 || from === to) return [];
  const moved = layers[from];
  if (to === 0) return [updated('layers', moved, { order: layers[0].order - 1 })];
  if (to === last) return [updated('layers', moved, { order: layers[last].order + 1 })];

  const wanted = layers.filter((layer) => layer !== moved);
  wanted.splice(to, 0, moved);
  let order = -Infinity;
  return wanted.flatMap((layer, index) => {
    // Layers made apart may share an order, which would leave their places to chance.
    order = Math.max(order + 1, layers[index].order);
    return order === layer.order ? [] : updated('layers', layer, { order });
  });
}
