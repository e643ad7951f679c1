import { algProgressSchema } from '@cube-timer/shared/records';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ladderCaseIds } from '../lessons/ladder';
import { localDayOf } from '../results';
import { FakeClock, memoryDevice } from '../testing';
import { CaseProgressIndex, isDue, needsReview } from '.';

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

  it('makes a case due at once when it is marked learning, and a known set over 14 days', async () => {
    const { sune, progressIndex } = await learner();
    await progressIndex.setStatus(SUNE, 'learning');
    expect(sune().nextDueAt).toBe('2027-01-06');
    await progressIndex.setStatuses(ladderCaseIds, 'known');
    const days = ladderCaseIds.map((id) => progressIndex.progressOf(id).nextDueAt).sort();
    expect([days[0], days.at(-1), new Set(days).size]).toEqual(['2027-01-07', '2027-01-20', 14]);
  });

  it('takes a mark back to what the attempts gave', async () => {
    const { answer, sune, progressIndex } = await learner();
    await answer('yy');
    const earlier = sune();
    await progressIndex.setStatus(SUNE, 'known');
    await progressIndex.restoreStatuses([earlier]);
    expect(sune()).toEqual(earlier);
  });

  it('starts the run again when a case is set back to new', async () => {
    const { answer, sune, progressIndex } = await learner();
    await answer('yyyyyy');
    await progressIndex.setStatus(SUNE, 'new');
    await answer('y');
    expect(sune()).toMatchObject({ status: 'learning', run: 1, nextDueAt: '2027-01-07' });
  });

  it.each([
    ['in one sitting', ['yyy'], [1, 4, 18]],
    ['over two days', ['y', 'yy'], [7]],
  ])('reviews a case that was learnt %s', async (_, sittings, expected) => {
    const { answer, sune, clock } = await learner();
    for (const [index, answers] of sittings.entries()) {
      if (index > 0) clock.advance(DAY_MS);
      await answer(answers);
    }
    const reviews = [];
    for (let day = 1; day <= 18; day++) {
      clock.advance(DAY_MS);
      if (!needsReview(sune(), localDayOf(clock.wallMs()))) continue;
      reviews.push(day);
      await answer('y');
    }
    expect(reviews).toEqual(expected);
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
            run = 0;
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
  const restored = { status: 'known', attempts: 0, nextDueAt: '2027-01-10' };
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
