import { z } from 'zod';
import { colorSchema, projectRecordFields } from './record';
import { layerStyleSchema } from './style';

export const layerSchema = z.object({
  ...projectRecordFields,
  name: z.string(),
  /** The lowest is listed first, drawn on top and picked first. */
  order: z.int(),
  color: colorSchema,
  /** The shared default. Each device keeps its own choice beside it. */
  visible: z.boolean(),
  locked: z.boolean(),
  isLive: z.boolean(),
  style: layerStyleSchema,
  /** Drawn, but never selected or snapped to. */
  backdrop: z.boolean().optional(),
});
export type Layer = z.infer<typeof layerSchema>;
