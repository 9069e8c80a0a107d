import { z } from 'zod';

/** In order of priority. */
export const SNAP_MODES = ['endpoint', 'intersection', 'midpoint', 'nearest', 'grid'] as const;
export type SnapMode = (typeof SNAP_MODES)[number];

/** How near a candidate must be, in density-independent pixels. */
export const APERTURE_PX = 12;

export const snapSettingsSchema = z
  .object({
    modes: z
      .object({
        endpoint: z.boolean().default(true),
        intersection: z.boolean().default(true),
        midpoint: z.boolean().default(true),
        nearest: z.boolean().default(false),
        grid: z.boolean().default(false),
      })
      .prefault({}),
    grid: z
      .object({
        spacing: z.number().positive().default(1),
        originE: z.number().default(0),
        originN: z.number().default(0),
      })
      .prefault({}),
  })
  .prefault({});
export type SnapSettings = z.infer<typeof snapSettingsSchema>;
