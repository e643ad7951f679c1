import { expect, it } from 'vitest';
import { rungLesson } from './rung-lessons';
import { casesWithIds } from '../../cases';
import { formatMoves } from '../../cube';
import { findRung, ladderRungs } from '.';
import { lessonErrors } from '..';
import { movesOf } from '../../playback';

it.each(ladderRungs)('does on the cube what the $id lesson says', (rung) => {
  const lesson = rungLesson(rung);
  expect(lessonErrors(lesson)).toEqual([]);
  const kinds = lesson.pages.map(({ kind }) => kind);
  expect(kinds).toEqual(expect.arrayContaining(['watch', 'check']));
});

it.each(['two-look-oll', 'two-look-pll'])('demonstrates every case of %s', (id) => {
  const rung = findRung(id);
  const shown = rungLesson(rung).pages.map(({ moves = '' }) => formatMoves(movesOf(moves)));
  expect(shown).toEqual(
    expect.arrayContaining(casesWithIds(rung.caseIds).map(({ defaultAlg }) => defaultAlg)),
  );
});
