import type { Row } from './rows';
import { withoutDeletedContent } from './tombstones';

/** Turns a row of one format into a row of the next. It returns the same row if nothing changes. */
type Migration = (row: Row) => Row;

/**
 * In order, from format 1. Each chunk names its own format, is migrated as it is read, and is
 * written whole. So a kill at any point leaves every chunk readable, and none is migrated twice.
 */
const MIGRATIONS: readonly Migration[] = [
  // Format 2 keeps unknown fields and no content of deleted records.
  withoutDeletedContent,
];

export const STORAGE_FORMAT_VERSION = MIGRATIONS.length + 1;

/** The same array if no row changes. */
export function migratedRows(rows: Row[], format: number): Row[] {
  return MIGRATIONS.slice(format - 1).reduce((earlier, migrate) => {
    const later = earlier.map(migrate);
    return later.some((row, index) => row !== earlier[index]) ? later : earlier;
  }, rows);
}
