import { describe, expect, it } from 'vitest';
import { deleteSessionRecords, strandedSessionIds } from '../sessions';
import { FIRST_SESSION_ID, PROFILE_ID, firstRows } from '../storage';
import { FakeClock, sampleSolve } from '../testing';
import { CaseProgressIndex } from '../training/case-progress-index';
import { finishSteps, mergeImport, readImport, writeExport } from '../transfer';
import { MemoryBackend, SAMPLE_ADDRESS, SAMPLE_PASSWORD, syncingDevice } from './testing';
import { addSolves, solveCount, twoDevices } from './testing/two-devices.test.support';

const solve = sampleSolve(1);
const casesOf = ({ records, clock, errors }) =>
  new CaseProgressIndex(records, clock, (error) => errors.push(error));
const deleteMain = ({ records, sessionSolves }) =>
  deleteSessionRecords(records, sessionSolves, FIRST_SESSION_ID);
const editProfile = ({ records }, fields) => records.edit('profile', PROFILE_ID, fields);
const editSolve = ({ records }, fields) => records.edit('solve', solve.id, fields);

// The tablet's clock is years ahead of the phone's.
describe.each([
  ['phone', 'phone'],
  ['phone', 'tablet'],
  ['tablet', 'phone'],
  ['tablet', 'tablet'],
])('two edits to one record, the first on the %s, and the %s syncing first', (editor, syncer) => {
  async function apart() {
    const both = await twoDevices();
    await addSolves(both.phone, [solve]);
    await both.syncBoth();
    const meet = async () => {
      await both[syncer].client.sync();
      await both[syncer === 'phone' ? 'tablet' : 'phone'].client.sync();
      // A new device shows that the server has both edits, with no further sync by either.
      const third = await syncingDevice(both.backend.transport);
      await third.join('signin', 'cuber');
      await third.client.sync();
      await both[syncer].client.sync();
      return [both.phone, both.tablet, third].map(({ records }) => records);
    };
    return { ...both, a: both[editor], b: both[editor === 'phone' ? 'tablet' : 'phone'], meet };
  }

  it('keeps a note and a +2', async () => {
    const { a, b, meet } = await apart();
    await editSolve(a, { note: 'PLL skip' });
    await editSolve(b, { penalty: 'plus2' });
    for (const records of await meet())
      expect(records.get('solve', solve.id)).toMatchObject({ note: 'PLL skip', penalty: 'plus2' });
  });

  it('keeps the later of two notes', async () => {
    const { phone, tablet, meet } = await apart();
    await editSolve(phone, { note: 'earlier' });
    await editSolve(tablet, { note: 'later' });
    for (const records of await meet()) expect(records.get('solve', solve.id).note).toBe('later');
  });

  it('keeps a case’s first algorithm and its first status', async () => {
    const { a, b, meet } = await apart();
    await casesOf(a).setUserAlg('OLL-26', "R U2 R' U' R U' R'");
    await casesOf(b).setStatus('OLL-26', 'learning');
    for (const records of await meet()) {
      expect(records.get('algProgress', 'OLL-26')).toMatchObject({
        userAlg: "R U2 R' U' R U' R'",
        setByHand: { status: 'learning' },
      });
    }
  });

  it('leaves a solve and a session deleted', async () => {
    const { a, b, meet } = await apart();
    await deleteMain(a);
    await editSolve(b, { note: 'never saw it go' });
    await b.records.edit('session', FIRST_SESSION_ID, { name: 'Renamed' });
    for (const records of await meet())
      expect([records.list('solve'), records.list('session')]).toEqual([[], []]);
  });

  it('undoes a deletion that has synced', async () => {
    const { a, b, meet } = await apart();
    await editSolve(a, { deleted: true });
    await a.client.sync();
    await b.client.sync();
    await editSolve(a, { deleted: false });
    const { updatedAt, ...content } = solve;
    for (const records of await meet())
      expect(records.get('solve', solve.id)).toMatchObject(content);
  });
});

it('doesn’t repeat an edit whose reply was lost over a later one', async () => {
  const { phone, tablet, syncBoth, beforeReply } = await twoDevices();
  await addSolves(phone, [solve]);
  await syncBoth();
  await editSolve(phone, { penalty: 'dnf' });
  beforeReply(() => Promise.reject(new Error('Timed out')));
  await expect(phone.client.sync()).rejects.toThrow();
  await tablet.client.sync();
  await editSolve(tablet, { penalty: 'none' });
  await tablet.client.sync();
  await syncBoth();
  expect(phone.records.get('solve', solve.id).penalty).toBe('none');
});

it('keeps an unsent note when another device’s export is imported', async () => {
  const { phone, tablet, syncBoth } = await twoDevices();
  await addSolves(phone, [solve]);
  await syncBoth();
  await editSolve(phone, { note: 'PLL skip' });
  await editSolve(tablet, { penalty: 'plus2' });
  await mergeImport(
    phone.records,
    readImport(finishSteps(writeExport(tablet.records, 1)).join('')),
  );
  expect(phone.records.get('solve', solve.id)).toMatchObject({
    note: 'PLL skip',
    penalty: 'plus2',
  });
});

describe('joining an account', () => {
  async function accountAndNewDevice() {
    const backend = new MemoryBackend();
    const home = await syncingDevice(backend.transport);
    await home.records.commit(() => firstRows({ level: 'subGoal', goalMs: 20_000 }, 1));
    await addSolves(home, [solve]);
    await home.join('signup', 'cuber');
    await home.client.sync();
    const device = await syncingDevice(backend.transport, { clock: new FakeClock(1.9e12) });
    const join = async () => {
      await home.client.sync();
      await device.join('signin', 'cuber');
      await device.client.sync();
      await home.client.sync();
      return [home, device];
    };
    const question = async (entrance = 'signin', username = 'cuber') =>
      (
        await device.accounts.enter(entrance, SAMPLE_ADDRESS, {
          username,
          password: SAMPLE_PASSWORD,
        })
      ).question;
    return { home, device, join, question };
  }

  it('keeps the account’s goal and level, and a theme chosen before signing in', async () => {
    const { device, join } = await accountAndNewDevice();
    await editProfile(device, { theme: 'dark' });
    await editProfile(device, { goalMs: 60_000 });
    for (const { records } of await join())
      expect(records.list('profile')).toMatchObject([
        { level: 'subGoal', goalMs: 20_000, theme: 'dark' },
      ]);
  });

  it('takes nothing from the account for what was done under another', async () => {
    const { home, device, join } = await accountAndNewDevice();
    await casesOf(home).setUserAlg('OLL-26', 'R');
    await device.join('signup', 'other');
    await addSolves(device, [solve]);
    await deleteMain(device);
    await addSolves(device, [sampleSolve(2)]);
    await editProfile(device, { goalMs: 60_000, theme: 'dark' });
    await casesOf(device).setUserAlg('OLL-26', 'L');
    await casesOf(device).setStatus('OLL-26', 'known');
    await device.client.sync();
    for (const each of await join()) {
      expect(solveCount(each)).toBe(2);
      expect(each.records.list('session')).toMatchObject([{ name: 'Main' }]);
      expect(each.records.list('profile')).toMatchObject([{ goalMs: 20_000, theme: 'system' }]);
      expect(each.records.list('algProgress')).toMatchObject([
        { userAlg: 'R', setByHand: { status: 'known' } },
      ]);
    }
  });

  it.each([0, 1])('brings back a deleted Main only for the device’s solves: %i', async (count) => {
    const { home, device, join } = await accountAndNewDevice();
    await deleteMain(home);
    await addSolves(device, [sampleSolve(2)].slice(0, count));
    for (const each of await join()) {
      expect(each.records.list('session').map(({ name }) => name)).toEqual(
        ['Main'].slice(0, count),
      );
      expect([solveCount(each), strandedSessionIds(each.records, each.sessionSolves)]).toEqual([
        count,
        [],
      ]);
    }
  });

  it('asks before signing in on a device that has solves and has never synced', async () => {
    const { device, join, question } = await accountAndNewDevice();
    expect(await question()).toBeNull();
    await addSolves(device, [sampleSolve(2)]);
    expect(await question()).toEqual({ otherOwner: null, solves: 1 });
    expect(await question('signup', 'first_account')).toBeNull();
    await join();
    expect(await question()).toBeNull();
  });
});
