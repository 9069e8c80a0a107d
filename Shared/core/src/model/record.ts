import { z } from 'zod';

export const attributesSchema = z.record(z.string(), z.string());
export type Attributes = z.infer<typeof attributesSchema>;

export const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);

/** Fields of every stored record. Deleting one leaves it behind as a tombstone. */
export const recordFields = {
  id: z.uuid(),
  updatedAt: z.iso.datetime(),
  deleted: z.boolean(),
};

export const projectRecordFields = { ...recordFields, projectId: z.uuid() };

/** The user id on work done while signed out. */
export const LOCAL_USER = 'local';
