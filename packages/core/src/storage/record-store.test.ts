import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { memoryDevice, openedDevice, sampleHistory, sampleSolve } from '../testing';
import {
  FIRST_SESSION_ID,
  NewerFormatError,
  STORAGE_FORMAT_VERSION,
  compareSolves,
  firstRows,
} from '.';

const rowsOf = (solves) => solves.map((record) => ({ type: 'solve', record, unsent: true }));
const listed = ({ sessionSolves }) => sessionSolves.of(FIRST_SESSION_ID).solves;
const solveKeys = (disk) => [...disk.texts.keys()].filter((key) => key.startsWith('solve.'));

async function deviceWith(solves) {
  const device = await openedDevice();
  await device.records.commit(() => [...firstRows({}, 0), ...rowsOf(solves)]);
  await device.records.flushed();
  return device;
}

async function restarted(device) {
  const next = memoryDevice(device);
  const repairs = [];
  next.records.on('repaired', (repair) => repairs.push(repair));
  await next.records.open();
  await next.records.loadHistory();
  return { ...next, repairs };
}

describe('saving', () => {
  it('gives every field back after a restart, with typed text as it was typed', async () => {
    const solves = [
      ...sampleHistory(450),
      sampleSolve(1, {
        note: 'a\n"],\n<b>\u2028',
        voiceLost: true,
        markSources: ['touch', 'burst'],
        inspectionMs: 0,
      }),
    ];
    expect(listed(await restarted(await deviceWith(solves)))).toEqual(solves);
  });

  it('writes one small key for a new solve, however long the history', async () => {
    const { records, primary } = await deviceWith(
      Array.from({ length: 2000 }, (_, i) => sampleSolve(i, { createdAt: i })),
    );
    const wrote = [];
    records.on('wrote', (keys) => wrote.push(...keys));
    await records.save('solve', sampleSolve(-1, { createdAt: 3000 }));
    expect(wrote).toHaveLength(1);
    expect(primary.texts.get(wrote[0]).length).toBeLessThan(50_000);
  });

  it('stamps an edit later than the last one when the clock has run back', async () => {
    const solve = sampleSolve(0);
    const { records, clock } = await deviceWith([solve]);
    clock.wallOffsetMs = 0;
    await records.edit('solve', solve.id, { penalty: 'dnf' });
    expect(records.get('solve', solve.id)).toMatchObject({
      penalty: 'dnf',
      updatedAt: solve.updatedAt + 1,
    });
  });

  it('changes nothing on a full disk, and saves on a retry', async () => {
    const device = await deviceWith([sampleSolve(0)]);
    device.primary.writesLeft = 0;
    await expect(device.records.save('solve', sampleSolve(1))).rejects.toThrow('full');
    expect(listed(device)).toHaveLength(1);
    device.primary.writesLeft = Infinity;
    await device.records.save('solve', sampleSolve(1));
    expect(listed(await restarted(device))).toHaveLength(2);
  });

  it('keeps a save whose listener or second copy fails', async () => {
    const device = await deviceWith([]);
    device.spare.writesLeft = 0;
    device.records.on('changed', () => {
      throw new Error('badge error');
    });
    await device.records.save('solve', sampleSolve(0));
    await device.records.flushed();
    expect(device.errors).toHaveLength(2);
    expect(listed(await restarted(device))).toHaveLength(1);
  });

  it('keeps every acknowledged solve through a kill at any write', async () => {
    for (let writes = 0; writes < 12; writes++) {
      const device = await openedDevice();
      device.primary.writesLeft = device.spare.writesLeft = writes;
      const solves = Array.from({ length: 10 }, (_, i) => sampleSolve(i * 500));
      const saves = await Promise.allSettled(
        solves.map((solve) => device.records.save('solve', solve)),
      );
      await device.records.flushed();
      device.primary.writesLeft = device.spare.writesLeft = Infinity;
      const acknowledged = solves.filter((_, i) => saves[i].status === 'fulfilled');
      expect(listed(await restarted(device)).map(({ id }) => id)).toEqual(
        acknowledged.map(({ id }) => id),
      );
    }
  });

  it('flags what sync must send, and nothing that stays on the device', async () => {
    const { records } = await openedDevice();
    await records.save('device', { id: 'consent', value: true });
    await records.save('solve', sampleSolve(0));
    const [row, ...others] = records.unsentRows(10);
    expect([row.type, others]).toEqual(['solve', []]);
    await records.commit(() => [{ ...row, unsent: false }]);
    expect(records.unsentRows(10)).toEqual([]);
  });
});

describe('opening', () => {
  it('has the newest solves, with no gaps, before the rest', async () => {
    const solves = sampleHistory(5000);
    const device = memoryDevice(await deviceWith(solves));
    await device.records.open();
    const early = listed(device).length;
    expect(early).toBeGreaterThan(12);
    expect(early).toBeLessThan(1000);
    expect(listed(device)).toEqual(solves.slice(-early));
    await device.records.loadHistory();
    expect(listed(device)).toEqual(solves);
  });

  it('refuses a newer format and changes nothing', async () => {
    const device = await deviceWith([sampleSolve(0)]);
    device.primary.texts.set('format', String(STORAGE_FORMAT_VERSION + 1));
    const before = new Map(device.primary.texts);
    await expect(restarted(device)).rejects.toThrow(NewerFormatError);
    await expect(device.records.save('solve', sampleSolve(1))).rejects.toThrow(NewerFormatError);
    expect(device.primary.texts).toEqual(before);
  });

  it('restores an emptied store from the second copy', async () => {
    const solves = sampleHistory(300);
    const device = await deviceWith(solves);
    await device.primary.clear();
    const reopened = await restarted(device);
    expect(listed(reopened)).toEqual(solves);
    expect(reopened.repairs).toContain('restored');
    expect((await restarted(device)).repairs).toEqual([]);
  });

  it('rebuilds an emptied second copy', async () => {
    const device = await deviceWith(sampleHistory(300));
    await device.spare.clear();
    await (await restarted(device)).records.flushed();
    expect(device.spare.texts).toEqual(device.primary.texts);
  });

  it.each([
    ['restored', true, 10],
    ['salvaged', false, 9],
  ])(
    'reports a damaged chunk as %s, and sets the damaged text aside',
    async (repair, hasCopy, count) => {
      const device = await deviceWith(Array.from({ length: 10 }, (_, i) => sampleSolve(i)));
      if (!hasCopy) await device.spare.clear();
      const [key] = solveKeys(device.primary);
      const damaged = device.primary.texts.get(key).replace('"tap"', '\0\0');
      device.primary.texts.set(key, damaged);
      const reopened = await restarted(device);
      expect([listed(reopened).length, reopened.repairs]).toEqual([count, [repair]]);
      expect([...device.primary.texts.values()]).toContain(damaged);
    },
  );

  it('stays empty after an erase', async () => {
    const device = await deviceWith(sampleHistory(100));
    await device.records.erase();
    expect([listed(device), device.records.list('session')]).toEqual([[], []]);
    expect([device.primary.texts.size, device.spare.texts.size]).toEqual([0, 0]);
  });
});

it('keeps the solves of two tabs that write without hearing of each other', async () => {
  const first = await deviceWith([sampleSolve(0)]);
  const second = await openedDevice(first);
  await Promise.all(
    [1, 2, 3, 4].map((i) => (i % 2 ? first : second).records.save('solve', sampleSolve(i))),
  );
  expect(listed(await restarted(first))).toHaveLength(5);
  await first.records.refresh(solveKeys(first.primary));
  expect(listed(first)).toHaveLength(5);
});

it('keeps each session in order through any edits, one by one or in bulk', async () => {
  const edit = fc.record({
    index: fc.nat(80),
    order: fc.nat(50),
    deleted: fc.boolean(),
    sessionId: fc.constantFrom('a', 'b'),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(edit, { maxLength: 70, size: 'max' }), { maxLength: 5 }),
      async (batches) => {
        const { records, sessionSolves } = await openedDevice();
        for (const batch of batches) {
          await records.commit(() =>
            batch.map(({ index, ...fields }) =>
              records.edited('solve', sampleSolve(index, fields)),
            ),
          );
        }
        for (const id of ['a', 'b']) {
          expect(sessionSolves.of(id).solves).toEqual(
            records
              .list('solve')
              .filter(({ sessionId }) => sessionId === id)
              .sort(compareSolves),
          );
        }
      },
    ),
  );
});
