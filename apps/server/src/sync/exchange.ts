import { randomUUID } from 'node:crypto';
import {
  PAGE_MAX_RECORDS,
  ApiError,
  firstPage,
  recordKey,
  winningRecords,
  type SyncRequest,
} from '@cube-timer/shared/contract';
import type { Store } from '../storage/tables';

interface Exchange {
  accountId: string;
  request: SyncRequest;
  maxRecords: number;
  nowMs: number;
}

interface AccountHead {
  last_seq: number;
  last_mark: string | null;
  record_count: number;
}

/** Stores the request's newer records, and resolves with the reply as JSON. */
export function exchangeRecords(database: Store, exchange: Exchange): Promise<string> {
  return database.transaction().execute(async (transaction) => {
    const before = await holdAccount(transaction, exchange.accountId);
    await checkRevision(transaction, exchange, before);
    const after = await storeWinners(transaction, exchange, before);
    return replyJson(transaction, exchange, after);
  });
}

/**
 * A write that changes nothing takes the row's lock on either database. An account's syncs then run
 * one at a time, so its sequence numbers commit in order. A database sequence's would not.
 */
function holdAccount(transaction: Store, accountId: string): Promise<AccountHead> {
  return transaction
    .updateTable('accounts')
    .set((row) => ({ last_seq: row.ref('last_seq') }))
    .where('id', '=', accountId)
    .returning(['last_seq', 'last_mark', 'record_count'])
    .executeTakeFirstOrThrow(() => new ApiError('signed_out'));
}

async function checkRevision(
  transaction: Store,
  { accountId, request: { mark: revision } }: Exchange,
  head: AccountHead,
): Promise<void> {
  if (revision === null || revision === head.last_mark) return;
  await transaction
    .selectFrom('marks')
    .select('mark')
    .where('account_id', '=', accountId)
    .where('mark', '=', revision)
    .executeTakeFirstOrThrow(() => new ApiError('unknown_mark'));
}

async function storeWinners(
  transaction: Store,
  { accountId, request, maxRecords, nowMs }: Exchange,
  head: AccountHead,
): Promise<AccountHead> {
  if (request.records.length === 0) return head;
  const stored = await transaction
    .selectFrom('records')
    .select(['key', 'updated_at'])
    .where('account_id', '=', accountId)
    .where('key', 'in', request.records.map(recordKey))
    .execute();
  const stamps = new Map(stored.map(({ key, updated_at }) => [key, updated_at]));
  const winners = winningRecords(request.records, (key) => stamps.get(key));
  if (winners.length === 0) return head;

  const added = winners.filter((record) => !stamps.has(recordKey(record))).length;
  const next = {
    last_seq: head.last_seq + winners.length,
    last_mark: randomUUID(),
    record_count: head.record_count + added,
  };
  if (added > 0 && next.record_count > maxRecords) throw new ApiError('account_full');

  await transaction
    .insertInto('records')
    .values(
      winners.map((record, index) => ({
        account_id: accountId,
        key: recordKey(record),
        updated_at: record.updatedAt,
        seq: head.last_seq + index + 1,
        json: JSON.stringify(record),
      })),
    )
    .onConflict((conflict) =>
      conflict.columns(['account_id', 'key']).doUpdateSet(({ ref }) => ({
        updated_at: ref('excluded.updated_at'),
        seq: ref('excluded.seq'),
        json: ref('excluded.json'),
      })),
    )
    .execute();
  await transaction
    .insertInto('marks')
    .values({ account_id: accountId, mark: next.last_mark, made_at: nowMs })
    .execute();
  await transaction.updateTable('accounts').set(next).where('id', '=', accountId).execute();
  return next;
}

async function replyJson(
  transaction: Store,
  { accountId, request }: Exchange,
  head: AccountHead,
): Promise<string> {
  const above = await transaction
    .selectFrom('records')
    .select(['seq', 'json'])
    .where('account_id', '=', accountId)
    .where('seq', '>', request.cursor)
    .orderBy('seq')
    .limit(PAGE_MAX_RECORDS + 1)
    .execute();
  const page = firstPage(above, ({ json }) => json.length);
  const more = page.length < above.length;
  const cursor = more ? page[page.length - 1].seq : head.last_seq;
  const records = page.map(({ json }) => json).join(',');
  return `{"cursor":${cursor},"mark":${JSON.stringify(head.last_mark)},"records":[${records}],"more":${more}}`;
}
