import { z } from 'zod';
import { SYNCED_TYPES } from '../record-types';
import { datetimeSchema, fieldEditsSchema, recordIdSchema } from '../records/fields';

export const PAGE_MAX_RECORDS = 500;
export const BODY_MAX_BYTES = 1024 * 1024;
export const DATA_MAX_CHARS = 16_384;
export const ACCOUNT_MAX_RECORDS = 500_000;

const DATA_MAX_DEPTH = 8;
// A UTF-16 unit takes at most three bytes, and a record's other fields fit in 200 units.
const PAGE_MAX_CHARS = BODY_MAX_BYTES / 3;
const ENVELOPE_MAX_CHARS = 200;

export { SYNCED_TYPES };

function nestsWithin(value: unknown, depth: number): boolean {
  if (typeof value !== 'object' || value === null) return true;
  return depth > 0 && Object.values(value).every((inner) => nestsWithin(inner, depth - 1));
}

/** The server knows only `edits` in `data`, so an app can gain a field without the server changing. */
export const wireRecordSchema = z.object({
  type: z.enum(SYNCED_TYPES),
  // PostgreSQL can't store a NUL, and neither database keeps half a surrogate pair.
  id: recordIdSchema.regex(/^[^\p{Cc}\p{Cs}]*$/u, 'must be printable text'),
  updatedAt: datetimeSchema,
  deleted: z.boolean(),
  data: z
    .record(z.string(), z.unknown())
    .refine((data) => nestsWithin(data, DATA_MAX_DEPTH), {
      error: `must nest at most ${DATA_MAX_DEPTH} deep`,
      abort: true,
    })
    .refine((data) => JSON.stringify(data).length <= DATA_MAX_CHARS, {
      error: `must be at most ${DATA_MAX_CHARS} characters of JSON`,
    })
    .refine(({ edits }) => edits === undefined || fieldEditsSchema.safeParse(edits).success, {
      error: 'must have edits of the form { baseAt, fieldsAt }, or none',
    }),
});

const placeSchema = z.object({
  cursor: z.int().min(0),
  mark: z
    .string()
    .regex(/^[\x20-\x7e]{1,64}$/, 'must be a mark from an earlier reply')
    .nullable(),
});

// The length is checked first, so that an oversized list isn't read record by record.
const pageSchema = z.array(z.unknown()).max(PAGE_MAX_RECORDS);

export const syncRequestSchema = placeSchema.extend({
  records: pageSchema.pipe(z.array(wireRecordSchema)),
});

/** The app reads each record by itself, so that one that it can't read holds up no other. */
export const syncReplySchema = placeSchema.extend({ records: pageSchema, more: z.boolean() });

export type WireRecord = z.infer<typeof wireRecordSchema>;
export type SyncRequest = z.infer<typeof syncRequestSchema>;
export type SyncReply = z.infer<typeof syncReplySchema>;

/** As many of the first items as one request or reply can hold. */
export function firstPage<T>(items: readonly T[], dataCharsOf: (item: T) => number): T[] {
  const page: T[] = [];
  let chars = ENVELOPE_MAX_CHARS;
  for (const item of items) {
    chars += ENVELOPE_MAX_CHARS + dataCharsOf(item);
    if (chars > PAGE_MAX_CHARS || page.length === PAGE_MAX_RECORDS) break;
    page.push(item);
  }
  return page;
}
