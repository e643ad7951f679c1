import type { RecordBase } from '../records';
import { contentFields, editsOf, fieldOf, isSameValue, restamped } from './fields';

const LAST_STAMP = 8.64e15;

/** Splits add up to one time. Where two versions differ in that, they go with the time that wins. */
const DEPENDS_ON: Record<string, string | undefined> = {
  splitsMs: 'timeMs',
  splitsDoubtful: 'timeMs',
};

/** The fields of `record` that the user changed later than they did in `rival`. */
function laterEdits(record: RecordBase, rival: RecordBase): string[] {
  const [own, rivals] = [editsOf(record).fieldsAt, editsOf(rival).fieldsAt];
  return contentFields(record).filter((field) => {
    const anchor = DEPENDS_ON[field] ?? field;
    const deciding = isSameValue(fieldOf(record, anchor), fieldOf(rival, anchor)) ? field : anchor;
    return own[deciding] > (rivals[deciding] ?? -1);
  });
}

/**
 * The merge rule, which the server and the app share. The last whole write is the base, a tie going
 * to `held`, and the last edit to each field is carried onto it. No edit is carried onto a deletion.
 * Returns `held` itself if `offered` adds nothing, and otherwise a version that is newer than it.
 */
export function mergeVersions<R extends RecordBase>(offered: R, held: R): R {
  const isNewer = offered.updatedAt > held.updatedAt;
  // The first release notes no edits, and drops the fields that it doesn't know.
  if (isNewer && !offered.edits) {
    const edits = held.edits && { ...held.edits, baseAt: offered.updatedAt };
    return { ...held, ...offered, ...(edits && { edits }) };
  }

  const isBase = editsOf(offered).baseAt > editsOf(held).baseAt;
  const eitherDeleted = offered.deleted || held.deleted;
  if (!isNewer && !isBase && (eitherDeleted || laterEdits(offered, held).length === 0)) return held;

  const [base, other] = isBase ? [offered, held] : [held, offered];
  const updatedAt = Math.min(LAST_STAMP, Math.max(offered.updatedAt, held.updatedAt + 1));
  if (eitherDeleted) return restamped(base, updatedAt);

  const carried = laterEdits(other, base);
  const pick = <T>(read: (field: string) => T): Record<string, T> =>
    Object.fromEntries(carried.map((field) => [field, read(field)]));
  const { baseAt, fieldsAt } = editsOf(base);
  return {
    ...other,
    ...base,
    ...pick((field) => fieldOf(other, field)),
    updatedAt,
    edits: {
      baseAt,
      fieldsAt: { ...fieldsAt, ...pick((field) => editsOf(other).fieldsAt[field] ?? 0) },
    },
  };
}
