import { isLearnt, isOutgrown, type LadderPosition } from './progress';
import { ladderRungs, type Rung } from './rungs';

/** The sets that placement asks about. */
export const caseRungs: readonly Rung[] = ladderRungs.filter(({ caseIds }) => caseIds.length > 0);

/** The sets that are known or, until the user has answered, that their average suggests. */
export function likelyKnownSets(position: LadderPosition): Rung[] {
  return caseRungs.filter((rung) => isLearnt(rung, position) || isOutgrown(rung, position));
}

/** The known sets after one answer. A stage's full set includes its two-look one. */
export function withAnswer(sets: readonly Rung[], answered: Rung, known: boolean): Rung[] {
  const place = caseRungs.indexOf(answered);
  return caseRungs.filter((rung, index) =>
    rung.stage === answered.stage && (known ? index <= place : index >= place)
      ? known
      : sets.includes(rung),
  );
}

/** The statuses that the answers change. A set that is only partly known is left as it is. */
export function placementChanges(
  sets: readonly Rung[],
  position: LadderPosition,
): { known: string[]; forgotten: string[] } {
  return {
    known: sets
      .filter((rung) => !isLearnt(rung, position))
      .flatMap(({ caseIds }) => caseIds.filter((id) => !position.knownCaseIds.has(id))),
    forgotten: caseRungs
      .filter((rung) => !sets.includes(rung) && isLearnt(rung, position))
      .flatMap(({ caseIds }) => caseIds),
  };
}
