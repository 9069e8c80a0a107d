import { z } from 'zod';
import { attributesSchema, projectRecordFields } from './record';

/** Shares its `id` with its polygon entity, and changes together with it. */
export const parcelSchema = z.object({
  ...projectRecordFields,
  /** As the register writes it. It may repeat. */
  parcelNumber: z.string(),
  polygonEntityId: z.uuid(),
  /** Computed from the outline; absent where that crosses itself. */
  areaM2: z.number().optional(),
  selfCrossing: z.boolean(),
  /** What the land register says. */
  registeredAreaM2: z.number().optional(),
  /** The same as the entity's. */
  attributes: attributesSchema,
  /** The outline's least and greatest east and north, in the project's unit. */
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  /** The project's, which is fixed once it holds entities. */
  metresPerUnit: z.number().positive(),
  /** Marks a tombstone that comes back if its layer does. */
  deletedWithLayer: z.boolean().optional(),
});
export type Parcel = z.infer<typeof parcelSchema>;
