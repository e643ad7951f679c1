import { expect, it } from 'vitest';
import { memoryDevice, openedDevice, sampleHistory, sampleSolve } from '../testing';
import { DISK_DEADLINE_MS } from './deadline';

const settle = () => new Promise((resolve) => setImmediate(resolve));

/** Holds up the disk's next call, `before` or `after` it takes effect, until it is let go. */
function hang(disk, method, when = 'before') {
  let letGo;
  const held = new Promise((resolve) => (letGo = resolve));
  disk[method] = async (...args) => {
    delete disk[method];
    if (when === 'before') await held;
    const result = await disk[method](...args);
    await held;
    return result;
  };
  return () => (letGo(), settle());
}

/** What each piece of work has come to once `ms` have passed. */
async function outcomesAfter({ clock }, ms, works) {
  const outcomes = works.map(() => 'waiting');
  works.forEach((work, index) =>
    work.then(
      () => (outcomes[index] = 'done'),
      ({ message }) => (outcomes[index] = message),
    ),
  );
  for (let passed = 0; passed < ms; passed += 100) await settle().then(() => clock.advance(100));
  await settle();
  return outcomes;
}

const HUNG = 'The device’s storage is not responding.';
const notes = ({ records }) => records.list('solve').map(({ note }) => note);

it('fails a write that hangs, and those behind it, within one deadline', async () => {
  const device = await openedDevice();
  hang(device.primary, 'update');
  const saves = [0, 1].map((index) => device.records.save('solve', sampleSolve(index)));
  expect(await outcomesAfter(device, DISK_DEADLINE_MS + 200, saves)).toEqual([HUNG, HUNG]);
  expect(notes(device)).toEqual([]);
});

it.each(['before', 'after'])(
  'keeps the retry of a write that hung %s it landed, and ends late',
  async (when) => {
    const device = await openedDevice();
    const save = (note) => device.records.save('solve', sampleSolve(0, { note }));
    const letGo = hang(device.primary, 'update', when);
    await outcomesAfter(device, 2 * DISK_DEADLINE_MS, [save('first try')]);
    await save('retry');
    await letGo();
    await device.records.flushed();
    expect([notes(device), notes(await openedDevice(device))]).toEqual([['retry'], ['retry']]);
  },
);

it('writes nothing late into a device that has been erased', async () => {
  const device = await openedDevice();
  const letGo = hang(device.primary, 'update');
  await outcomesAfter(device, 2 * DISK_DEADLINE_MS, [device.records.save('solve', sampleSolve(0))]);
  await device.records.erase();
  await letGo();
  expect([device.primary.texts.size, device.spare.texts.size]).toEqual([0, 0]);
});

it('fails a write behind a read that hangs, and still loads the whole history', async () => {
  const first = await openedDevice();
  await first.records.commit(() =>
    sampleHistory(2000).map((solve) => first.records.edited('solve', solve)),
  );
  await first.records.flushed();
  const device = memoryDevice(first);
  await device.records.open();
  const letGo = hang(device.primary, 'read');
  const loading = device.records.loadHistory();
  await settle();
  const works = [loading, device.records.save('solve', sampleSolve(1))];
  expect(await outcomesAfter(device, 2 * DISK_DEADLINE_MS, works)).toEqual(['done', HUNG]);
  await letGo();
  expect(notes(device)).toHaveLength(2000);
});

it('goes on saving, and can erase, when the second copy hangs', async () => {
  const device = await openedDevice();
  hang(device.spare, 'update');
  await device.records.save('solve', sampleSolve(0));
  await device.records.save('solve', sampleSolve(1));
  const erasing = device.records.erase();
  expect(await outcomesAfter(device, 2 * DISK_DEADLINE_MS, [erasing])).toEqual(['done']);
});

it('doesn’t count the time for which the app was suspended', async () => {
  const device = await openedDevice();
  const letGo = hang(device.primary, 'update');
  const saving = device.records.save('solve', sampleSolve(0));
  await settle();
  device.clock.advance(3_600_000);
  await settle();
  await letGo();
  expect(await outcomesAfter(device, 0, [saving])).toEqual(['done']);
});
