import type { AccountCredentials, Grant, PasswordProof } from '@cube-timer/shared/contract';
import { Backend, isApiError, type Entrance } from './backend';
import type { SyncParts } from './parts';
import { serverAddressSchema } from './server-address';
import { SignIn } from './sign-in';
import { SIGNED_OUT, checkpointIn, storeSyncValue } from './state';

/** The server has let the user in. Nothing on the device changes until `accept`. */
export interface Admission {
  username: string;
  /** Set when this device's data belongs to another account, so that the user must be asked. */
  otherOwner: string | null;
  accept(): Promise<void>;
  decline(): void;
}

/** Signs a device in and out. No call here changes a record of the user's. */
export class AccountClient {
  constructor(private readonly parts: SyncParts) {}

  async enter(
    entrance: Entrance,
    address: string,
    credentials: AccountCredentials,
  ): Promise<Admission> {
    const { records, transportTo, onError } = this.parts;
    const serverUrl = serverAddressSchema.parse(address);
    const backend = new Backend(transportTo(serverUrl));
    const grant = await backend.enter(entrance, credentials);
    const owner = checkpointIn(records);
    return {
      username: credentials.username,
      otherOwner: owner && owner.accountId !== grant.accountId ? owner.username : null,
      accept: () => this.admit(grant, credentials.username, serverUrl),
      decline: () => void backend.signOut(grant.token).catch(onError),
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
      if (isApiError(error, 'signed_out')) await signIn.expire();
      throw error;
    }
    await signIn.end(SIGNED_OUT);
  }

  private async admit(
    { token, accountId }: Grant,
    username: string,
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
