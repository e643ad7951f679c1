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
import { bytesOf, holdAccount, readAccount, saveRows, type AccountHead } from './account-rows';
import { blankingTime } from './tombstones';

interface Exchange {
  accountId: string;
  request: SyncRequest;
  maxRecords: number;
  maxBytes: number;
  nowMs: number;
}

/** Stores what the request's records add, and resolves with the reply as JSON. */
export function exchangeRecords(database: Store, exchange: Exchange): Promise<string> {
  return database.transaction().execute(async (transaction) => {
    // A poll takes no lock, so it is answered even while something else holds one.
    const isPoll = exchange.request.records.length === 0;
    const before = await (isPoll ? readAccount : holdAccount)(transaction, exchange.accountId);
    if (!before) throw new ApiError('signed_out');
    await checkRevision(transaction, exchange, before);
    const after = isPoll ? before : await storeWinners(transaction, exchange, before);
    return replyJson(transaction, exchange, after);
  });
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
  { accountId, request, maxRecords, maxBytes, nowMs }: Exchange,
  head: AccountHead,
): Promise<AccountHead> {
  const found = await transaction
    .selectFrom('records')
    .select(['key', 'json'])
    .where('account_id', '=', accountId)
    .where('key', 'in', request.records.map(recordKey))
    .execute();
  const stored = new Map(found.map((row) => [row.key, row]));
  const winners = winningRecords(request.records, (key) => {
    const row = stored.get(key);
    return row && JSON.parse(row.json);
  });
  if (winners.length === 0) return head;

  const rows = winners.map((record, index) => {
    const json = JSON.stringify(record);
    return {
      account_id: accountId,
      key: recordKey(record),
      updated_at: record.updatedAt,
      seq: head.last_seq + index + 1,
      json,
      blank_at: blankingTime(record, json, nowMs),
    };
  });
  const replaced = rows.flatMap(({ key }) => stored.get(key) ?? []);
  const next = {
    last_seq: head.last_seq + rows.length,
    last_mark: randomUUID(),
    record_count: head.record_count + rows.length - replaced.length,
    size_bytes: head.size_bytes + bytesOf(rows) - bytesOf(replaced),
  };
  // An account that is over a limit may still shrink.
  if (
    next.record_count > Math.max(maxRecords, head.record_count) ||
    next.size_bytes > Math.max(maxBytes, head.size_bytes)
  )
    throw new ApiError('account_full');

  await saveRows(transaction, rows);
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
    .where('seq', '<=', head.last_seq)
    .orderBy('seq')
    .limit(PAGE_MAX_RECORDS + 1)
    .execute();
  const page = firstPage(above, ({ json }) => json.length);
  const more = page.length < above.length;
  const cursor = more ? page[page.length - 1].seq : head.last_seq;
  const records = page.map(({ json }) => json).join(',');
  return `{"cursor":${cursor},"mark":${JSON.stringify(head.last_mark)},"records":[${records}],"more":${more}}`;
}
