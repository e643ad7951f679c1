import { SOLVED_FACELETS, YELLOW_ON_TOP, dimStickers, formatMoves, paintFacelets } from '../cube';
import type { MoveGroup } from '../playback';
import { patternOf, type CaseSet } from './patterns';
import { groupAlgorithm } from './triggers';

/** An algorithm as the 3D viewer lists it. `names` replaces the names of its triggers, in order. */
export function viewerGroups(algorithm: string, names: readonly string[] = []): MoveGroup[] {
  return groupAlgorithm(algorithm).map(({ moves, name }, index) => ({
    name: names[index] ?? name,
    moves: formatMoves(moves),
  }));
}

/** A solved cube with yellow on top, dimmed wherever a set's cases don't look. */
export function solvedStickersFor(set: CaseSet): string {
  const pattern = patternOf(SOLVED_FACELETS, set);
  return dimStickers(
    paintFacelets(SOLVED_FACELETS, YELLOW_ON_TOP),
    (index) => pattern[index] !== '.',
  );
}
