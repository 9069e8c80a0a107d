import { z } from 'zod';

/** The layer choices that are personal: they stay on this device, and never sync. */
export const layerChoiceFields = {
  activeLayerId: z.string().optional(),
  /** By layer id, where it differs from the shared default. */
  visibility: z.record(z.string(), z.boolean()).default({}),
};
