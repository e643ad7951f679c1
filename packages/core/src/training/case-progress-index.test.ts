import { algProgressSchema } from '@cube-timer/shared/records';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { FakeClock, memoryDevice } from '../testing';
import { CaseProgressIndex, isDue } from '.';

const DAY_MS = 86_400_000;
const SUNE = 'OLL-27';
let attemptsMade = 0;

async function learner(parts = { clock: new FakeClock(new Date(2027, 0, 6, 12).getTime()) }) {
  const device = memoryDevice(parts);
  const progressIndex = new CaseProgressIndex(device.records, device.clock, (error) =>
    device.errors.push(error),
  );
  await device.records.open();
  const answer = async (answers) => {
    let id;
    for (const letter of answers) {
      id = `attempt-${++attemptsMade}`;
      await progressIndex.recordAttempt({
        id,
        caseId: SUNE,
        correct: letter === 'y',
        timeMs: null,
      });
    }
    await device.records.flushed();
    return id;
  };
  return { ...device, progressIndex, answer, sune: () => progressIndex.progressOf(SUNE) };
}

/** Hands over every record, as a sync would: the newer of two versions stays. */
async function send(from, to) {
  await from.records.flushed();
  await to.records.commit(() =>
    ['algProgress', 'drillAttempt']
      .flatMap((type) => from.records.rows(type))
      .map((row) => ({ ...row, unsent: false })),
  );
  await to.records.flushed();
}

describe('spacing', () => {
  it.each([
    ['', 'new', null],
    ['n', 'learning', '2027-01-07'],
    ['y', 'learning', '2027-01-07'],
    ['yy', 'learning', '2027-01-09'],
    ['yyy', 'known', '2027-01-13'],
    ['yyyy', 'known', '2027-01-20'],
    ['yyyyyy', 'known', '2027-01-20'],
    ['yyyn', 'learning', '2027-01-07'],
    ['yynyy', 'learning', '2027-01-09'],
  ])('after "%s" a case is %s and due on %s', async (answers, status, nextDueAt) => {
    const { answer, sune } = await learner();
    await answer(answers);
    expect(sune()).toMatchObject({ status, nextDueAt, attempts: answers.length });
  });

  it('is due from its day on, unless it is put back to new', async () => {
    const { answer, sune, progressIndex } = await learner();
    await answer('yy');
    const dueOn = (day) => isDue(sune(), day);
    expect(['2027-01-08', '2027-01-09', '2027-02-01'].map(dueOn)).toEqual([false, true, true]);
    await progressIndex.setStatus(SUNE, 'new');
    expect(dueOn('2027-02-01')).toBe(false);
  });

  it('agrees with replaying every answer and choice in turn, even as the clock runs back', async () => {
    const events = fc.array(fc.constantFrom('y', 'y', 'n', 'new', 'learning', 'known'));
    await fc.assert(
      fc.asyncProperty(events, async (history) => {
        const { answer, sune, progressIndex, clock, records } = await learner();
        let status = 'new';
        let run = 0;
        for (const event of history) {
          clock.wallOffsetMs -= 1000;
          if (event.length > 1) {
            await progressIndex.setStatus(SUNE, (status = event));
          } else {
            await answer(event);
            run = event === 'y' ? run + 1 : 0;
            status = run >= 3 || (status === 'known' && run > 0) ? 'known' : 'learning';
          }
          expect(sune()).toMatchObject({ status, run });
          expect(algProgressSchema.parse(records.get('algProgress', SUNE)).status).toBe(status);
        }
      }),
    );
  });
});

it('brings back a status set by hand when the miss that changed it is undone', async () => {
  const { answer, sune, progressIndex, records } = await learner();
  await progressIndex.setStatus(SUNE, 'known');
  const miss = await answer('n');
  expect(sune().status).toBe('learning');
  await records.edit('drillAttempt', miss, { deleted: true });
  await records.flushed();
  const restored = { status: 'known', attempts: 0, nextDueAt: null };
  expect([sune(), records.get('algProgress', SUNE)]).toMatchObject([restored, restored]);
});

describe('two devices', () => {
  it('adds up their drills, in the order that they were made', async () => {
    const [phone, tablet] = [await learner(), await learner()];
    await phone.answer('ny');
    tablet.clock.advance(1000);
    await tablet.answer('y');
    phone.clock.advance(2000);
    await phone.answer('y');
    await send(phone, tablet);
    await send(tablet, phone);
    for (const { records } of [phone, tablet]) {
      expect(records.get('algProgress', SUNE)).toMatchObject({
        attempts: 4,
        successes: 3,
        status: 'known',
      });
    }
  });

  it('keeps an algorithm and a status from one while the other drills later', async () => {
    const [phone, tablet] = [await learner(), await learner()];
    await phone.progressIndex.setUserAlg(SUNE, 'old');
    await send(phone, tablet);
    phone.clock.advance(1000);
    await phone.progressIndex.setUserAlg(SUNE, 'new');
    await phone.progressIndex.setStatus(SUNE, 'known');
    tablet.clock.advance(DAY_MS);
    await tablet.answer('yy');
    expect(tablet.records.unsentRows(9).map(({ type }) => type)).not.toContain('algProgress');
    await send(tablet, phone);
    await send(phone, tablet);
    const merged = { userAlg: 'new', status: 'known', attempts: 2 };
    expect([phone.sune(), tablet.sune()]).toMatchObject([merged, merged]);
  });
});

it('shows the stored counts, and writes nothing, until older attempts have loaded', async () => {
  const before = await learner();
  for (let week = 0; week < 8; week++) {
    await before.answer('y');
    before.clock.advance(7 * DAY_MS);
  }
  const { records, sune } = await learner(before);
  await records.flushed();
  expect(records.isLoaded).toBe(false);
  expect([sune(), records.get('algProgress', SUNE)]).toMatchObject([
    { attempts: 8, status: 'known' },
    { attempts: 8 },
  ]);
  await records.loadHistory();
  expect(sune()).toMatchObject({ attempts: 8, run: 8 });
});

it('forgets everything on an erase', async () => {
  const { answer, sune, records } = await learner();
  await answer('yyy');
  await records.erase();
  await records.flushed();
  expect([sune().status, records.list('algProgress')]).toEqual(['new', []]);
});
