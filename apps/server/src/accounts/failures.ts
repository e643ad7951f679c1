import { ApiError } from '@cube-timer/shared/contract';
import type { Store } from '../storage/tables';
import { digestOf } from './digest';

export class SlowDown extends ApiError {
  readonly waitSeconds: number;

  constructor(waitMs: number) {
    const seconds = Math.max(1, Math.ceil(waitMs / 1000));
    super('slow_down', `Too many attempts. Try again in ${seconds} s.`);
    this.waitSeconds = seconds;
  }
}

const EVERY_ADDRESS = '*';

// A guesser soon waits far longer than the name as a whole does, so the owner still gets a turn.
const FROM_ONE_ADDRESS = { freeFailures: 5, longestWaitMs: 300_000 };
const FROM_EVERY_ADDRESS = { freeFailures: 20, longestWaitMs: 30_000 };

function waitAfterMs(source: string, failures: number): number {
  const { freeFailures, longestWaitMs } =
    source === EVERY_ADDRESS ? FROM_EVERY_ADDRESS : FROM_ONE_ADDRESS;
  if (failures < freeFailures) return 0;
  return Math.min(longestWaitMs, 1000 * 2 ** (failures - freeFailures));
}

export interface PasswordAttempt {
  username: string;
  address: string;
}

const sourcesOf = ({ address }: PasswordAttempt): string[] => [EVERY_ADDRESS, digestOf(address)];

/**
 * Counts an attempt as failed before its password is checked, so that guesses made at once all
 * count. Throws `SlowDown`, and counts nothing, while an earlier failure's wait is running.
 */
export function countAttempt(
  database: Store,
  attempt: PasswordAttempt,
  nowMs: number,
): Promise<void> {
  const { username } = attempt;
  const sources = sourcesOf(attempt);
  return database.transaction().execute(async (transaction) => {
    // The upsert holds both rows until the transaction ends.
    const tallies = await transaction
      .insertInto('failures')
      .values(sources.map((source) => ({ username, source, count: 0, failed_at: nowMs })))
      .onConflict((row) => row.columns(['username', 'source']).doUpdateSet({ username }))
      .returning(['source', 'count', 'failed_at'])
      .execute();
    for (const { source, count, failed_at } of tallies.sort((a, b) => a.count - b.count)) {
      const leftMs = waitAfterMs(source, count) - Math.max(0, nowMs - failed_at);
      if (leftMs > 0) throw new SlowDown(leftMs);
    }
    await transaction
      .updateTable('failures')
      .set((row) => ({ count: row('count', '+', 1), failed_at: nowMs }))
      .where('username', '=', username)
      .where('source', 'in', sources)
      .execute();
  });
}

export async function forgiveAttempts(database: Store, attempt: PasswordAttempt): Promise<void> {
  // One row at a time, so that it can't deadlock with an attempt that is taking both.
  for (const source of sourcesOf(attempt)) {
    await database
      .deleteFrom('failures')
      .where('username', '=', attempt.username)
      .where('source', '=', source)
      .execute();
  }
}
