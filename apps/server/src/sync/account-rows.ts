import type { Store, Tables } from '../storage/tables';

const HEAD = ['last_seq', 'last_mark', 'record_count', 'size_bytes'] as const;

export interface AccountHead {
  last_seq: number;
  last_mark: string | null;
  record_count: number;
  size_bytes: number;
}

export function readAccount(database: Store, accountId: string): Promise<AccountHead | undefined> {
  return database
    .selectFrom('accounts')
    .select(HEAD)
    .where('id', '=', accountId)
    .executeTakeFirst();
}

/**
 * A write that changes nothing takes the row's lock on either database. An account's writes then run
 * one at a time, so its sequence numbers commit in order. A database sequence's would not.
 */
export function holdAccount(
  transaction: Store,
  accountId: string,
): Promise<AccountHead | undefined> {
  return transaction
    .updateTable('accounts')
    .set((row) => ({ last_seq: row.ref('last_seq') }))
    .where('id', '=', accountId)
    .returning(HEAD)
    .executeTakeFirst();
}

export function bytesOf(rows: readonly { json: string }[]): number {
  return rows.reduce((sum, { json }) => sum + Buffer.byteLength(json), 0);
}

export async function saveRows(transaction: Store, rows: Tables['records'][]): Promise<void> {
  await transaction
    .insertInto('records')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['account_id', 'key']).doUpdateSet(({ ref }) => ({
        updated_at: ref('excluded.updated_at'),
        seq: ref('excluded.seq'),
        json: ref('excluded.json'),
        blank_at: ref('excluded.blank_at'),
      })),
    )
    .execute();
}
