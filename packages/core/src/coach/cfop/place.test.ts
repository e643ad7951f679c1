import { expect, it } from 'vitest';
import { cfopPages, placeOn, positionOf, solverWith, startFromScramble } from '.';

const { stickers } = startFromScramble("D2 L2 U B2 D F2 U' R2 U' R2 F D B L' U2 R2 B2 L D R U'");
const twoLooks = [...cfopPages(stickers, 'W', solverWith([]))];
const oneLook = [...cfopPages(stickers, 'W', solverWith())];
const oll = twoLooks.findIndex(({ stage }) => stage === 'oll');

it('finds every page again at the very move', () => {
  for (const [index, page] of twoLooks.entries()) {
    expect(positionOf(placeOn(page, 2), twoLooks)).toEqual({ index, move: 2, jumped: false });
  }
});

it('never carries a count of moves over to another algorithm', () => {
  const at = (index, move) => positionOf(placeOn(twoLooks[index], move), oneLook);
  expect(at(oll, 0)).toEqual({ index: oll, move: 0, jumped: false });
  expect(at(oll, 2)).toEqual({ index: oll, move: 0, jumped: true });
  expect(at(oll + 1, 2)).toEqual({ index: oll, move: 0, jumped: true });
});
