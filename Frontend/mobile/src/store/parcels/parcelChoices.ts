import { z } from 'zod';

/** What parcel search remembers for each project. */
export const parcelChoiceFields = {
  /** Ids, the latest first. */
  recentParcels: z.array(z.string()).default([]),
};
