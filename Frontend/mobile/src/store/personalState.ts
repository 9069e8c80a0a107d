import { z } from 'zod';

/** What a device remembers about a project for itself. Each field is stored on its own. */
export const personalStateSchema = z.object({
  activeLayerId: z.string().optional(),
  /** By layer id, where it differs from the shared default. */
  visibility: z.record(z.string(), z.boolean()).default({}),
});
export type PersonalState = z.infer<typeof personalStateSchema>;
