import { firstRows, isSyncedType } from '../../storage';
import { FakeClock, seededRandom } from '../../testing';
import { Unreachable, type Courier } from '../backend';
import { membershipIn } from '../state';
import { rowKey } from '../wire';
import { MemoryBackend } from './memory-backend';
import {
  SAMPLE_ADDRESS,
  SAMPLE_PASSWORD,
  syncingDevice,
  type SyncingDevice,
} from './syncing-device';
import { Dice, USER_EDITS } from './user-edits';
import {
  deviceVersions,
  keepNewest,
  keysDiffering,
  keysLacking,
  serverVersions,
  versionOf,
  type Versions,
} from './versions';

const STEPS = 70;
const YEAR_MS = 365 * 86_400_000;
const USERNAMES = ['first', 'second'];

/** A device, and what the simulation knows about it without asking the code under test. */
class Gadget {
  device!: SyncingDevice;
  /** The newest version of everything that it has held since it was last erased. */
  held: Versions = new Map();
  owner: string | null = null;
  online = true;
  activity: 'idle' | 'syncing' | 'dying' = 'idle';
  /** Signed in or out, or erased, since its last request left. */
  replyIsStale = false;
}

class History {
  readonly errors: string[] = [];
  private readonly backend = new MemoryBackend();
  private readonly gadgets: Gadget[] = [];
  /** By username, what some device has been told is synced. */
  private promised = new Map<string, Versions>();
  private restoreBackup = (): void => {};
  private restores = 0;
  private calm = true;

  constructor(
    private readonly dice: Dice,
    private readonly tamper: (courier: Courier) => Courier,
  ) {}

  async run(): Promise<void> {
    for (const username of USERNAMES) {
      const body = { username, password: SAMPLE_PASSWORD };
      await this.backend.courier({ method: 'POST', path: '/auth/signup', body });
    }
    for (let count = 2 + this.dice.below(3); count > 0; count--) {
      const gadget = new Gadget();
      const yearsWrong = this.dice.chance(0.4) ? this.dice.below(11) - 5 : 0;
      const clock = new FakeClock();
      clock.wallOffsetMs += yearsWrong * YEAR_MS + this.dice.below(3);
      await this.start(gadget, { clock });
      if (this.dice.chance(0.8)) await this.signIn(gadget);
      this.gadgets.push(gadget);
    }
    this.backUp();
    this.calm = false;
    for (let step = 0; step < STEPS; step++) await this.step();
    await this.settle();
  }

  private async step(): Promise<void> {
    const { dice } = this;
    const gadget = dice.pick(this.gadgets.filter(({ activity }) => activity !== 'dying'));
    if (!gadget) return;
    // Often no time passes, so that two devices make the same stamp.
    const elapsedMs = dice.chance(0.5) ? 0 : dice.below(3_600_000);
    for (const { device } of this.gadgets) device.clock.advance(elapsedMs);
    await dice.weighted<() => unknown>([
      [44, () => dice.weighted(USER_EDITS)(gadget.device, dice)],
      [32, () => this.sync(gadget)],
      [4, () => this.killDuringSync(gadget)],
      [6, () => (gadget.online = dice.chance(0.6))],
      [2, () => (gadget.device.clock.wallOffsetMs += (dice.below(5) - 2) * YEAR_MS)],
      [5, () => this.signIn(gadget)],
      [1, () => this.signOut(gadget)],
      [1.5, () => this.erase(gadget)],
      [3, () => this.backUp()],
      [2, () => this.restoreBackup()],
    ])();
  }

  /** Anything can happen, on any device, while a request or its reply is on its way. */
  private courierOf(gadget: Gadget): Courier {
    const onTheWay = async (): Promise<void> => {
      if (this.calm) return;
      while (this.dice.chance(0.25)) await this.step();
      if (!gadget.online || this.dice.chance(0.07)) throw new Error('Lost');
    };
    return this.tamper(async (request) => {
      if (request.path !== '/sync') return this.backend.courier(request);
      gadget.replyIsStale = false;
      await onTheWay();
      const reply = await this.backend.courier(request);
      await onTheWay();
      return reply;
    });
  }

  private async start(gadget: Gadget, earlier: Partial<SyncingDevice>): Promise<void> {
    gadget.device = await syncingDevice(this.courierOf(gadget), earlier);
    gadget.device.records.on('changed', (changes) => {
      for (const row of changes.filter(({ type }) => isSyncedType(type))) {
        keepNewest(gadget.held, rowKey(row), versionOf(row.record));
        if (!row.unsent && gadget.replyIsStale)
          this.blame('taken from a stale reply', [rowKey(row)]);
      }
    });
  }

  private async sync(gadget: Gadget, activity: Gadget['activity'] = 'syncing'): Promise<void> {
    const { owner } = gadget;
    if (gadget.activity !== 'idle' || owner === null) return;
    const [held, restoresBefore] = [new Map(gadget.held), this.restores];
    gadget.activity = activity;
    try {
      const { kind } = await gadget.device.client.sync();
      if (kind !== 'synced' || this.restores > restoresBefore) return;
      this.blame('called synced too early', keysLacking(this.onServer(owner), held));
      const promised = new Map(this.promised.get(owner));
      for (const [key, version] of held) keepNewest(promised, key, version);
      this.promised.set(owner, promised);
    } catch (error) {
      const expected =
        error instanceof Unreachable ||
        gadget.device.primary.writesLeft < 0 ||
        this.restores > restoresBefore;
      if (!expected) this.errors.push(String(error));
    } finally {
      gadget.activity = 'idle';
    }
  }

  private async killDuringSync(gadget: Gadget): Promise<void> {
    if (gadget.activity !== 'idle') return;
    const { primary, records } = gadget.device;
    primary.writesLeft = this.dice.below(5);
    await this.sync(gadget, 'dying');
    await records.flushed();
    primary.writesLeft = Infinity;
    await this.start(gadget, gadget.device);
  }

  private async signIn(gadget: Gadget): Promise<void> {
    const usual = gadget.owner ?? USERNAMES[0];
    const username = this.calm || this.dice.chance(0.6) ? usual : this.dice.pick(USERNAMES);
    const credentials = { username, password: SAMPLE_PASSWORD };
    await this.signOut(gadget);
    const admission = await gadget.device.desk.enter('signin', SAMPLE_ADDRESS, credentials);
    const otherOwner = gadget.owner === username ? null : gadget.owner;
    if (admission.otherOwner !== otherOwner) this.errors.push('asked about the wrong account');
    if (otherOwner !== null && this.dice.chance(0.3)) return admission.decline();
    await admission.accept();
    gadget.owner = username;
  }

  private async signOut(gadget: Gadget): Promise<void> {
    await gadget.device.desk.signOut();
    gadget.replyIsStale = true;
  }

  private async erase(gadget: Gadget): Promise<void> {
    const { records, clock } = gadget.device;
    await this.signOut(gadget);
    await records.erase();
    gadget.held = new Map();
    gadget.owner = null;
    await records.commit(() => firstRows({ inspection: this.dice.chance(0.5) }, clock.wallMs()));
  }

  private backUp(): void {
    const [restore, promised] = [this.backend.backUp(), new Map(this.promised)];
    this.restoreBackup = () => {
      restore();
      this.promised = new Map(promised);
      this.restores++;
    };
  }

  /** With the network mended, two syncs each must leave every device the same as its account. */
  private async settle(): Promise<void> {
    this.calm = true;
    for (const gadget of this.gadgets) {
      await this.sync(gadget);
      if (membershipIn(gadget.device.records).phase !== 'signedIn') await this.signIn(gadget);
      await this.sync(gadget);
    }
    for (const gadget of this.gadgets) await this.sync(gadget);
    for (const { device, owner, held } of this.gadgets) {
      const versions = deviceVersions(device.records);
      this.blame('lost', keysLacking(versions, held));
      this.blame('lost after syncing', keysLacking(versions, new Map(this.promised.get(owner!))));
      this.blame('diverged', keysDiffering(versions, this.onServer(owner!)));
      this.blame('still unsent', device.records.unsentRows(1).map(rowKey));
    }
  }

  private onServer(username: string): Versions {
    return serverVersions(this.backend.recordsOf(username));
  }

  private blame(what: string, keys: string[]): void {
    if (keys.length > 0) this.errors.push(`${what}: ${keys[0]}`);
  }
}

/**
 * Plays one seeded history of two to four devices on the real client, and lists what went wrong.
 * `tamper` breaks the protocol on purpose, to show that the checks can fail.
 */
export async function simulateHistory(
  seed: number,
  tamper = (courier: Courier): Courier => courier,
): Promise<string[]> {
  const history = new History(new Dice(seededRandom(seed)), tamper);
  await history.run();
  return history.errors;
}

/** A protocol with no marks, in which a restored backup goes unnoticed. */
export function withoutMarks(courier: Courier): Courier {
  return (request) => courier({ ...request, body: { ...(request.body as object), mark: null } });
}
