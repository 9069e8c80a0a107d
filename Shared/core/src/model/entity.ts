import { z } from 'zod';
import { attributesSchema, projectRecordFields } from './record';
import { shapeSchema } from './shape';
import { entityStyleSchema } from './style';

export const entitySchema = z.intersection(
  shapeSchema,
  z.object({
    ...projectRecordFields,
    layerId: z.uuid(),
    style: entityStyleSchema,
    attributes: attributesSchema,
    updatedBy: z.string(),
  }),
);
export type Entity = z.infer<typeof entitySchema>;
