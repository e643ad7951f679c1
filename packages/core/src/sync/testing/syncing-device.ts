import { firstRows } from '../../storage';
import { memoryDevice, type MemoryDevice } from '../../testing';
import { AccountClient } from '../account-client';
import type { HttpTransport, Entrance } from '../backend';
import type { SyncParts, TokenVault } from '../parts';
import { rewindAfterRepairs } from '../state';
import { SyncClient } from '../sync-client';

export const SAMPLE_ADDRESS = 'https://sync.invalid';
export const SAMPLE_PASSWORD = 'sune and antisune';

export interface SyncingDevice extends MemoryDevice {
  vault: TokenVault;
  accounts: AccountClient;
  client: SyncClient;
  /** Signs up or in, and agrees to add this device's data. */
  join(entrance: Entrance, username: string): Promise<void>;
}

function memoryVault(): TokenVault {
  let held: string | null = null;
  return {
    read: async () => held,
    keep: async (token) => void (held = token),
    drop: async () => void (held = null),
  };
}

let signInsMade = 0;

/** The real client on a device in memory, past onboarding. Pass an earlier device to restart it. */
export async function syncingDevice(
  transport: HttpTransport,
  earlier: Partial<SyncingDevice & Pick<SyncParts, 'pause'>> = {},
): Promise<SyncingDevice> {
  const device = memoryDevice(earlier);
  const { records, clock, errors } = device;
  const parts: SyncParts = {
    records,
    clock,
    vault: earlier.vault ?? memoryVault(),
    transportTo: () => transport,
    newId: () => `sign-in-${++signInsMade}`,
    pause: earlier.pause ?? (async () => {}),
    inTurn: (work) => work(),
    onError: (error) => errors.push(error),
  };
  rewindAfterRepairs(records, parts.onError);
  await records.open();
  await records.loadHistory();
  if (records.rows('profile').length === 0)
    await records.commit(() => firstRows({}, clock.wallMs()));
  const accounts = new AccountClient(parts);
  return {
    ...device,
    vault: parts.vault,
    accounts,
    client: new SyncClient(parts),
    async join(entrance, username) {
      const credentials = { username, password: SAMPLE_PASSWORD };
      await (await accounts.enter(entrance, SAMPLE_ADDRESS, credentials)).accept();
    },
  };
}
