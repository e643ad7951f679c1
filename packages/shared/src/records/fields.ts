import { z } from 'zod';

// zod would compile its checks with `eval`, which the web app's content security policy forbids.
z.config({ jitless: true });

export const recordIdSchema = z.string().min(1).max(64);
/** Unix milliseconds, up to the last moment that a `Date` can hold. */
export const datetimeSchema = z.int().min(0).max(8.64e15);
export const durationSchema = z.int().min(0);
/** The calendar day where the user was, such as 2027-01-06. */
export const localDaySchema = z.iso.date();

/**
 * An object that keeps the fields that this version doesn't know, since a newer one may have added
 * them. Its type lists only the known ones, so that a misspelt field is still an error.
 */
export function openObject<Shape extends z.ZodRawShape>(shape: Shape): z.ZodObject<Shape> {
  return z.looseObject(shape) as z.ZodObject<Shape>;
}

/** What lets two edits to one record both survive a merge. */
export const fieldEditsSchema = z.object({
  /** When the record was last written as a whole: made, deleted or brought back. */
  baseAt: datetimeSchema,
  /** When the user last changed each field that they ever have. */
  fieldsAt: z.record(z.string(), datetimeSchema),
});

export const recordBaseSchema = openObject({
  id: recordIdSchema,
  updatedAt: datetimeSchema,
  deleted: z.boolean(),
  edits: fieldEditsSchema.optional(),
});

export type FieldEdits = z.infer<typeof fieldEditsSchema>;
export type RecordBase = z.infer<typeof recordBaseSchema>;
