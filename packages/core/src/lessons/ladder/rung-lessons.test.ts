import { expect, it } from 'vitest';
import { rungLesson } from './rung-lessons';
import { caseOnCube, casesWithIds } from '../../cases';
import {
  SOLVED_FACELETS,
  STICKER_PLACES,
  applyMoves,
  formatMoves,
  parseMoves,
  permutationOf,
} from '../../cube';
import { partsOf } from '../parts';
import { findRung, ladderRungs } from '.';
import { lessonErrors, startingStickers } from '..';
import { movesOf, pushFor } from '../../playback';
import { seededRandom } from '../../testing';

it.each(ladderRungs)('does on the cube what the $id lesson says', (rung) => {
  const lesson = rungLesson(rung, seededRandom(1));
  expect(partsOf(lesson).length > 1).toBe(rung.lessonInParts === true);
  expect(lessonErrors(lesson)).toEqual([]);
  const kinds = lesson.pages.map(({ kind }) => kind);
  expect(kinds).toEqual(expect.arrayContaining(['watch', 'check']));
});

it.each(['two-look-oll', 'two-look-pll'])('demonstrates every case of %s', (id) => {
  const rung = findRung(id);
  const shown = rungLesson(rung, seededRandom(1)).pages.map(({ moves = '' }) =>
    formatMoves(movesOf(moves)),
  );
  expect(shown).toEqual(
    expect.arrayContaining(casesWithIds(rung.caseIds).map(({ defaultAlg }) => defaultAlg)),
  );
});

it('sets fresh F2L exercises, each with one right answer', () => {
  const lessons = Array.from({ length: 12 }, (_, seed) =>
    rungLesson(findRung('f2l'), seededRandom(seed)),
  );
  const insertsLeftBy = ({ cube }, moves) =>
    ['', 'y', 'y2', "y'"].filter((spin) => {
      const after = applyMoves(startingStickers(cube).toUpperCase(), `${moves} ${spin}`);
      return caseOnCube(after, 'F2L')?.algCase.group === 'Basic inserts';
    }).length;
  for (const lesson of lessons) {
    expect(lessonErrors(lesson)).toEqual([]);
    for (const page of lesson.pages.filter(({ title }) => title.startsWith('Which moves'))) {
      const right = page.choices.filter(({ label }) => insertsLeftBy(page, label) > 0);
      expect(right.map(({ label }) => label)).toEqual([page.answer]);
    }
  }
  const firstQuestion = ({ pages }) => pages.find(({ title }) => title.startsWith('What would'));
  expect(new Set(lessons.map((lesson) => firstQuestion(lesson).text)).size).toBeGreaterThan(8);
});

it.each([
  ['U', 'B', 'R'],
  ["U'", 'B', 'L'],
  ['D', 'B', 'L'],
  ["D'", 'B', 'R'],
  ['F', 'U', 'R'],
  ["F'", 'D', 'R'],
])('makes %s by pushing a sticker from %s to the side of its hand, %s', (move, from, to) => {
  const { finger, facelet } = pushFor(parseMoves(move)[0]);
  expect(SOLVED_FACELETS[facelet]).toBe(from);
  expect(SOLVED_FACELETS[permutationOf(move).indexOf(facelet)]).toBe(to);
  expect([finger[0], STICKER_PLACES[facelet].position[0]]).toEqual(
    to === 'R' ? ['R', 1] : ['L', -1],
  );
});
