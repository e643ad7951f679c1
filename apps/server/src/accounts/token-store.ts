import { randomBytes } from 'node:crypto';
import { ApiError, type Grant } from '@cube-timer/shared/contract';
import { DAY_MS, TOKEN_IDLE_MS } from '../storage/sweep';
import type { Store } from '../storage/tables';
import { digestOf } from './digest';

export interface Bearer {
  accountId: string;
  tokenHash: string;
}

/** Session tokens. Only their hashes are stored, so a copy of the database signs no one in. */
export class TokenStore {
  constructor(
    private readonly database: Store,
    private readonly nowMs: () => number,
  ) {}

  async grant(accountId: string): Promise<Grant> {
    const token = randomBytes(32).toString('base64url');
    await this.database
      .insertInto('tokens')
      .values({ hash: digestOf(token), account_id: accountId, used_at: this.nowMs() })
      .execute();
    return { token, accountId };
  }

  async identify(token: string): Promise<Bearer> {
    const tokenHash = digestOf(token);
    const nowMs = this.nowMs();
    const found = await this.database
      .selectFrom('tokens')
      .select(['account_id', 'used_at'])
      .where('hash', '=', tokenHash)
      .where('used_at', '>', nowMs - TOKEN_IDLE_MS)
      .executeTakeFirst();
    if (!found) throw new ApiError('signed_out');
    // Once a day is exact enough, and spares most requests a write.
    if (nowMs - found.used_at > DAY_MS) {
      await this.database
        .updateTable('tokens')
        .set({ used_at: nowMs })
        .where('hash', '=', tokenHash)
        .execute();
    }
    return { accountId: found.account_id, tokenHash };
  }

  async revoke({ tokenHash }: Bearer): Promise<void> {
    await this.database.deleteFrom('tokens').where('hash', '=', tokenHash).execute();
  }
}
