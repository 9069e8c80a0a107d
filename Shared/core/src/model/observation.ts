import { z } from 'zod';
import { datumShiftSchema } from './crs';

export const heightSystemSchema = z.enum(['ellipsoidal', 'sea-level', 'project', 'unstated']);
export type HeightSystem = z.infer<typeof heightSystemSchema>;

/** The raw fix behind a measurement, so that it can be traced and computed again. */
export const observationSchema = z.object({
  longitude: z.number(),
  latitude: z.number(),
  altitudeM: z.number().optional(),
  heightSystem: heightSystemSchema.optional(),
  /** As the source reported it, or null where it reported none. */
  accuracyM: z.number().nullable(),
  source: z.string(),
  takenAt: z.iso.datetime(),
  shift: datumShiftSchema.optional(),
});
export type Observation = z.infer<typeof observationSchema>;
