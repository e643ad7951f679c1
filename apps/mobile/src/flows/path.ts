import { startingStickers } from '@cube-timer/core/lessons';
import { PLACEMENT_ID, placementChanges, type Rung } from '@cube-timer/core/lessons/ladder';
import { STAGE_NAMES } from '@cube-timer/core/results';
import { readPath, type Path, type PathSources } from '@cube-timer/core/training';
import { caseProgressIndex } from '../store/case-progress';
import { completeLesson } from '../store/lesson-progress';
import { records, sessionSolves, useFromRecords } from '../store/records';
import { solveStats } from '../store/solve-stats';
import { currentDay, useToday } from '../store/today';
import { userProfile } from '../store/user-profile';
import { openTab } from './app-navigation';
import { findTaskItem, readCourse, type TaskItem } from './course';

export function pathSources(): PathSources {
  return {
    records,
    sessionSolves,
    solveStats,
    progressOf: caseProgressIndex.progressOf,
    profile: userProfile(),
    course: readCourse(),
    today: currentDay(),
  };
}

/** The caller renders again whenever the records or the date change. */
export function usePath(): Path {
  useFromRecords((revision) => revision);
  useToday();
  return readPath(pathSources());
}

export interface NowItem extends Omit<TaskItem, 'section' | 'lessonId'> {
  section: TaskItem['section'] | 'faster';
  lessonId?: string;
}

function rungDetail(rung: Rung, { weakest }: Path): string {
  if (weakest === 'none' || rung.stage === weakest) return rung.summary;
  return `This comes before more work on ${STAGE_NAMES[weakest]}. ${rung.why ?? rung.summary}`;
}

function polishWords({ weakest }: Path): Pick<NowItem, 'title' | 'detail'> {
  if (weakest === 'none') {
    return {
      title: 'Stay sharp',
      detail: 'There is nothing new to learn, so speed up what you know.',
    };
  }
  const stage = STAGE_NAMES[weakest];
  return {
    title: `A faster ${stage}`,
    detail: `You know enough ${weakest === 'cross' ? 'about it' : `${stage} cases`} for your pace, so practise it by itself.`,
  };
}

/** The one thing to do next, in words, with the way to it. */
export function nowItem(path: Path): NowItem {
  const { now } = path;
  if (now.kind === 'course') return findTaskItem(now.task.id) as TaskItem;
  const faster = {
    section: 'faster',
    place: 'Get faster',
    stickers: startingStickers({}),
  } as const;
  if (now.kind === 'polish') {
    return { ...faster, ...polishWords(path), open: (navigation) => openTab(navigation, 'Train') };
  }
  return {
    ...faster,
    title: now.rung.title,
    detail: rungDetail(now.rung, path),
    open: (navigation) => navigation.navigate('Rung', { rungId: now.rung.id }),
  };
}

/** Stores which sets the user says that they know. */
export async function savePlacement(sets: readonly Rung[]): Promise<void> {
  const { known, forgotten } = placementChanges(sets, readPath(pathSources()).position);
  await caseProgressIndex.setStatuses(known, 'known');
  await caseProgressIndex.setStatuses(forgotten, 'new');
  await completeLesson(PLACEMENT_ID);
}
