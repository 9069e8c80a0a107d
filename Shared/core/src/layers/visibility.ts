import { z } from 'zod';
import type { Layer } from '../model';

/** Whether a layer is shown, by its id. A layer that is absent follows the shared default. */
export const visibilitySchema = z.record(z.string(), z.boolean());
export type Visibility = z.infer<typeof visibilitySchema>;

export const visibilitySetSchema = z.object({ name: z.string(), visibility: visibilitySchema });
export type VisibilitySet = z.infer<typeof visibilitySetSchema>;

/** An explicit choice for each of these layers. */
export const visibilityOf = (layers: Layer[], isShown: (layer: Layer) => boolean): Visibility =>
  Object.fromEntries(layers.map((layer) => [layer.id, isShown(layer)]));

/** Whether applying a set would change nothing. It has no say over layers made after it. */
export const isSetShown = (
  { visibility }: VisibilitySet,
  layers: Layer[],
  isShown: (layer: Layer) => boolean,
): boolean =>
  layers.every((layer) => !(layer.id in visibility) || visibility[layer.id] === isShown(layer));
