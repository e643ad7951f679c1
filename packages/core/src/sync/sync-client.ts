import { SYNCED_TYPES, type SyncReply } from '@cube-timer/shared/contract';
import { FIRST_SESSION_ID, PROFILE_ID, type Row } from '../storage';
import { Unreachable, isApiError } from './backend';
import { Outbox, type Outgoing } from './outbox';
import type { SyncParts } from './parts';
import { SignIn } from './sign-in';
import { fromWire, rowsAfterReply } from './wire';

export interface SyncProgress {
  sent: number;
  toSend: number;
  /** Records that were new to this device, or newer than its own. */
  received: number;
}

export type SyncOutcome =
  /** `unsendable` records are damaged, and stay on this device. */
  | { kind: 'synced'; unsendable: number }
  /** The device was signed out, before the sync or during it. */
  | { kind: 'stopped' }
  /** The server refused the token, so the device is now signed out. */
  | { kind: 'expired' };

type ProgressHandler = (progress: SyncProgress) => void;

/** Brings a device and its account into step. A request that fails changes nothing on the device. */
export class SyncClient {
  private queue: Promise<unknown> = Promise.resolve();
  private waiting: Promise<SyncOutcome> | null = null;

  constructor(private readonly parts: SyncParts) {}

  /**
   * Starts when any earlier sync has ended, so that one request is in flight at a time. Calls made
   * in the meantime share one sync, whose progress goes to the first of them.
   */
  sync(onProgress: ProgressHandler = () => {}): Promise<SyncOutcome> {
    this.waiting ??= this.queue.then(() => {
      this.waiting = null;
      return this.parts.inTurn(() => this.attempt(onProgress));
    });
    this.queue = Promise.allSettled([this.waiting]);
    return this.waiting;
  }

  private async attempt(onProgress: ProgressHandler): Promise<SyncOutcome> {
    await this.parts.records.loadHistory(this.parts.pause);
    const signIn = SignIn.current(this.parts);
    if (!signIn) return { kind: 'stopped' };
    try {
      return await new SyncPass(this.parts, signIn, onProgress).run();
    } catch (error) {
      await this.parts.pause();
      if (!signIn.checkpoint) return { kind: 'stopped' };
      if (!isApiError(error, 'signed_out')) throw error;
      await signIn.expire();
      return { kind: 'expired' };
    }
  }
}

/** These have stamp 0 on every device, so the account's version can differ from an "equal" one. */
function isOnboardingRecord({ record }: Row): boolean {
  return record.updatedAt === 0 && (record.id === PROFILE_ID || record.id === FIRST_SESSION_ID);
}

/** One sync: requests, until neither side has more. */
class SyncPass {
  private readonly outbox: Outbox;
  private progress: SyncProgress = { sent: 0, toSend: 0, received: 0 };
  /** Set when the account can take no more. The pass goes on downloading, and then throws it. */
  private accountFull: Error | null = null;
  private startedOver = false;

  constructor(
    private readonly parts: SyncParts,
    private readonly signIn: SignIn,
    private readonly onProgress: ProgressHandler,
  ) {
    this.outbox = new Outbox(parts.records);
  }

  async run(): Promise<SyncOutcome> {
    const { signIn, parts } = this;
    const token = await signIn.token();
    await parts.pause();
    this.countUnsent();
    for (let more = true; ; await parts.pause()) {
      if (signIn.checkpoint?.resend) await this.flagEverything();
      if (!more && signIn.checkpoint?.joining)
        await signIn.moveCheckpoint(() => ({ joining: undefined }));
      if (!signIn.checkpoint) return { kind: 'stopped' };
      const page = this.accountFull || signIn.checkpoint.joining ? [] : this.outbox.nextPage();
      if (!more && page.length === 0) break;
      more = await this.exchange(token, page);
    }
    if (this.accountFull) throw this.accountFull;
    await signIn.moveCheckpoint(() => ({ lastSyncAt: parts.clock.wallMs() }));
    return { kind: 'synced', unsendable: this.outbox.unsendable };
  }

  /** Resolves with whether another request is needed, whatever the outbox holds. */
  private async exchange(token: string, page: Outgoing[]): Promise<boolean> {
    const { signIn } = this;
    if (!signIn.checkpoint) return false;
    const { cursor: storedCursor, mark: revision } = signIn.checkpoint;
    const sent = page.map(({ row }) => row);
    const cursor = sent.some(isOnboardingRecord) ? 0 : storedCursor;
    let reply: SyncReply;
    try {
      const records = page.map(({ wire }) => wire);
      reply = await signIn.backend.sync(token, { cursor, mark: revision, records });
    } catch (error) {
      await this.recoverFrom(error);
      return true;
    }
    if (reply.more && reply.cursor <= cursor)
      throw new Unreachable('The server’s reply made no progress.');
    await this.parts.pause();

    // In this order, a kill between two writes costs only a repeat. The revision is first: with an old
    // one, a restored backup that lacks the rows which are about to lose their flag would pass unseen.
    if (reply.mark !== revision) await signIn.moveCheckpoint(() => ({ mark: reply.mark }));
    if (cursor !== storedCursor) await signIn.moveCheckpoint(() => ({ cursor }));
    const unreadable = await this.store(sent, reply);
    if (reply.cursor !== cursor)
      await signIn.moveCheckpoint((now) =>
        // A repair may have rewound it meanwhile.
        now.cursor === cursor
          ? { cursor: reply.cursor, unreadable: unreadable + (cursor && now.unreadable) }
          : {},
      );
    return reply.more || signIn.checkpoint?.cursor !== reply.cursor;
  }

  private async recoverFrom(error: unknown): Promise<void> {
    if (isApiError(error, 'account_full') && !this.accountFull) {
      this.accountFull = error;
    } else if (isApiError(error, 'unknown_mark') && !this.startedOver) {
      this.startedOver = true;
      await this.signIn.moveCheckpoint(() => ({ cursor: 0, mark: null, resend: true }));
    } else {
      throw error;
    }
  }

  /** Resolves with the number of records that could not be read. */
  private async store(sent: Row[], reply: SyncReply): Promise<number> {
    const { records } = this.parts;
    const readable = reply.records.map(fromWire).filter((row) => row !== null);
    let adopted = 0;
    await this.signIn.commit(() => {
      const rows = rowsAfterReply(records, sent, readable, this.signIn.checkpoint?.joining);
      adopted = rows.filter(({ type, record }) => records.find(type, record.id) !== record).length;
      return rows;
    });
    this.report({
      sent: this.progress.sent + sent.length,
      received: this.progress.received + adopted,
    });
    return reply.records.length - readable.length;
  }

  private async flagEverything(): Promise<void> {
    const { records, pause } = this.parts;
    for (const type of SYNCED_TYPES) {
      const sent = records.rows(type).filter(({ unsent }) => !unsent);
      const flagged = ({ record: { id } }: Row): Row | [] => {
        const record = this.signIn.checkpoint && records.find(type, id);
        return record ? ({ type, record, unsent: true } as Row) : [];
      };
      await records.commitInBatches(sent, (batch) => batch.flatMap(flagged), pause);
    }
    await this.signIn.moveCheckpoint(() => ({ resend: false }));
    this.countUnsent();
    await pause();
  }

  private countUnsent(): void {
    this.report({ sent: 0, toSend: this.parts.records.unsentRows(Infinity).length });
  }

  private report(change: Partial<SyncProgress>): void {
    this.progress = { ...this.progress, ...change };
    this.onProgress(this.progress);
  }
}
