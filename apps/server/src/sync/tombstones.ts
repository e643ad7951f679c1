import { setImmediate as nextTurn } from 'node:timers/promises';
import { PAGE_MAX_RECORDS, unwrapped, wrapped, type WireRecord } from '@cube-timer/shared/contract';
import { tombstoneOf } from '@cube-timer/shared/record-types';
import type { Store } from '../storage/tables';
import { bytesOf, holdAccount, saveRows } from './account-rows';

// The first release takes back its own tombstone from the reply, and its Undo restores that content.
export const UNDO_GRACE_MS = 60_000;

function blankedJson(json: string): string {
  const record: WireRecord = JSON.parse(json);
  if (!record.deleted) return json;
  return JSON.stringify(wrapped(record.type, tombstoneOf(record.type, unwrapped(record))));
}

/** When a record that is stored now is due to lose its content, if it is. */
export function blankingTime({ deleted }: WireRecord, json: string, nowMs: number): number | null {
  return deleted && blankedJson(json) !== json ? nowMs + UNDO_GRACE_MS : null;
}

/** They keep their numbers, since no device needs to fetch them again. */
async function blankPage(transaction: Store, accountId: string, nowMs: number): Promise<void> {
  const head = await holdAccount(transaction, accountId);
  if (!head) return;
  const due = await transaction
    .selectFrom('records')
    .selectAll()
    .where('account_id', '=', accountId)
    .where('blank_at', '<=', nowMs)
    .limit(PAGE_MAX_RECORDS)
    .execute();
  if (due.length === 0) return;
  const blanked = due.map((row) => ({ ...row, json: blankedJson(row.json), blank_at: null }));
  await saveRows(transaction, blanked);
  await transaction
    .updateTable('accounts')
    .set({ size_bytes: head.size_bytes + bytesOf(blanked) - bytesOf(due) })
    .where('id', '=', accountId)
    .execute();
}

/** Removes the content of deleted records, a page at a time so that requests are served between. */
export async function blankTombstones(database: Store, nowMs: number): Promise<void> {
  const nextDue = database
    .selectFrom('records')
    .select('account_id')
    .where('blank_at', '<=', nowMs)
    .limit(1);
  for (let due; (due = await nextDue.executeTakeFirst()); await nextTurn()) {
    const accountId = due.account_id;
    await database.transaction().execute((transaction) => blankPage(transaction, accountId, nowMs));
  }
}
