import { algCases } from '@cube-timer/core/cases';
import { usualMethod, type CoachMethod } from '@cube-timer/core/coach/cfop';
import { likelyKnownSets } from '@cube-timer/core/lessons/ladder';
import { useState } from 'react';
import { useCaseProgress } from '../store/case-progress';
import { useUserProfile } from '../store/user-profile';
import { usePath } from './path';

export interface Repertoire {
  knownIds: string[];
  ownAlgorithms: Record<string, string | null>;
}

/**
 * What the user knew as the screen opened, so that a plan never changes under their hands. Until
 * they have said which sets they know, their average answers for them.
 */
export function useRepertoire(): Repertoire {
  const progressOf = useCaseProgress();
  const { position } = usePath();
  const [repertoire] = useState(() => ({
    knownIds: [
      ...new Set([
        ...position.knownCaseIds,
        ...likelyKnownSets(position).flatMap(({ caseIds }) => caseIds),
      ]),
    ],
    ownAlgorithms: Object.fromEntries(algCases.map(({ id }) => [id, progressOf(id).userAlg])),
  }));
  return repertoire;
}

export function useUsualMethod(): CoachMethod {
  const { level } = useUserProfile();
  const { average, position } = usePath();
  const knownCaseCount = position.knownCaseIds.size;
  return usualMethod({ level, averageMs: average?.ms ?? null, knownCaseCount });
}
