import { tombstoneOf } from '@cube-timer/shared/record-types';
import { RECORD_SCHEMAS } from '@cube-timer/shared/records';
import { describe, expect, it } from 'vitest';
import { deleteSessionRecords } from '../sessions';
import { memoryDevice, openedDevice, sampleHistory, sampleSolve } from '../testing';
import { FIRST_SESSION_ID, firstRows } from '.';

const textOf = (disk) => [...disk.texts.values()].join('');
const sizeOf = ({ primary, spare }) => textOf(primary).length + textOf(spare).length;
const solve = sampleSolve(0, { note: 'private', doubtful: true, later: 'private' });

async function deviceWith(solves) {
  const device = await openedDevice();
  const rows = solves.map((record) => ({ type: 'solve', record, unsent: false }));
  await device.records.commit(() => [...firstRows({}, 0), ...rows]);
  await device.records.flushed();
  return device;
}

/** As in a browser, a write needs room beside what it replaces. */
function fill(device, error = new Error('database or disk is full (code 13 SQLITE_FULL)')) {
  const quota = sizeOf(device);
  for (const disk of [device.primary, device.spare]) {
    disk.texts.set = (key, text) => {
      if (sizeOf(device) + text.length > quota) throw error;
      return Map.prototype.set.call(disk.texts, key, text);
    };
  }
}

it('keeps only the id and the stamp of a deleted solve, in both copies', async () => {
  const device = await deviceWith([solve]);
  await device.records.edit('solve', solve.id, { deleted: true });
  await device.records.flushed();
  expect(textOf(device.primary) + textOf(device.spare)).not.toMatch(/private|R U|20000/);
  const { records } = await openedDevice(device);
  const record = tombstoneOf('solve', { id: solve.id, updatedAt: device.clock.wallMs() });
  expect(records.rows('solve')).toEqual([{ type: 'solve', record, unsent: true }]);
  await expect(records.edit('solve', solve.id, { deleted: false })).rejects.toThrow('no longer');
});

it.each(['solve', 'session', 'drillAttempt'])('leaves a %s that passes its schema', (type) => {
  const tombstone = tombstoneOf(type, { id: 'gone', updatedAt: 1 });
  expect(RECORD_SCHEMAS[type].parse(tombstone)).toEqual(tombstone);
});

it('brings everything back on Undo, with a note that was saved after the deletion', async () => {
  const device = await deviceWith([solve]);
  const { records, primary } = device;
  await records.edit('solve', solve.id, { deleted: true });
  await records.edit('solve', solve.id, { note: 'late' });
  await records.refresh(await primary.keys());
  expect(records.list('solve')).toEqual([]);
  await records.edit('solve', solve.id, { deleted: false });
  expect((await openedDevice(device)).records.get('solve', solve.id)).toMatchObject({
    ...solve,
    note: 'late',
    updatedAt: expect.any(Number),
  });
});

it('loads a solve with its own week when it replaces a tombstone from another device', async () => {
  const device = await deviceWith([...sampleHistory(2000), { ...solve, deleted: true }]);
  await device.records.save('solve', solve);
  const { records } = memoryDevice(device);
  await records.open();
  expect([records.isLoaded, records.get('solve', solve.id)?.note]).toEqual([false, 'private']);
  await records.loadHistory();
  expect(records.list('solve')).toHaveLength(2001);
});

describe('on a full disk', () => {
  it('deletes a session, shrinks the store, and has both copies again', async () => {
    const device = await deviceWith(sampleHistory(1000));
    const before = sizeOf(device);
    fill(device);
    await expect(device.records.save('solve', solve)).rejects.toThrow('full');
    await deleteSessionRecords(device.records, device.sessionSolves, FIRST_SESSION_ID);
    await device.records.save('solve', solve);
    await device.records.flushed();
    expect(sizeOf(device)).toBeLessThan(before / 3);
    expect([...device.spare.texts].sort()).toEqual([...device.primary.texts].sort());
    expect((await openedDevice(device)).records.list('solve')).toHaveLength(1);
  });

  it('keeps the second copy when the first fails for another reason', async () => {
    const device = await deviceWith([solve]);
    fill(device, new Error('database disk image is malformed'));
    await expect(device.records.edit('solve', solve.id, { deleted: true })).rejects.toThrow();
    await device.records.flushed();
    expect(textOf(device.spare)).toContain('private');
  });

  it('keeps the second copy while it is the only one', async () => {
    const device = await deviceWith([solve]);
    await device.primary.clear();
    fill(device);
    const { records } = await openedDevice(device);
    await expect(records.edit('solve', solve.id, { deleted: true })).rejects.toThrow('full');
    expect(textOf(device.spare)).toContain('private');
  });
});
