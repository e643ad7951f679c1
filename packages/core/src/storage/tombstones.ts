import { BLANKS, tombstoneOf } from '@cube-timer/shared/record-types';
import type { Row } from './rows';

export function isTombstone({ type, record }: Row): boolean {
  return record.deleted && type in BLANKS;
}

/** The row as it may be kept: a deleted record has no content. */
export function withoutDeletedContent(row: Row): Row {
  return isTombstone(row) ? ({ ...row, record: tombstoneOf(row.type, row.record) } as Row) : row;
}
