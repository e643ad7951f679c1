import { firstRows, isSyncedType, type RecordChange } from '../../storage';
import { FakeClock, seededRandom } from '../../testing';
import { Unreachable, type HttpTransport } from '../backend';
import { authStateIn, checkpointIn } from '../state';
import { rowKey } from '../wire';
import { EditLog, outlastsJoining, type FieldEdit } from './edit-log';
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
class SimulatedDevice {
  device!: SyncingDevice;
  /** The newest version of everything that it has held since it was last erased. */
  held: Versions = new Map();
  /** What its user has changed since then. */
  edits: FieldEdit[] = [];
  inUse = false;
  owner: string | null = null;
  online = true;
  activity: 'idle' | 'syncing' | 'dying' = 'idle';
  /** Signed in or out, or erased, since its last request left. */
  replyIsStale = false;
}

class History {
  readonly errors: string[] = [];
  private readonly backend = new MemoryBackend();
  private readonly devices: SimulatedDevice[] = [];
  /** By username, what some device has been told is synced. */
  private promised = new Map<string, Versions>();
  private promisedEdits = new Map<string, readonly FieldEdit[]>();
  private readonly editLog = new EditLog();
  private restoreBackup = (): void => {};
  private restores = 0;
  private calm = true;

  constructor(
    private readonly dice: Dice,
    private readonly tamper: (transport: HttpTransport) => HttpTransport,
  ) {}

  async run(): Promise<void> {
    for (const username of USERNAMES) {
      const body = { username, password: SAMPLE_PASSWORD };
      await this.backend.transport({ method: 'POST', path: '/auth/signup', body });
    }
    for (let count = 2 + this.dice.below(3); count > 0; count--) {
      const simulated = new SimulatedDevice();
      const yearsWrong = this.dice.chance(0.4) ? this.dice.below(11) - 5 : 0;
      const clock = new FakeClock();
      clock.wallOffsetMs += yearsWrong * YEAR_MS + this.dice.below(3);
      await this.start(simulated, { clock });
      if (this.dice.chance(0.8)) await this.signIn(simulated);
      this.devices.push(simulated);
    }
    this.backUp();
    this.calm = false;
    for (let step = 0; step < STEPS; step++) await this.step();
    await this.settle();
  }

  private async step(): Promise<void> {
    const { dice } = this;
    const simulated = dice.pick(this.devices.filter(({ activity }) => activity !== 'dying'));
    if (!simulated) return;
    // Often no time passes, so that two devices make the same stamp.
    const elapsedMs = dice.chance(0.5) ? 0 : dice.below(3_600_000);
    for (const { device } of this.devices) device.clock.advance(elapsedMs);
    await dice.weighted<() => unknown>([
      [44, () => this.edit(simulated)],
      [32, () => this.sync(simulated)],
      [4, () => this.killDuringSync(simulated)],
      [6, () => (simulated.online = dice.chance(0.6))],
      [2, () => (simulated.device.clock.wallOffsetMs += (dice.below(5) - 2) * YEAR_MS)],
      [5, () => this.signIn(simulated)],
      [1, () => this.signOut(simulated)],
      [1.5, () => this.erase(simulated)],
      [3, () => this.backUp()],
      [2, () => this.restoreBackup()],
    ])();
  }

  private async edit(simulated: SimulatedDevice): Promise<void> {
    simulated.inUse = true;
    await this.dice.weighted(USER_EDITS)(simulated.device, this.dice);
    simulated.inUse = false;
  }

  private noteEdits(simulated: SimulatedDevice, change: RecordChange): void {
    const joining = simulated.owner === null || checkpointIn(simulated.device.records)?.joining;
    if (simulated.inUse) {
      const edits = this.editLog.editsIn(change);
      simulated.edits.push(...(joining ? edits.filter(outlastsJoining) : edits));
    } else if (joining) this.editLog.noteJoined(change);
  }

  /** Anything can happen, on any device, while a request or its reply is on its way. */
  private transportOf(simulated: SimulatedDevice): HttpTransport {
    const onTheWay = async (): Promise<void> => {
      if (this.calm) return;
      while (this.dice.chance(0.25)) await this.step();
      if (!simulated.online || this.dice.chance(0.07)) throw new Error('Lost');
    };
    return this.tamper(async (request) => {
      if (request.path !== '/sync') return this.backend.transport(request);
      simulated.replyIsStale = false;
      await onTheWay();
      const reply = await this.backend.transport(request);
      await onTheWay();
      return reply;
    });
  }

  private async start(simulated: SimulatedDevice, earlier: Partial<SyncingDevice>): Promise<void> {
    simulated.device = await syncingDevice(this.transportOf(simulated), earlier);
    simulated.device.records.on('changed', (changes) => {
      for (const row of changes.filter(({ type }) => isSyncedType(type))) {
        keepNewest(simulated.held, rowKey(row), versionOf(row.type, row.record));
        this.noteEdits(simulated, row);
        if (!row.unsent && simulated.replyIsStale)
          this.blame('taken from a stale reply', [rowKey(row)]);
      }
    });
  }

  private async sync(
    simulated: SimulatedDevice,
    activity: SimulatedDevice['activity'] = 'syncing',
  ): Promise<void> {
    const { owner } = simulated;
    if (simulated.activity !== 'idle' || owner === null) return;
    const [held, edits, restoresBefore] = [
      new Map(simulated.held),
      [...simulated.edits],
      this.restores,
    ];
    simulated.activity = activity;
    try {
      const { kind } = await simulated.device.client.sync();
      if (kind !== 'synced' || this.restores > restoresBefore) return;
      this.blame('called synced too early', keysLacking(this.onServer(owner), held));
      const promised = new Map(this.promised.get(owner));
      for (const [key, version] of held) keepNewest(promised, key, version);
      this.promised.set(owner, promised);
      this.promisedEdits.set(owner, [
        ...new Set([...(this.promisedEdits.get(owner) ?? []), ...edits]),
      ]);
    } catch (error) {
      const expected =
        error instanceof Unreachable ||
        simulated.device.primary.writesLeft < 0 ||
        this.restores > restoresBefore;
      if (!expected) this.errors.push(String(error));
    } finally {
      simulated.activity = 'idle';
    }
  }

  private async killDuringSync(simulated: SimulatedDevice): Promise<void> {
    if (simulated.activity !== 'idle') return;
    const { primary, records } = simulated.device;
    primary.writesLeft = this.dice.below(5);
    await this.sync(simulated, 'dying');
    await records.flushed();
    primary.writesLeft = Infinity;
    await this.start(simulated, simulated.device);
  }

  private async signIn(simulated: SimulatedDevice): Promise<void> {
    const usual = simulated.owner ?? USERNAMES[0];
    const username = this.calm || this.dice.chance(0.6) ? usual : this.dice.pick(USERNAMES);
    const credentials = { username, password: SAMPLE_PASSWORD };
    await this.signOut(simulated);
    const pending = await simulated.device.accounts.enter('signin', SAMPLE_ADDRESS, credentials);
    const otherOwner = simulated.owner === username ? null : simulated.owner;
    if ((pending.question?.otherOwner ?? null) !== otherOwner)
      this.errors.push('asked about the wrong account');
    if (otherOwner !== null && this.dice.chance(0.3)) return pending.decline();
    await pending.accept();
    if (otherOwner !== null) simulated.edits = simulated.edits.filter(outlastsJoining);
    simulated.owner = username;
  }

  private async signOut(simulated: SimulatedDevice): Promise<void> {
    await simulated.device.accounts.signOut();
    simulated.replyIsStale = true;
  }

  private async erase(simulated: SimulatedDevice): Promise<void> {
    const { records, clock } = simulated.device;
    await this.signOut(simulated);
    await records.erase();
    simulated.held = new Map();
    simulated.edits = [];
    simulated.owner = null;
    await records.commit(() => firstRows({ inspection: this.dice.chance(0.5) }, clock.wallMs()));
  }

  private backUp(): void {
    const [restore, promised] = [this.backend.backUp(), new Map(this.promised)];
    const promisedEdits = new Map(this.promisedEdits);
    this.restoreBackup = () => {
      restore();
      this.promisedEdits = new Map(promisedEdits);
      this.promised = new Map(promised);
      this.restores++;
    };
  }

  /** With the network mended, two syncs each must leave every device the same as its account. */
  private async settle(): Promise<void> {
    this.calm = true;
    for (const simulated of this.devices) {
      await this.sync(simulated);
      if (authStateIn(simulated.device.records).phase !== 'signedIn') await this.signIn(simulated);
      await this.sync(simulated);
    }
    for (const simulated of this.devices) await this.sync(simulated);
    for (const { device, owner, held, edits } of this.devices) {
      const versions = deviceVersions(device.records);
      this.blame('lost', keysLacking(versions, held));
      this.blame('lost after syncing', keysLacking(versions, new Map(this.promised.get(owner!))));
      const due = [...edits, ...(this.promisedEdits.get(owner!) ?? [])];
      this.blame('edit lost', this.editLog.lost(due, device.records));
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
  tamper = (transport: HttpTransport): HttpTransport => transport,
): Promise<string[]> {
  const history = new History(new Dice(seededRandom(seed)), tamper);
  await history.run();
  return history.errors;
}

/** A protocol with no revisions, in which a restored backup goes unnoticed. */
export function withoutRevisions(transport: HttpTransport): HttpTransport {
  return (request) => transport({ ...request, body: { ...(request.body as object), mark: null } });
}
