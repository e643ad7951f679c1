import { sql } from 'kysely';
import type { Store } from './tables';

export const DAY_MS = 86_400_000;
export const TOKEN_IDLE_MS = 90 * DAY_MS;

const FAILURE_KEPT_MS = DAY_MS;
// A device that still holds an older revision gets a 409, and simply syncs everything again.
const REVISION_KEPT_MS = 365 * DAY_MS;
const REVISIONS_KEPT = 100_000;

export async function sweepExpired(database: Store, nowMs: number): Promise<void> {
  await database
    .deleteFrom('tokens')
    .where('used_at', '<', nowMs - TOKEN_IDLE_MS)
    .execute();
  await database
    .deleteFrom('failures')
    .where('failed_at', '<', nowMs - FAILURE_KEPT_MS)
    .execute();
  await database
    .deleteFrom('marks')
    .where((row) =>
      row.or([
        row('made_at', '<', nowMs - REVISION_KEPT_MS),
        sql<boolean>`(account_id, mark) in (select account_id, mark from (select account_id, mark,
          row_number() over (partition by account_id order by made_at desc) as age from marks)
          as ranked where age > ${REVISIONS_KEPT})`,
      ]),
    )
    .where('mark', '!=', (query) =>
      query.selectFrom('accounts').select('last_mark').whereRef('id', '=', 'marks.account_id'),
    )
    .execute();
}
