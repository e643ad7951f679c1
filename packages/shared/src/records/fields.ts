import { z } from 'zod';

// zod would compile its checks with `eval`, which the web app's content security policy forbids.
z.config({ jitless: true });

export const recordIdSchema = z.string().min(1).max(64);
/** Unix milliseconds, up to the last moment that a `Date` can hold. */
export const datetimeSchema = z.int().min(0).max(8.64e15);
export const durationSchema = z.int().min(0);
/** The calendar day where the user was, such as 2027-01-06. */
export const localDaySchema = z.iso.date();

export const recordBaseSchema = z.object({
  id: recordIdSchema,
  updatedAt: datetimeSchema,
  deleted: z.boolean(),
});

export type RecordBase = z.infer<typeof recordBaseSchema>;
