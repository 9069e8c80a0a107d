import { visibilitySchema, visibilitySetSchema } from '@cad-gis-field/core/layers';
import { z } from 'zod';

/** The layer choices that are personal: they stay on this device, and never sync. */
export const layerChoiceFields = {
  activeLayerId: z.string().optional(),
  visibility: visibilitySchema.default({}),
  /** While layers are isolated, the visibility that Restore brings back. */
  beforeIsolation: visibilitySchema.optional(),
  visibilitySets: z.array(visibilitySetSchema).default([]),
};
