import type { AccountCredentials, Grant, PasswordProof } from '@cube-timer/shared/contract';
import { Backend, isRefusal, type Entrance } from './backend';
import type { SyncParts } from './parts';
import { serverAddressSchema } from './server-address';
import { Signature } from './signature';
import { SIGNED_OUT, bookmarkIn, storeSyncValue } from './state';

/** The server has let the user in. Nothing on the device changes until `accept`. */
export interface Admission {
  username: string;
  /** Set when this device's data belongs to another account, so that the user must be asked. */
  otherOwner: string | null;
  accept(): Promise<void>;
  decline(): void;
}

/** Signs a device in and out. No call here changes a record of the user's. */
export class AccountDesk {
  constructor(private readonly parts: SyncParts) {}

  async enter(
    entrance: Entrance,
    address: string,
    credentials: AccountCredentials,
  ): Promise<Admission> {
    const { records, courierTo, onError } = this.parts;
    const serverUrl = serverAddressSchema.parse(address);
    const backend = new Backend(courierTo(serverUrl));
    const grant = await backend.enter(entrance, credentials);
    const owner = bookmarkIn(records);
    return {
      username: credentials.username,
      otherOwner: owner && owner.accountId !== grant.accountId ? owner.username : null,
      accept: () => this.admit(grant, credentials.username, serverUrl),
      decline: () => void backend.signOut(grant.token).catch(onError),
    };
  }

  /** Works offline too: a token that can't be revoked is gone from the device, and expires. */
  async signOut(): Promise<void> {
    const signature = Signature.current(this.parts);
    if (!signature) return;
    const token = await this.parts.vault.read().catch(this.parts.onError);
    await signature.end(SIGNED_OUT);
    if (token) void signature.backend.signOut(token).catch(this.parts.onError);
  }

  async deleteAccount(proof: PasswordProof): Promise<void> {
    const signature = Signature.current(this.parts);
    if (!signature) throw new Error('Sign in to delete the account.');
    try {
      await signature.backend.deleteAccount(await signature.token(), proof);
    } catch (error) {
      if (isRefusal(error, 'signed_out')) await signature.expire();
      throw error;
    }
    await signature.end(SIGNED_OUT);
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
      bookmarkIn(records)?.accountId === accountId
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
