import { casesWithIds } from '@cube-timer/core/cases';
import { ladderRungs } from '@cube-timer/core/lessons/ladder';
import { formatCount } from '@cube-timer/core/results';
import {
  practiceOfBlock,
  remainderOf,
  type Practice,
  type TrainingDay,
} from '@cube-timer/core/training';
import { drillCard, usesFirstLook, type DrillCard } from '@cube-timer/core/training/drill-card.ts';
import type { RoutineBlock } from '@cube-timer/shared/records';
import { openTab } from '../../../flows/app-navigation';
import { findTaskItem } from '../../../flows/course';
import { PRACTICE_WORDS, openDrill, openPractice } from '../../../flows/train/open';
import { noteOpened } from '../../../flows/train/routine';
import { caseProgressIndex } from '../../../store/case-progress';
import { routineByVoice } from '../../../store/training';
import type { AppNavigation } from '../../../types/routes';
import { announceWhenDone } from './announce-block';

/** A block names and pictures this many of its cases. */
export const CASES_SHOWN = 4;

const PRACTICE_COUNTS: Record<Practice, (count: number) => string> = {
  cross: (count) => `${formatCount(count, 'cross', 'crosses')}, with a shortest way for each`,
  f2l: (count) => `${formatCount(count, 'scramble')} with the cross solved`,
  lastLayer: (count) => `${formatCount(count, 'scramble')} with two layers solved`,
  slow: (count) => `${formatCount(count, 'solve')} to a metronome`,
};

interface Lesson {
  title: string;
  detail: string;
  open: (navigation: AppNavigation) => void;
}

function lessonOf(lessonId: string): Lesson | undefined {
  const rung = ladderRungs.find((each) => each.lessonId === lessonId);
  if (rung) {
    return {
      title: `Lesson: ${rung.title}`,
      detail: rung.lessonInParts ? `${rung.summary} One part is enough for today.` : rung.summary,
      open: (navigation) => navigation.navigate('RungLesson', { rungId: rung.id, from: 'routine' }),
    };
  }
  const task = findTaskItem(lessonId);
  return task && { ...task, detail: task.place };
}

const firstLook = (): boolean => usesFirstLook(caseProgressIndex.progressOf);

export function cardsOf(caseIds: readonly string[]): DrillCard[] {
  const byEdges = firstLook();
  return casesWithIds(caseIds).map((algCase) => drillCard(algCase, byEdges));
}

/** "Line, L, Dot, Sune and 4 more". */
export function namedCases(caseIds: readonly string[]): string {
  const named = cardsOf(caseIds.slice(0, CASES_SHOWN))
    .map(({ title }) => title)
    .join(', ');
  return caseIds.length > CASES_SHOWN ? `${named} and ${caseIds.length - CASES_SHOWN} more` : named;
}

function drillTitle({ type, timed, caseIds }: RoutineBlock): string {
  const sets = new Set(casesWithIds(caseIds).map(({ set }) => set));
  const cases = sets.size === 1 ? `${[...sets][0]} cases` : 'cases';
  if (type === 'learn') return `Learn ${cases}`;
  if (!timed) return `Review ${cases}`;
  return timed === 'sweep' ? `Find your slow ${cases}` : `Your slowest ${cases}`;
}

export function blockWords(block: RoutineBlock): { title: string; detail: string } {
  const { type, lessonId, caseIds, target, byVoice } = block;
  const practice = practiceOfBlock(block);
  if (practice)
    return { title: PRACTICE_WORDS[practice].title, detail: PRACTICE_COUNTS[practice](target) };
  if (lessonId !== null) return lessonOf(lessonId) ?? { title: 'Lesson', detail: '' };
  if (caseIds.length > 0) return { title: drillTitle(block), detail: namedCases(caseIds) };
  const solves = formatCount(target, 'solve');
  if (type === 'warmUp') return { title: 'Warm-up solves', detail: `${solves} at an easy pace` };
  return { title: 'Timed solves', detail: byVoice ? `${solves} by voice, with splits` : solves };
}

export function openReview(navigation: AppNavigation, caseIds: readonly string[]): void {
  openDrill(navigation, {
    caseIds,
    title: 'Optional review',
    target: caseIds.length,
    firstLook: firstLook(),
  });
}

export function openBlock(navigation: AppNavigation, day: TrainingDay, index: number): void {
  const block = day.plan.blocks[index];
  const left = remainderOf(block, day.done[index], day.plan.date, caseProgressIndex.progressOf);
  const { title } = blockWords(block);
  const practice = practiceOfBlock(block);
  if (practice) return openPractice(navigation, practice, left.target);
  if (block.lessonId !== null) return lessonOf(block.lessonId)?.open(navigation);
  if (block.caseIds.length > 0) {
    const mode = block.type === 'learn' ? 'teach' : block.timed && 'timed';
    return openDrill(navigation, { ...left, title, mode, firstLook: firstLook() });
  }
  if (day.done[index] < block.target) {
    noteOpened(day, index);
    announceWhenDone(navigation, index, title);
  }
  // Someone still on the seven steps has no CFOP stages to call out.
  const onCourse = day.path.tasks.length > 0 && !block.byVoice;
  openTab(navigation, 'Timer', {
    mode: onCourse ? 'beginner' : routineByVoice.get() ? 'voice' : 'tap',
  });
}
