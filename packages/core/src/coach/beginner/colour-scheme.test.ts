import { describe, expect, it } from 'vitest';
import { basicsLessons, namePiece, pieceAt, startingStickers, targetFacelets } from '../../lessons';
import {
  beginnerSteps,
  casesOfStep,
  coachPages,
  lastLayerOf,
  pictureWin,
  practiceCube,
  retold,
} from '.';
import { PRIMERS } from './primers';

const pages = [...PRIMERS, ...basicsLessons].flatMap((lesson) => lesson.pages);

describe('for a cube with white opposite blue', () => {
  it('a lesson says blue, shows blue, and takes the same answer', () => {
    const titled = (title) =>
      retold(
        pages.find((page) => page.title === title),
        'B',
      );
    const centres = titled('Centres never move');
    expect(centres.text).toContain('with the blue centre on top');
    expect(startingStickers(centres.cube).slice(0, 9).replace(/[a-z]/g, '')).toBe('B');
    expect(titled('What is under yellow?')).toMatchObject({
      title: 'What is under blue?',
      choices: [{ label: 'White' }, { label: 'Yellow' }, { label: 'Red' }],
      answer: 'White',
    });
  });

  it('the piece to find has the colours of the picture', () => {
    const page = retold({ kind: 'find', cube: { setup: 'R U' }, target: 'YGO' }, 'B');
    const name = namePiece(startingStickers(page.cube), pieceAt(targetFacelets(page)[0]));
    expect(name.match(/blue|green|orange|corner/g)).toHaveLength(4);
  });

  it('a step is won in blue', () => {
    const step = retold(beginnerSteps[4], 'B');
    expect(step.title).toBe('Blue cross');
    expect(pictureWin(step).stickers[4]).toBe('B');
    expect(JSON.stringify(pictureWin(step))).not.toMatch(/yellow/i);
  });

  it('a practice scramble is coached with blue on top', () => {
    const [first] = coachPages(practiceCube('R U F2 L B D', 'B').scrambled);
    expect(first.hold.words).toMatch(/^Hold blue on top/);
  });
});

it.each(['G', 'B', 'O', 'R'])('with %s opposite white, only words and colours change', (colour) => {
  const cases = beginnerSteps.flatMap(casesOfStep);
  const apartFromColours = (content) =>
    JSON.stringify(content)
      .replace(/,?"lastLayer":"."/g, '')
      .replace(/(\ban? )?(yellow|green|blue|orange|red)\b/gi, '');
  const content = [beginnerSteps, pages];
  expect(apartFromColours(retold(content, colour))).toBe(apartFromColours(content));
  expect(retold(cases, colour).map(({ id }) => id)).toEqual(cases.map(({ id }) => id));
  for (const { cube } of retold([...cases, ...pages], colour)) {
    expect(lastLayerOf(startingStickers(cube).toUpperCase())).toBe(colour);
  }
  expect(JSON.stringify(retold(content, colour))).not.toMatch(/\b(a orange|an yellow)/i);
});
