import type { AccountCredentials, Grant, PasswordProof } from '@cube-timer/shared/contract';
import { Backend, isApiError, type Entrance } from './backend';
import type { SyncParts } from './parts';
import { serverAddressSchema } from './server-address';
import { SignIn } from './sign-in';
import {
  SIGNED_OUT,
  checkpointIn,
  dismissEndedSignIn,
  storeSyncValue,
  type Checkpoint,
} from './state';

/** What the user must be told before this device's data is added to an account. */
export interface JoinQuestion {
  /** The account that the data was last synced with, if there is one. */
  otherOwner: string | null;
  solves: number;
}

/** Nothing changes on the device, and no account is made that needs a question, until `accept`. */
export interface PendingSignIn {
  username: string;
  question: JoinQuestion | null;
  /** `prepare` runs once the server has agreed, and before anything can sync. */
  accept(prepare?: () => Promise<void>): Promise<void>;
  decline(): void;
}

/** Signs a device in and out. No call here changes a record of the user's. */
export class AccountClient {
  constructor(private readonly parts: SyncParts) {}

  async enter(
    entrance: Entrance,
    address: string,
    credentials: AccountCredentials,
  ): Promise<PendingSignIn> {
    const { records, transportTo, pause, onError } = this.parts;
    const { username } = credentials;
    const serverUrl = serverAddressSchema.parse(address);
    const backend = new Backend(transportTo(serverUrl));
    await records.loadHistory(pause);
    const owner = checkpointIn(records);
    const isNewAccount = entrance === 'signup';
    const request = (): Promise<Grant> => backend.enter(entrance, credentials);
    const grant = isNewAccount && owner ? undefined : await request();

    const solves = records.list('solve').length;
    const hasHistory = solves > 0 || records.list('drillAttempt').length > 0;
    // Whoever makes a first account on a device does so to back up what is on it.
    const mustAsk = owner ? owner.accountId !== grant?.accountId : hasHistory && !isNewAccount;
    const joining = isNewAccount ? undefined : owner ? 'otherOwner' : 'unowned';
    return {
      username,
      question: mustAsk ? { otherOwner: owner?.username ?? null, solves } : null,
      accept: async (prepare) => {
        const granted = grant ?? (await request());
        await prepare?.();
        await this.admit(granted, { username, joining }, serverUrl);
      },
      decline: () => void (grant && backend.signOut(grant.token).catch(onError)),
    };
  }

  /** Works offline too: a token that can't be revoked is gone from the device, and expires. */
  async signOut(): Promise<void> {
    const signIn = SignIn.current(this.parts);
    if (!signIn) return;
    const token = await this.parts.vault.read().catch(this.parts.onError);
    await signIn.end(SIGNED_OUT);
    if (token) void signIn.backend.signOut(token).catch(this.parts.onError);
  }

  async deleteAccount(proof: PasswordProof): Promise<void> {
    const signIn = SignIn.current(this.parts);
    if (!signIn) throw new Error('Sign in to delete the account.');
    try {
      await signIn.backend.deleteAccount(await signIn.token(), proof);
    } catch (error) {
      // An earlier request may have deleted it, and lost its reply.
      if (!isApiError(error, 'signed_out') || (await signIn.expire()) !== 'deleted') throw error;
      return dismissEndedSignIn(this.parts.records);
    }
    await signIn.noteAccountGone();
    await signIn.end(SIGNED_OUT);
  }

  private async admit(
    { token, accountId }: Grant,
    { username, joining }: Pick<Checkpoint, 'username' | 'joining'>,
    serverUrl: string,
  ): Promise<void> {
    const { records, vault, newId } = this.parts;
    // Another tab may have signed in meanwhile, and must not sync with half of the new state.
    await this.signOut();
    await storeSyncValue(records, 'bookmark', () =>
      checkpointIn(records)?.accountId === accountId
        ? undefined
        : {
            accountId,
            username,
            cursor: 0,
            mark: null,
            resend: true,
            joining,
            lastSyncAt: null,
            unreadable: 0,
          },
    );
    await vault.keep(token);
    await storeSyncValue(records, 'membership', () => ({
      phase: 'signedIn',
      username,
      serverUrl,
      signInId: newId(),
    }));
  }
}
