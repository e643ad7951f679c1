import { randomUUID } from 'node:crypto';
import { ApiError, type AccountCredentials, type Grant } from '@cube-timer/shared/contract';
import { emptySqliteLog } from '../storage/database';
import type { Store } from '../storage/tables';
import { readAccount } from '../sync/account-rows';
import { countAttempt, forgiveAttempts } from './failures';
import { hashPassword, passwordMatches } from './passwords';
import type { TokenStore } from './token-store';

export class AccountStore {
  constructor(
    private readonly database: Store,
    private readonly tokens: TokenStore,
    private readonly nowMs: () => number,
  ) {}

  async signUp({ username, password }: AccountCredentials): Promise<Grant> {
    const created = await this.database
      .insertInto('accounts')
      .values({ id: randomUUID(), username, password_hash: await hashPassword(password) })
      .onConflict((row) => row.column('username').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!created) throw new ApiError('username_taken');
    return this.tokens.grant(created.id);
  }

  async signIn(credentials: AccountCredentials, address: string): Promise<Grant> {
    const accountId = await this.prove(credentials, address);
    if (accountId === null) throw new ApiError('wrong_credentials');
    return this.tokens.grant(accountId);
  }

  /** Its tokens, records and revisions go with it, by their foreign keys. */
  async remove(accountId: string, password: string, address: string): Promise<void> {
    const { username } = await this.database
      .selectFrom('accounts')
      .select('username')
      .where('id', '=', accountId)
      .executeTakeFirstOrThrow(() => new ApiError('signed_out'));
    if ((await this.prove({ username, password }, address)) !== accountId)
      throw new ApiError('wrong_password');
    await this.database.transaction().execute(async (transaction) => {
      await transaction.deleteFrom('accounts').where('id', '=', accountId).execute();
      await transaction.deleteFrom('failures').where('username', '=', username).execute();
    });
    await emptySqliteLog(this.database);
  }

  async exists(accountId: string): Promise<boolean> {
    return (await readAccount(this.database, accountId)) !== undefined;
  }

  /** The account's id, or null for a wrong password and an unknown name alike. */
  private async prove(
    { username, password }: AccountCredentials,
    address: string,
  ): Promise<string | null> {
    await countAttempt(this.database, { username, address }, this.nowMs());
    const account = await this.database
      .selectFrom('accounts')
      .select(['id', 'password_hash'])
      .where('username', '=', username)
      .executeTakeFirst();
    if (!(await passwordMatches(password, account?.password_hash)) || !account) return null;
    await forgiveAttempts(this.database, { username, address });
    return account.id;
  }
}
