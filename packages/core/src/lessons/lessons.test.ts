import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  LAYER_SHAPES,
  SOLVED_FACELETS,
  STICKER_PLACES,
  applyMoves,
  parseMoves,
  permutationOfMove,
} from '../cube';
import { basicsLessons, judgeAttempt, lessonErrors, namePiece, pieceAt, startingStickers } from '.';
import {
  PLAYBACK_START,
  describeMove,
  pronounceText,
  stepPlayback,
  stickersAlong,
  turningMove,
} from '../playback';

const pages = basicsLessons.flatMap((lesson) => lesson.pages);
const pageCalled = (title) => pages.find((page) => page.title === title);

describe('Cube Basics', () => {
  it.each(basicsLessons)('$title starts and ends each demonstration as it claims', (lesson) => {
    expect(lessonErrors(lesson)).toEqual([]);
  });

  it.each(basicsLessons)(
    '$title has something to do on the cube, and ends on a check',
    (lesson) => {
      const kinds = lesson.pages.map(({ kind }) => kind);
      expect(['look', 'watch', 'try', 'find', 'check']).toEqual(expect.arrayContaining(kinds));
      expect(kinds).toContain('try');
      expect(kinds.at(-1)).toBe('check');
    },
  );

  it.each([
    [/\bcentres?\b/i, 'Centres have one colour'],
    [/\bedges?\b/i, 'Edges have two colours'],
    [/\bcorners?\b/i, 'Corners have three colours'],
    [/\bfaces?\b/i, 'A face is one flat side'],
    [/\blayers?\b/i, 'A layer is a slice of pieces'],
    [/\b[RLUDFB]\b/, 'R is the right side'],
    [/clockwise/i, 'F is the front layer'],
    [/prime|\b[RLUDFB]'/i, 'A small mark means the other way'],
    [/double|\b[RLUDFB]2/i, 'A 2 means twice'],
    [/\by\b/, 'A small y turns the whole cube'],
    [/sequence/i, 'A sequence is moves in a row'],
    [/Righty/, 'Meet Righty'],
    [/Lefty/, 'Meet Lefty'],
  ])('first shows %s on the page that teaches it', (term, title) => {
    const shownOn = (page) => [
      page.title,
      page.text,
      page.praise ?? '',
      page.kind === 'watch' ? JSON.stringify(page.moves) : '',
      ...(page.buttons ?? []).map(({ move, label }) => label ?? move),
      ...(page.choices ?? []).flatMap(({ label, reply }) => [label, reply]),
    ];
    expect(pages.find((page) => shownOn(page).some((text) => term.test(text))).title).toBe(title);
  });

  it('marks as right only the sequence that really undoes R F', () => {
    const { moves, choices, answer } = pageCalled('What undoes R F?');
    const undoing = choices.filter(
      ({ label }) => applyMoves(SOLVED_FACELETS, `${moves} ${label}`) === SOLVED_FACELETS,
    );
    expect(undoing.map(({ label }) => label)).toEqual([answer]);
  });
});

describe('simulating a lesson', () => {
  const faultsOf = (page) => lessonErrors({ pages: [{ title: 'Page', ...page }] });
  const starts = { solvedTo: 'cube' };

  it('reports a demonstration that ends otherwise than it claims, or claims nothing', () => {
    const watch = { kind: 'watch', moves: 'R', cube: { starts } };
    expect(faultsOf({ ...watch, ends: { shows: { FR: 'YO' } } })).toEqual([
      'Page: at the end, FR is WO, not YO',
    ]);
    expect(faultsOf({ ...watch, ends: {} })).toEqual(['Page: at the end, nothing is claimed']);
  });

  it.each([
    ['y', 'cube'],
    ['U', 'oll'],
    ["R U R' U R U2 R'", 'f2l'],
    ["R U R'", 'cross'],
    ['D', 'nothing'],
  ])('sees that %s leaves it solved to: %s', (setup, solvedTo) => {
    expect(faultsOf({ kind: 'look', cube: { setup, starts: { solvedTo } } })).toEqual([]);
  });

  it('reports a piece that no cube has, and an exercise that its buttons can’t finish', () => {
    expect(faultsOf({ kind: 'look', cube: { focus: ['WY'] } })).toEqual(['Page: no piece is “WY”']);
    const page = { kind: 'try', moves: 'U', buttons: [{ move: 'R' }], cube: { starts } };
    expect(faultsOf({ ...page, ends: { solvedTo: 'oll' } })).toHaveLength(1);
  });
});

describe('an exercise', () => {
  it('hints at the next move, notices a wrong one, and forgives one that is taken back', () => {
    const page = pageCalled('Make a Righty');
    expect(judgeAttempt(page, ['R'])).toEqual({ status: 'going', next: 'U' });
    expect(judgeAttempt(page, ['R', "U'"])).toEqual({ status: 'astray' });
    expect(judgeAttempt(page, ['R', "U'", 'U', 'U', "R'", "U'"])).toEqual({ status: 'done' });
  });

  it('that ends where it began is done only after all its moves', () => {
    const page = pageCalled('Six Rightys change nothing');
    const after = (times) => judgeAttempt(page, Array(times).fill("R U R' U'")).status;
    expect([0, 5, 6].map(after)).toEqual(['going', 'going', 'done']);
  });

  it('names the piece that was tapped', () => {
    const names = [4, 7, 8].map((facelet) => namePiece(startingStickers({}), pieceAt(facelet)));
    expect(names).toEqual([
      'yellow centre',
      'yellow and green edge',
      'yellow, orange and green corner',
    ]);
  });
});

describe('plain words', () => {
  const TRAVELS = {
    'up, away from you': ['F', 'U'],
    'down, towards you': ['U', 'F'],
    'front goes left': ['F', 'L'],
    'front goes right': ['F', 'R'],
    'top goes left': ['U', 'L'],
    'top goes right': ['U', 'R'],
  };

  it.each(Object.keys(LAYER_SHAPES).flatMap((layer) => [layer, `${layer}'`]))(
    'say the way that the stickers really go in %s',
    (notation) => {
      const [move] = parseMoves(notation);
      const [, [from, to]] = Object.entries(TRAVELS).find(([words]) =>
        describeMove(move).endsWith(words),
      );
      const travels = permutationOfMove(move).map(
        (source, target) => STICKER_PLACES[source].face + STICKER_PLACES[target].face,
      );
      expect(travels).toContain(from + to);
    },
  );

  it('spell out notation for a speech engine, and leave English alone', () => {
    expect(pronounceText("Do R U' F2, r, then y'. You’d say it's B’s turn.")).toBe(
      "Do R U prime F two, wide r, then y prime. You’d say it's B’s turn.",
    );
  });
});

describe('playback', () => {
  const moves = parseMoves("R U2 F' y");
  const states = stickersAlong(SOLVED_FACELETS, moves);
  const run = (...types) =>
    types.reduce((state, type) => stepPlayback(state, { type }, moves.length), PLAYBACK_START);

  it('keeps every quick tap, and stops at both ends', () => {
    expect(run('forward', 'forward', 'forward', 'turned').position).toBe(3);
    expect(run(...Array(9).fill('forward'))).toMatchObject({ position: 4, turning: null });
    expect(run('back')).toEqual(PLAYBACK_START);
  });

  it('lets a turn finish after Pause, and starts over when played from the end', () => {
    expect(run('play', 'pause', 'turned', 'rested')).toEqual({ ...PLAYBACK_START, position: 1 });
    expect(run(...Array(5).fill('forward'), 'play')).toMatchObject({ position: 0, playing: true });
  });

  it('always animates from the cube shown to the cube that comes next', () => {
    const action = fc.oneof(
      fc.record({ type: fc.constantFrom('play', 'pause', 'forward', 'back', 'turned', 'rested') }),
      fc.record({ type: fc.constant('jump'), position: fc.integer({ min: -2, max: 7 }) }),
    );
    fc.assert(
      fc.property(fc.array(action, { maxLength: 40, size: 'max' }), (actions) => {
        let state = PLAYBACK_START;
        for (const next of actions) {
          state = stepPlayback(state, next, moves.length);
          const move = turningMove(moves, state);
          expect(applyMoves(states[state.position], move ? [move] : [])).toBe(
            states[state.position + (state.turning ?? 0)],
          );
        }
      }),
    );
  });
});
