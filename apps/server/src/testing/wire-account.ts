import { randomBytes } from 'node:crypto';
import { Backend, type HttpTransport } from '@cube-timer/core/sync';
import { SAMPLE_PASSWORD } from '@cube-timer/core/sync/testing';
import type { SyncReply, SyncRequest, WireRecord } from '@cube-timer/shared/contract';

export const freshUsername = (): string => `u${randomBytes(8).toString('hex')}`;

export function wireSolve(id: string, fields: Partial<WireRecord> = {}): WireRecord {
  return { type: 'solve', id, updatedAt: 1, deleted: false, data: { timeMs: 9000 }, ...fields };
}

export function wireSolves(prefix: string, count: number): WireRecord[] {
  return Array.from({ length: count }, (_, index) => wireSolve(`${prefix}-${index}`));
}

/** A signed-in account, spoken to with no client in between. */
export class WireAccount {
  constructor(
    readonly transport: HttpTransport,
    readonly username: string,
    readonly token: string,
  ) {}

  static async signUp(transport: HttpTransport): Promise<WireAccount> {
    const credentials = { username: freshUsername(), password: SAMPLE_PASSWORD };
    const { token } = await new Backend(transport).enter('signup', credentials);
    return new WireAccount(transport, credentials.username, token);
  }

  /** The same sign-in, through another server. */
  via(transport: HttpTransport): WireAccount {
    return new WireAccount(transport, this.username, this.token);
  }

  sync({ cursor = 0, mark = null, records = [] }: Partial<SyncRequest> = {}): Promise<SyncReply> {
    return new Backend(this.transport).sync(this.token, { cursor, mark, records });
  }

  async download(): Promise<WireRecord[]> {
    const records: unknown[] = [];
    for (let reply = { cursor: 0, more: true }; reply.more;) {
      const next = await this.sync({ cursor: reply.cursor });
      records.push(...next.records);
      reply = next;
    }
    return records as WireRecord[];
  }
}
