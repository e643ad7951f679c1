import {
  ACCOUNT_MAX_RECORDS,
  PAGE_MAX_RECORDS,
  ApiError,
  accountQuerySchema,
  firstPage,
  parseBody,
  passwordProofSchema,
  recordKey,
  signInSchema,
  signUpSchema,
  syncRequestSchema,
  winningRecords,
  type Grant,
  type SyncReply,
  type SyncRequest,
  type WireRecord,
} from '@cube-timer/shared/contract';
import type { Clock } from '../../interfaces';
import {
  REQUEST_TIMEOUT_MS,
  type HttpTransport,
  type WireReply,
  type WireRequest,
} from '../backend';

interface HeldAccount {
  id: string;
  password: string;
  tokens: string[];
  revisions: string[];
  /** Every version ever stored. A version's sequence number is its place here, from 1. */
  log: WireRecord[];
  latest: Map<string, WireRecord>;
}

export type BackendFailure =
  | { kind: 'none' }
  /** The request is served at once. Its reply is late, or times out. */
  | { kind: 'delay'; ms: number; clock: Pick<Clock, 'after'> }
  | { kind: 'offline' }
  | { kind: 'status'; status: 401 | 500 };

const throughJson = <T>(value: T): T => JSON.parse(JSON.stringify(value ?? null));

function copyOf(accounts: Map<string, HeldAccount>): Map<string, HeldAccount> {
  const copies = new Map<string, HeldAccount>();
  for (const [username, { tokens, revisions, log, latest, ...rest }] of accounts) {
    const lists = { tokens: [...tokens], revisions: [...revisions], log: [...log] };
    copies.set(username, { ...rest, ...lists, latest: new Map(latest) });
  }
  return copies;
}

/** The server's routes, in memory. */
export class MemoryBackend {
  failure: BackendFailure = { kind: 'none' };
  private accounts = new Map<string, HeldAccount>();
  private namesMade = 0;

  constructor(private readonly maxRecords = ACCOUNT_MAX_RECORDS) {}

  readonly transport: HttpTransport = async (request) => {
    const { failure } = this;
    if (failure.kind === 'offline') throw new Error('Network Error');
    const reply = this.answer(request);
    if (failure.kind !== 'delay') return reply;
    await new Promise<void>((resolve) =>
      failure.clock.after(Math.min(failure.ms, REQUEST_TIMEOUT_MS), resolve),
    );
    if (failure.ms >= REQUEST_TIMEOUT_MS) throw new Error('Timed out');
    return reply;
  };

  recordsOf(username: string): WireRecord[] {
    return [...(this.accounts.get(username)?.latest.values() ?? [])];
  }

  /** Takes a backup, and returns the function that restores it. */
  backUp(): () => void {
    const backup = copyOf(this.accounts);
    return () => {
      this.accounts = copyOf(backup);
    };
  }

  private answer(request: WireRequest): WireReply {
    try {
      if (this.failure.kind === 'status')
        throw new ApiError(this.failure.status === 401 ? 'signed_out' : 'server_fault');
      return { status: 200, body: throughJson(this.route(throughJson(request))) };
    } catch (error) {
      if (error instanceof ApiError) return { status: error.status, body: error.body };
      throw error;
    }
  }

  private route({ method, path, token, body }: WireRequest): unknown {
    switch (`${method} ${path}`) {
      case 'GET /health':
        return { ok: true };
      case 'POST /auth/signup': {
        const { username, password } = parseBody(signUpSchema, body);
        if (this.accounts.has(username)) throw new ApiError('username_taken');
        const account: HeldAccount = {
          id: this.newName(),
          password: password.normalize('NFKC'),
          tokens: [],
          revisions: [],
          log: [],
          latest: new Map(),
        };
        this.accounts.set(username, account);
        return this.grant(account);
      }
      case 'POST /auth/signin': {
        const { username, password } = parseBody(signInSchema, body);
        const account = this.accounts.get(username);
        if (account?.password !== password.normalize('NFKC'))
          throw new ApiError('wrong_credentials');
        return this.grant(account);
      }
      case 'POST /auth/status': {
        const { accountId } = parseBody(accountQuerySchema, body);
        return { exists: [...this.accounts.values()].some(({ id }) => id === accountId) };
      }
      case 'POST /auth/signout': {
        const [, account] = this.bearer(token);
        account.tokens = account.tokens.filter((other) => other !== token);
        return { ok: true };
      }
      case 'DELETE /account': {
        const [username, account] = this.bearer(token);
        const { password } = parseBody(passwordProofSchema, body);
        if (account.password !== password.normalize('NFKC')) throw new ApiError('wrong_password');
        this.accounts.delete(username);
        return { ok: true };
      }
      case 'POST /sync':
        return this.sync(this.bearer(token)[1], parseBody(syncRequestSchema, body));
      default:
        throw new ApiError('not_found');
    }
  }

  private sync({ revisions, log, latest }: HeldAccount, request: SyncRequest): SyncReply {
    if (request.mark !== null && !revisions.includes(request.mark))
      throw new ApiError('unknown_mark');
    const winners = winningRecords(request.records, (key) => latest.get(key));
    const added = winners.filter((record) => !latest.has(recordKey(record))).length;
    if (added > 0 && latest.size + added > this.maxRecords) throw new ApiError('account_full');
    for (const record of winners) {
      log.push(record);
      latest.set(recordKey(record), record);
    }
    if (winners.length > 0) revisions.push(this.newName());

    const above: number[] = [];
    for (let at = request.cursor; at < log.length && above.length <= PAGE_MAX_RECORDS; at++) {
      if (latest.get(recordKey(log[at])) === log[at]) above.push(at);
    }
    const page = firstPage(above, (at) => JSON.stringify(log[at].data).length);
    const more = page.length < above.length;
    return {
      cursor: more ? page[page.length - 1] + 1 : log.length,
      mark: revisions[revisions.length - 1] ?? null,
      records: page.map((at) => log[at]),
      more,
    };
  }

  private bearer(token = ''): [username: string, account: HeldAccount] {
    const found = [...this.accounts].find(([, { tokens }]) => tokens.includes(token));
    if (!found) throw new ApiError('signed_out');
    return found;
  }

  private grant(account: HeldAccount): Grant {
    const token = this.newName();
    account.tokens.push(token);
    return { token, accountId: account.id };
  }

  private newName(): string {
    return `name-${++this.namesMade}`;
  }
}
