import type { Solve } from '@cube-timer/shared/records';
import { useAppNavigation } from './app-navigation';
import { useJudgedSplits } from './stats';

/** Opens the CFOP coach on a solve's scramble, at the stage that cost it most. Null without one. */
export function useGoodSolve(solve: Solve): { label: string; onPress: () => void } | null {
  const navigation = useAppNavigation();
  const stage = useJudgedSplits(solve)?.marked ?? undefined;
  const { scramble } = solve;
  if (scramble.trim() === '') return null;
  return {
    label: 'See a good solve',
    onPress: () => navigation.navigate('CfopCoach', { scramble, stage }),
  };
}
