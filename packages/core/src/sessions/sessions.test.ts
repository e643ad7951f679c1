import { expect, it } from 'vitest';
import { byLastUse, lastUsedSessionId, paceSolves } from '.';
import { openedDevice, sampleSolve } from '../testing';
import { isDoubtfulAfter } from '../timer';

const noonOn = (day) => new Date(2026, 2, day, 12).getTime();

/** Each session is its id, the days of its solves, and any other fields. */
async function deviceWith(...sessions) {
  const device = await openedDevice();
  let index = 0;
  for (const [id, days, fields] of sessions) {
    await device.records.save('session', { id, name: id, createdAt: 1, ...fields });
    for (const day of days) {
      const createdAt = noonOn(day) + ++index;
      await device.records.save('solve', sampleSolve(index, { sessionId: id, createdAt }));
    }
  }
  return device;
}

it('resumes the largest counted session of the last day', async () => {
  const { records, sessionSolves } = await deviceWith(
    ['old', [1, 2, 3, 4]],
    ['everyday', [8, 9]],
    ['mock round', [9]],
    ['one-handed', [9, 10, 10], { practice: true }],
    ['empty', [], { createdAt: noonOn(11) }],
  );
  expect(lastUsedSessionId(records, sessionSolves)).toBe('everyday');
});

it('resumes nothing without a counted solve', async () => {
  const { records, sessionSolves } = await deviceWith(['drill', [1], { practice: true }]);
  expect(lastUsedSessionId(records, sessionSolves)).toBeUndefined();
});

it('lists sessions by their last solve, and an empty one by when it was made', async () => {
  const { records, sessionSolves } = await deviceWith(
    ['finished', [3], { createdAt: noonOn(3) }],
    ['everyday', [1, 9]],
    ['empty', [], { createdAt: noonOn(5) }],
  );
  const ids = byLastUse(records.list('session'), sessionSolves).map(({ id }) => id);
  expect(ids).toEqual(['everyday', 'empty', 'finished']);
});

it.each([
  ['counted', true],
  ['drill', false],
])('judges the first times of a new %s session by the pace before it: %s', async (id, doubtful) => {
  const { records, sessionSolves } = await deviceWith(
    ['everyday', [1, 1, 1, 1, 1]],
    ['counted', [2]],
    ['drill', [2], { practice: true }],
  );
  const pace = paceSolves(records, sessionSolves, id, sessionSolves.of(id).solves);
  expect([isDoubtfulAfter(pace, 6000), isDoubtfulAfter(pace, 15_000)]).toEqual([doubtful, false]);
});
