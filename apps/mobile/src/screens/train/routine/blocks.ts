import { caseTitle, casesWithIds } from '@cube-timer/core/cases';
import { STAGE_NAMES, formatCount } from '@cube-timer/core/results';
import { remainderOf, timerModeFor, type TrainingDay } from '@cube-timer/core/training';
import type { RoutineBlock } from '@cube-timer/shared/records';
import { openTab } from '../../../flows/app-navigation';
import { noteOpened } from '../../../flows/train/routine';
import { caseProgressIndex } from '../../../store/case-progress';
import type { AppNavigation } from '../../../types/routes';
import { announceWhenDone } from './announce-block';
import { FIRST_LESSONS, type FirstLesson } from '../../../flows/train/first-lessons';

const CASES_NAMED = 3;

const lessonOf = ({ lessonId }: RoutineBlock): FirstLesson | undefined =>
  FIRST_LESSONS.find(({ id }) => id === lessonId);

/** "OLL 45, OLL 44, OLL 2 and 4 more". */
export function namedCases(caseIds: readonly string[]): string {
  const named = casesWithIds(caseIds.slice(0, CASES_NAMED)).map(caseTitle).join(', ');
  return caseIds.length > CASES_NAMED ? `${named} and ${caseIds.length - CASES_NAMED} more` : named;
}

export function blockWords(
  block: RoutineBlock,
  { plan, paceMs }: TrainingDay,
): { title: string; detail: string } {
  const cases = plan.weakestStage === 'none' ? 'cases' : `${STAGE_NAMES[plan.weakestStage]} cases`;
  const solves = formatCount(block.target, 'solve');
  switch (block.type) {
    case 'lesson':
      return { title: lessonOf(block)?.title ?? 'Lesson', detail: lessonOf(block)?.part ?? '' };
    case 'learn':
      return { title: `Learn ${cases}`, detail: namedCases(block.caseIds) };
    case 'review':
      return { title: `Review ${cases}`, detail: namedCases(block.caseIds) };
    case 'cross':
      return {
        title: 'Cross practice',
        detail: `${formatCount(block.target, 'cross', 'crosses')}, planned before you turn`,
      };
    case 'warmUp':
      return { title: 'Warm-up solves', detail: `${solves} at an easy pace` };
    case 'slowSolves':
      return { title: 'Slow solves', detail: `${solves}, with no pauses` };
    case 'solves':
      return {
        title: 'Timed solves',
        detail: timerModeFor(paceMs) === 'voice' ? `${solves} by voice, with splits` : solves,
      };
  }
}

export function openBlock(navigation: AppNavigation, day: TrainingDay, index: number): void {
  const block = day.plan.blocks[index];
  const left = remainderOf(block, day.done[index], day.plan.date, caseProgressIndex.progressOf);
  const target = String(left.target);
  const { title } = blockWords(block, day);
  noteOpened(day, index);
  switch (block.type) {
    case 'lesson':
      return lessonOf(block)?.open(navigation);
    case 'learn':
    case 'review':
      return navigation.navigate('Drill', { caseIds: left.caseIds.join(), title, target });
    case 'cross':
      return navigation.navigate('CrossPractice', { target });
    default: {
      if (day.done[index] < block.target) announceWhenDone(navigation, index, title);
      // Tap mode takes no splits, so deliberate slowness can't pass for a weak stage.
      const mode = block.type === 'slowSolves' ? 'tap' : timerModeFor(day.paceMs);
      return openTab(navigation, 'Timer', { mode });
    }
  }
}
