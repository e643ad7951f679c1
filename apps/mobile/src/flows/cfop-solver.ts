import { algCases } from '@cube-timer/core/cases';
import { usualMethod, type CoachMethod } from '@cube-timer/core/coach/cfop';
import { PLACEMENT_ID, likelyKnownSets } from '@cube-timer/core/lessons/ladder';
import { useState } from 'react';
import { useCaseProgress } from '../store/case-progress';
import { useUserProfile } from '../store/user-profile';
import { usePath } from './path';

export interface Repertoire {
  knownIds: string[];
  ownAlgorithms: Record<string, string | null>;
  /** Whether they have said which sets they know. */
  placed: boolean;
}

/**
 * What the user knew as the screen opened, so that a plan never changes under their hands. Until
 * they have said which sets they know, their average answers for them, and saying so renews it.
 */
export function useRepertoire(): Repertoire {
  const progressOf = useCaseProgress();
  const { position } = usePath();
  const placed = position.completedLessonIds.has(PLACEMENT_ID);
  const read = (): Repertoire => ({
    knownIds: [
      ...new Set([
        ...position.knownCaseIds,
        ...likelyKnownSets(position).flatMap(({ caseIds }) => caseIds),
      ]),
    ],
    ownAlgorithms: Object.fromEntries(algCases.map(({ id }) => [id, progressOf(id).userAlg])),
    placed,
  });
  const [repertoire, setRepertoire] = useState(read);
  if (repertoire.placed !== placed) setRepertoire(read());
  return repertoire;
}

export function useUsualMethod(): CoachMethod {
  const { level } = useUserProfile();
  const { average, position } = usePath();
  const knownCaseCount = position.knownCaseIds.size;
  return usualMethod({ level, averageMs: average?.ms ?? null, knownCaseCount });
}
