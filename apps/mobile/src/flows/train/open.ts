import type { Practice } from '@cube-timer/core/training';
import type { AppNavigation } from '../../types/routes';

export interface DrillRequest {
  caseIds: readonly string[];
  title: string;
  /** It ends after this many attempts. */
  target?: number;
  /** 'teach' shows each new case before testing it, and 'timed' always has the clock. */
  mode?: 'teach' | 'timed';
  /** OLL 45, 44 and 2 stand for the line, the L and the dot. */
  firstLook?: boolean;
}

export function drillParams({
  caseIds,
  title,
  target,
  mode,
  firstLook,
}: DrillRequest): StackRoutes['Drill'] {
  return {
    caseIds: caseIds.join(),
    title,
    ...(target !== undefined && { target: String(target) }),
    ...(mode && { mode }),
    ...(firstLook && { look: 'first' }),
  };
}

export function openDrill(navigation: AppNavigation, request: DrillRequest): void {
  navigation.navigate('Drill', drillParams(request));
}

/** Each case once against the clock, to find the slow ones. */
export function openSweep(navigation: AppNavigation, request: DrillRequest): void {
  openDrill(navigation, { ...request, target: request.caseIds.length, mode: 'timed' });
}

export const PRACTICE_WORDS: Record<Practice, { title: string; help: string }> = {
  cross: { title: 'Cross practice', help: 'Solve it, then see a shortest way' },
  f2l: { title: 'F2L practice', help: 'Four pairs, from a solved cross' },
  lastLayer: { title: 'Last layer practice', help: 'OLL and PLL, from two solved layers' },
  slow: { title: 'Slow solves', help: 'One turn to each tick, with no pauses' },
};

export function openPractice(navigation: AppNavigation, practice: Practice, target?: number): void {
  const params = target === undefined ? {} : { target: String(target) };
  if (practice === 'cross') navigation.navigate('CrossPractice', params);
  else navigation.navigate('Practice', { practice, ...params });
}
