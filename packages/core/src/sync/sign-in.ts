import { ApiError } from '@cube-timer/shared/contract';
import type { Row } from '../storage';
import { Backend } from './backend';
import type { SyncParts } from './parts';
import {
  checkpointIn,
  authStateIn,
  storeSyncValue,
  type Checkpoint,
  type AuthState,
  type EndedSignIn,
} from './state';

type SignedIn = Extract<AuthState, { phase: 'signedIn' }>;

/**
 * One sign-in. Its writes do nothing once it has ended, which is how the reply to a request made
 * before a sign-out, another sign-in or an erase is dropped.
 */
export class SignIn {
  readonly backend: Backend;

  private constructor(
    private readonly parts: SyncParts,
    private readonly signedIn: SignedIn,
  ) {
    this.backend = new Backend(parts.transportTo(signedIn.serverUrl));
  }

  static current(parts: SyncParts): SignIn | null {
    const authState = authStateIn(parts.records);
    return authState.phase === 'signedIn' ? new SignIn(parts, authState) : null;
  }

  /** Undefined once this sign-in has ended. */
  get checkpoint(): Checkpoint | undefined {
    return this.holds ? checkpointIn(this.parts.records) : undefined;
  }

  async token(): Promise<string> {
    const token = await this.parts.vault.read();
    // A phone restored from another's backup has the records, but not the token.
    if (token === null) throw new ApiError('signed_out');
    return token;
  }

  commit(plan: () => readonly Row[]): Promise<void> {
    return this.parts.records.commit(() => (this.holds ? plan() : []));
  }

  moveCheckpoint(change: (checkpoint: Checkpoint) => Partial<Checkpoint>): Promise<void> {
    return storeSyncValue(this.parts.records, 'bookmark', () => {
      const { checkpoint } = this;
      return checkpoint && { ...checkpoint, ...change(checkpoint) };
    });
  }

  /** The server refused the token. Resolves with the reason. */
  async expire(): Promise<EndedSignIn['phase']> {
    const {
      checkpoint,
      signedIn: { username },
    } = this;
    // A server that can't say, as the first release's can't, leaves it at "expired".
    const exists =
      checkpoint &&
      (await this.backend.accountExists(checkpoint.accountId).catch(this.parts.onError));
    const phase = exists === false ? 'deleted' : 'expired';
    if (phase === 'deleted') await this.noteAccountGone();
    await this.end({ phase, username });
    return phase;
  }

  /** No record is backed up any longer. */
  noteAccountGone(): Promise<void> {
    return this.moveCheckpoint(() => ({ resend: true }));
  }

  async end(next: AuthState): Promise<void> {
    const { records, vault, onError } = this.parts;
    await storeSyncValue(records, 'membership', () => (this.holds ? next : undefined));
    if (authStateIn(records).phase !== 'signedIn') await vault.drop().catch(onError);
  }

  private get holds(): boolean {
    const now = authStateIn(this.parts.records);
    return now.phase === 'signedIn' && now.signInId === this.signedIn.signInId;
  }
}
