import { describe, expect, it } from 'vitest';
import { applyMoves, randomScramble } from '../../cube';
import { basicsLessons, lessonErrors, startingStickers } from '../../lessons';
import { seededRandom } from '../../testing';
import {
  NAMED_SEQUENCES,
  beginnerSteps,
  coachPages,
  helpWith,
  lessonsAfter,
  likelySlips,
  mendingPage,
  pagesAround,
  pictureWin,
  placeAfterSlip,
  placeAt,
  questionsOn,
  slipsAt,
  stepsNeedingHelp,
  winOf,
} from '.';
import { FROM_MEMORY, PRIMERS, primerLesson, primersDue } from './primers';

const random = seededRandom(7);
const starts = Array.from({ length: 30 }, () =>
  startingStickers({ setup: randomScramble(random) }),
);
const solves = starts.map(coachPages);
const pageOf = (caseId) => solves.flat().find((page) => page.caseId === caseId);

describe('help that fades', () => {
  const finished = new Set();
  const show = (step, showing) => {
    for (const [id, done] of Object.entries(lessonsAfter(step, showing))) {
      finished[done ? 'add' : 'delete'](id);
    }
  };

  it('tells, then asks, then leaves a step alone, and goes back when help is needed', () => {
    expect(helpWith(4, finished)).toBe('told');
    finished.add('step-7');
    expect(helpWith(4, finished)).toBe('asked');
    show(4, 'answered');
    expect([helpWith(4, finished), helpWith(5, finished)]).toEqual(['alone', 'asked']);
    expect(stepsNeedingHelp(finished)).toContain(4);
    for (const { number } of beginnerSteps) show(number, 'alone');
    expect(stepsNeedingHelp(finished)).toEqual([]);
    show(4, 'helped');
    expect([helpWith(4, finished), stepsNeedingHelp(finished)]).toEqual(['asked', [4]]);
  });

  it('has a question with one right answer for every piece of a solve', () => {
    for (const page of solves.flat().filter(({ caseId }) => caseId && caseId !== 'last-turn')) {
      const { choices } = questionsOn(page).at(-1);
      expect(choices.filter(({ right }) => right)).toHaveLength(1);
    }
  });

  it('asks for the piece on a cube that does not give it away', () => {
    const page = pageOf('middle-goes-left');
    const [find, choose] = questionsOn(page);
    expect(find).toMatchObject({ shown: page.before, find: page.piece });
    expect(choose.choices.find(({ right }) => right).label).toMatch(/Lefty, then Righty/);
  });
});

describe('primers', () => {
  it.each([...PRIMERS, FROM_MEMORY])('$id starts and ends as it claims', (lesson) => {
    expect(lessonErrors(lesson)).toEqual([]);
  });

  it('reach the daisy on the fourth page', () => {
    const [daisy] = beginnerSteps;
    expect(primerLesson(daisy, primersDue(daisy, new Set())).pages).toHaveLength(3);
  });

  it('have every sequence made on the screen before the coach first uses it', () => {
    for (const pages of solves.flatMap((all) => [all, all.filter(({ step }) => step > 4)])) {
      const learnt = new Set();
      const rehearsed = [];
      for (const { step, actions } of pages) {
        for (const primer of primersDue(beginnerSteps[step - 1], learnt, actions)) {
          learnt.add(primer.id);
          rehearsed.push(
            ...primer.pages.flatMap(({ kind, moves }) => (kind === 'try' ? moves : [])),
          );
        }
        const used = actions.filter(({ label }) => label in NAMED_SEQUENCES);
        expect(rehearsed).toEqual(expect.arrayContaining(used.map(({ moves }) => moves)));
      }
    }
  });

  it('leave out what Cube Basics has taught', () => {
    const learnt = new Set(basicsLessons.map(({ id }) => id));
    const due = beginnerSteps.flatMap((step) => primersDue(step, learnt).map(({ id }) => id));
    expect(due).toEqual(['middle-moves', 'cross-moves', 'sune', 'corner-cycle']);
  });

  it('ask for the four sequences from memory', () => {
    expect(FROM_MEMORY.pages.map(({ moves }) => moves)).toEqual(Object.values(NAMED_SEQUENCES));
  });
});

describe('a slip', () => {
  it('is most likely a miscount or a turn the wrong way', () => {
    const titles = likelySlips(pageOf('corner-white-up'), 0).map(({ title }) => title);
    expect(titles.slice(0, 2)).toEqual(['One Righty too few', 'One Righty too many']);
    expect(titles).toContain('I turned the top layer the wrong way');
  });

  it('of one Righty too few takes one more', () => {
    const page = pageOf('corner-white-up');
    expect(mendingPage(page, likelySlips(page, 0)[0].moves).doing).toEqual(['Do Righty once.']);
  });

  it('made while mending another is mended too', () => {
    const page = pageOf('middle-goes-right');
    const again = slipsAt({ slip: likelySlips(page, 0)[1].moves, move: 4 }, page);
    expect(again).not.toEqual([]);
    for (const { moves, cube } of again) {
      expect(mendingPage(page, moves)).toMatchObject({ before: cube, after: page.after });
    }
  });

  it('never costs a finished step', () => {
    for (const [solve, pages] of solves.slice(0, 2).entries()) {
      for (const page of pages) {
        const place = placeAt({ source: 'scan', start: starts[solve] }, page);
        for (const slip of likelySlips(page, 0)) {
          const after = placeAfterSlip(place, page, slip);
          const open = pagesAround(after).find(({ before }) => before === after.now);
          expect(open.step).toBe(page.step);
          if (after.slip === undefined) expect(after.start).toBe(slip.cube);
          else expect(applyMoves(open.before, after.slip)).toBe(slip.cube);
        }
      }
    }
  });
});

describe('a finished step', () => {
  it('shows in colour only what has been won', () => {
    const lit = beginnerSteps.map((step) => pictureWin(step).stickers.match(/[A-Z]/g).length);
    expect(lit).toEqual([14, 14, 26, 34, 42, 54, 54]);
  });

  it('says when the next needed no moves', () => {
    expect(winOf(3, startingStickers({}), 5)).toMatchObject({
      done: 4,
      text: 'And what luck: step 4 is done too.',
    });
  });
});
