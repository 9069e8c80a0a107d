import { z } from 'zod';
import { observationSchema } from './observation';
import { projectRecordFields } from './record';

/** Never edited. `dE` and `dN` are measured minus design, in the project's unit. */
export const stakeoutResultSchema = z.object({
  ...projectRecordFields,
  targetPointId: z.uuid(),
  designE: z.number(),
  designN: z.number(),
  designH: z.number().optional(),
  measuredE: z.number(),
  measuredN: z.number(),
  measuredH: z.number().optional(),
  dE: z.number(),
  dN: z.number(),
  horizDist: z.number(),
  /** The fix's and the datum shift's together, or null where either is unknown. */
  accuracyM: z.number().nullable(),
  toleranceM: z.number(),
  takenAt: z.iso.datetime(),
  observation: observationSchema,
});
export type StakeoutResult = z.infer<typeof stakeoutResultSchema>;
