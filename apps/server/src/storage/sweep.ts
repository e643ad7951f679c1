import type { Store } from './tables';

export const DAY_MS = 86_400_000;
export const TOKEN_IDLE_MS = 90 * DAY_MS;

const FAILURE_KEPT_MS = DAY_MS;
// A device that still holds an older revision gets a 409, and simply syncs everything again.
const REVISION_KEPT_MS = 365 * DAY_MS;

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
    .where('made_at', '<', nowMs - REVISION_KEPT_MS)
    .where('mark', '!=', (query) =>
      query.selectFrom('accounts').select('last_mark').whereRef('id', '=', 'marks.account_id'),
    )
    .execute();
}
