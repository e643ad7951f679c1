import { describe, expect, it } from 'vitest';
import {
  CORNER_SLOTS,
  EDGE_SLOTS,
  SOLVED_FACELETS,
  YELLOW_ON_TOP,
  applyMoves,
  formatMoves,
  invertMoves,
  paintFacelets,
  parseMoves,
  stickersAt,
} from '../cube';
import { seededRandom } from '../testing';
import {
  TOP_TURNS,
  algCases,
  caseSetup,
  caseStickers,
  casesOfSet,
  diagramShapes,
  edgesOnly,
  findCase,
  groupByShape,
  inTopLayer,
  isHome,
  joinAtTopTurn,
  patternOf,
  pieceJourneys,
  searchCases,
  searchFromSet,
  setupsOf,
} from '.';

const undo = (moves) => formatMoves(invertMoves(parseMoves(moves)));

function place(facelets, slot, piece, twist) {
  const name = stickersAt(SOLVED_FACELETS, piece);
  slot.forEach((_, at) => (facelets[slot[(at + twist) % slot.length]] = name[at]));
}

const tuples = (length, base) =>
  length === 0
    ? [[]]
    : tuples(length - 1, base).flatMap((rest) =>
        Array.from({ length: base }, (_, digit) => [...rest, digit]),
      );

// The states are built piece by piece, so that they owe nothing to the algorithms under test.
function f2lStates() {
  return [0, 1, 2, 3, 4].flatMap((corner) =>
    [0, 1, 2, 3, 8].flatMap((edge) =>
      [0, 1, 2].flatMap((twist) =>
        [0, 1].map((flip) => {
          const facelets = [...SOLVED_FACELETS];
          place(facelets, CORNER_SLOTS[4], CORNER_SLOTS[corner], 0);
          place(facelets, EDGE_SLOTS[8], EDGE_SLOTS[edge], 0);
          place(facelets, CORNER_SLOTS[corner], CORNER_SLOTS[4], twist);
          place(facelets, EDGE_SLOTS[edge], EDGE_SLOTS[8], flip);
          return facelets.join('');
        }),
      ),
    ),
  );
}

function ollStates() {
  const legal = (base) =>
    tuples(4, base).filter((each) => each.reduce((a, b) => a + b) % base === 0);
  return legal(3).flatMap((twists) =>
    legal(2).map((flips) => {
      const facelets = [...SOLVED_FACELETS];
      twists.forEach((twist, at) => place(facelets, CORNER_SLOTS[at], CORNER_SLOTS[at], twist));
      flips.forEach((flip, at) => place(facelets, EDGE_SLOTS[at], EDGE_SLOTS[at], flip));
      return facelets.join('');
    }),
  );
}

function pllStates() {
  const orders = tuples(4, 4).filter((order) => new Set(order).size === 4);
  const parity = (order) =>
    order.flatMap((a, at) => order.slice(at).filter((b) => b < a)).length % 2;
  return orders.flatMap((corners) =>
    orders
      .filter((edges) => parity(edges) === parity(corners))
      .map((edges) => {
        const facelets = [...SOLVED_FACELETS];
        corners.forEach((piece, at) => place(facelets, CORNER_SLOTS[at], CORNER_SLOTS[piece], 0));
        edges.forEach((piece, at) => place(facelets, EDGE_SLOTS[at], EDGE_SLOTS[piece], 0));
        return facelets.join('');
      }),
  );
}

describe('the catalogue', () => {
  it.each([
    ['F2L', 41, f2lStates, 150, 1],
    ['OLL', 57, ollStates, 216, 1],
    ['PLL', 21, pllStates, 288, 4],
  ])('has one %s case for every state that is not a skip', (set, count, build, total, skips) => {
    const cases = casesOfSet(set);
    expect(cases.map(({ number }) => number)).toEqual(cases.map((_, index) => index + 1));
    expect(cases).toHaveLength(count);
    const patterns = new Set(build().map((state) => patternOf(state, set)));
    expect(patterns.size).toBe(total);

    const solves = (pattern, moves) =>
      TOP_TURNS.some((turn) => isHome(applyMoves(pattern, `${moves} ${turn}`)));
    const solvers = [...patterns].map((pattern) =>
      solves(pattern, '')
        ? 'skip'
        : cases.filter(({ defaultAlg }) =>
            TOP_TURNS.some((turn) => solves(pattern, `${turn} ${defaultAlg}`)),
          ).length,
    );
    expect(solvers.filter((found) => found === 'skip')).toHaveLength(skips);
    expect(solvers.filter((found) => found === 1)).toHaveLength(total - skips);
  });

  it.each(algCases)('solves $id as pictured, and keeps the earlier stages', (algCase) => {
    const { set, stickerPattern, defaultAlg } = algCase;
    expect(applyMoves(stickerPattern, defaultAlg)).toBe(patternOf(SOLVED_FACELETS, set));
    const slot = set === 'F2L' ? [...CORNER_SLOTS[4], ...EDGE_SLOTS[8]] : [];
    const earlier = (index) =>
      (!inTopLayer(index) && !slot.includes(index)) || (set === 'PLL' && index < 9);
    expect(isHome(applyMoves(SOLVED_FACELETS, defaultAlg), earlier)).toBe(true);
  });

  it('tells every case of a set apart in words', () => {
    expect(new Set(algCases.map(({ recognition }) => recognition)).size).toBe(119);
  });

  it('says truly where the bars and headlights are', () => {
    const rows = { front: 18, right: 9, back: 45, left: 36 };
    const claims = algCases.flatMap(({ id, set, stickerPattern, recognition }) =>
      [...recognition.matchAll(/(bar|headlights) on the (front|right|back|left)/gi)].map(
        ([, claimed, side]) => {
          const [a, b, c] = stickerPattern.slice(rows[side]);
          const ends = a === c && (set === 'PLL' || a === 'U');
          return { id, claimed, seen: !ends ? 'nothing' : a === b ? 'bar' : 'headlights' };
        },
      ),
    );
    expect(claims.length).toBeGreaterThan(40);
    expect(claims.filter(({ claimed, seen }) => claimed.toLowerCase() !== seen)).toEqual([]);
  });

  it('says truly where white faces in every F2L case', () => {
    const faces = { you: [20, 26], right: [9, 15], up: [8] };
    for (const { stickerPattern, recognition } of casesOfSet('F2L')) {
      const [, facing] = /white faces (you|right|up)/i.exec(recognition) ?? [];
      expect((faces[facing] ?? [29]).map((index) => stickerPattern[index])).toContain('D');
    }
  });
});

describe('setups', () => {
  it.each(algCases)('give $id in four ways, none of them the answer backwards', (algCase) => {
    expect(new Set(setupsOf(algCase)).size).toBe(4);
    for (const setup of setupsOf(algCase)) {
      expect(patternOf(applyMoves(SOLVED_FACELETS, setup), algCase.set)).toBe(
        algCase.stickerPattern,
      );
      const backwards = undo(setup).split(' ').slice(0, 3).join(' ');
      expect(` ${algCase.defaultAlg} `).not.toContain(` ${backwards} `);
      expect(setup).not.toMatch(/([URFDLB])\S? \1/);
    }
  });

  it('vary the angle, match their picture, and say how to line it up', () => {
    const random = seededRandom(4);
    for (const algCase of algCases) {
      const setups = Array.from({ length: 40 }, () => caseSetup(algCase, random));
      expect(new Set(setups.map(({ lineUp }) => lineUp)).size).toBe(4);
      for (const { moves, stickers, lineUp, finish } of setups) {
        const pattern = patternOf(applyMoves(SOLVED_FACELETS, moves), algCase.set);
        expect(paintFacelets(pattern, YELLOW_ON_TOP)).toBe(stickers);
        expect(isHome(applyMoves(pattern, `${lineUp} ${algCase.defaultAlg} ${finish}`))).toBe(true);
      }
    }
  });

  it.each([
    ["R U'", 'U2 F', 'R U F'],
    ['U', "U' (R U R')", "(R U R')"],
    ['', 'U R', 'U R'],
    ['U2', "(U R U' R')", "U2 (U R U' R')"],
    ["U2'", "U2' R", 'R'],
  ])('joins %s to %s as %s', (first, second, joined) => {
    expect(joinAtTopTurn(first, second)).toBe(joined);
  });
});

describe('diagrams', () => {
  it('draws the T perm as two swaps, and the Ua perm as an anticlockwise ring', () => {
    const journeys = (id) =>
      pieceJourneys(findCase(id).stickerPattern)
        .map(({ from, to }) => `${from}>${to}`)
        .sort();
    expect(journeys('PLL-T')).toEqual(['2>8', '3>5', '5>3', '8>2']);
    expect(journeys('PLL-Ua')).toEqual(['3>7', '5>3', '7>5']);
  });

  it('keeps every shape inside the picture, and gives each case a picture of its own', () => {
    const pictures = algCases.map((algCase) =>
      diagramShapes(algCase.set, caseStickers(algCase), algCase.stickerPattern),
    );
    const points = pictures.flatMap(({ tiles }) => tiles.flatMap(({ corners }) => corners));
    expect(points.filter(({ x, y }) => Math.min(x, y) < 0 || Math.max(x, y) > 1)).toEqual([]);
    expect(new Set(pictures.map((picture) => JSON.stringify(picture))).size).toBe(119);
  });

  it('shows OLL 45 by its edges as a line', () => {
    expect(edgesOnly(caseStickers(findCase('OLL-45'))).slice(0, 9)).toBe('...YYY...');
  });
});

describe('search', () => {
  it.each([
    ['27', 'F2L-27 OLL-27'],
    ['oll 27', 'OLL-27'],
    ['OLL-027', 'OLL-27'],
    ['f2l2', 'F2L-2'],
    ['ua', 'PLL-Ua'],
    ['T perm', 'PLL-T'],
    ['t', 'OLL-33 OLL-45 PLL-T'],
    ['g', 'PLL-Ga PLL-Gb PLL-Gc PLL-Gd'],
    ['antisune', 'OLL-26'],
    ['Sune', 'OLL-7 OLL-8 OLL-26 OLL-27'],
    ['big light', 'OLL-39 OLL-40'],
    ['58', ''],
    ['(.*', ''],
    ['立方', ''],
  ])('finds "%s"', (typed, ids) => {
    expect(
      searchCases(typed)
        .map(({ id }) => id)
        .join(' '),
    ).toBe(ids);
  });

  it('stays in the open set until it has no match', () => {
    expect(searchFromSet('OLL', '27')).toEqual([findCase('OLL-27')]);
    expect(searchFromSet('OLL', 'ua')).toEqual([findCase('PLL-Ua')]);
  });

  it('gathers the cases by shape without losing one', () => {
    const groups = groupByShape(casesOfSet('OLL'));
    expect(groups).toHaveLength(15);
    expect(groups.flatMap(({ cases }) => cases)).toHaveLength(57);
  });
});
