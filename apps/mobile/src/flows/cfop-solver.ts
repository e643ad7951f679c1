import { algCases } from '@cube-timer/core/cases';
import { usualMethod, type CoachMethod } from '@cube-timer/core/coach/cfop';
import { recentAverage } from '@cube-timer/core/training';
import { useState } from 'react';
import { useCaseProgress } from '../store/case-progress';
import { useFromRecords } from '../store/records';
import { solveStats } from '../store/solve-stats';
import { useUserProfile } from '../store/user-profile';

export interface Repertoire {
  knownIds: string[];
  ownAlgorithms: Record<string, string | null>;
}

/** What the user knew as the screen opened, so that a plan never changes under their hands. */
export function useRepertoire(): Repertoire {
  const progressOf = useCaseProgress();
  const [repertoire] = useState(() => ({
    knownIds: algCases.map(({ id }) => id).filter((id) => progressOf(id).status === 'known'),
    ownAlgorithms: Object.fromEntries(algCases.map(({ id }) => [id, progressOf(id).userAlg])),
  }));
  return repertoire;
}

export function useUsualMethod(): CoachMethod {
  const { level } = useUserProfile();
  const averageMs = useFromRecords(() => recentAverage(solveStats)?.ms ?? null);
  return usualMethod({ level, averageMs, knownCaseCount: useRepertoire().knownIds.length });
}
