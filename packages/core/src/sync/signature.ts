import { Refusal } from '@cube-timer/shared/contract';
import type { Row } from '../storage';
import { Backend } from './backend';
import type { SyncParts } from './parts';
import { bookmarkIn, membershipIn, storeSyncValue, type Bookmark, type Membership } from './state';

type SignedIn = Extract<Membership, { phase: 'signedIn' }>;

/**
 * One sign-in. Its writes do nothing once it has ended, which is how the reply to a request made
 * before a sign-out, another sign-in or an erase is dropped.
 */
export class Signature {
  readonly backend: Backend;

  private constructor(
    private readonly parts: SyncParts,
    private readonly signedIn: SignedIn,
  ) {
    this.backend = new Backend(parts.courierTo(signedIn.serverUrl));
  }

  static current(parts: SyncParts): Signature | null {
    const membership = membershipIn(parts.records);
    return membership.phase === 'signedIn' ? new Signature(parts, membership) : null;
  }

  /** Undefined once this sign-in has ended. */
  get bookmark(): Bookmark | undefined {
    return this.holds ? bookmarkIn(this.parts.records) : undefined;
  }

  async token(): Promise<string> {
    const token = await this.parts.vault.read();
    // A phone restored from another's backup has the records, but not the token.
    if (token === null) throw new Refusal('signed_out');
    return token;
  }

  commit(plan: () => readonly Row[]): Promise<void> {
    return this.parts.records.commit(() => (this.holds ? plan() : []));
  }

  moveBookmark(change: (bookmark: Bookmark) => Partial<Bookmark>): Promise<void> {
    return storeSyncValue(this.parts.records, 'bookmark', () => {
      const { bookmark } = this;
      return bookmark && { ...bookmark, ...change(bookmark) };
    });
  }

  expire(): Promise<void> {
    return this.end({ phase: 'expired', username: this.signedIn.username });
  }

  async end(next: Membership): Promise<void> {
    const { records, vault, onError } = this.parts;
    await storeSyncValue(records, 'membership', () => (this.holds ? next : undefined));
    if (membershipIn(records).phase !== 'signedIn') await vault.drop().catch(onError);
  }

  private get holds(): boolean {
    const now = membershipIn(this.parts.records);
    return now.phase === 'signedIn' && now.signInId === this.signedIn.signInId;
  }
}
