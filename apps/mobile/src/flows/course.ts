import { aloneTask, basicsLessons, startingStickers, type Course } from '@cube-timer/core/lessons';
import type { Viewpoint } from '@cube-timer/core/playback';
import { beginnerSteps } from '@cube-timer/core/coach/beginner';
import { stepsNeedingHelp } from '@cube-timer/core/coach/beginner/help.ts';
import { coachPlace } from '../store/coach-place';
import { records } from '../store/records';
import type { AppNavigation } from '../types/routes';
import { openTab } from './app-navigation';

/** A lesson or a step, as the Learn page lists it. */
export interface CourseItem {
  lessonId: string;
  title: string;
  detail: string;
  stickers: string;
  view?: Viewpoint;
  open: (navigation: AppNavigation) => void;
}

export const BASICS_ITEMS: readonly CourseItem[] = basicsLessons.map(
  ({ id, title, summary, cover = {} }) => ({
    lessonId: id,
    title,
    detail: summary,
    stickers: startingStickers(cover),
    view: cover.view,
    open: (navigation) => navigation.navigate('Lesson', { lessonId: id }),
  }),
);

export const STEP_ITEMS: readonly CourseItem[] = beginnerSteps.map(
  ({ lessonId, number, title, goal }) => ({
    lessonId,
    title,
    detail: goal.text.slice(0, goal.text.indexOf('.')),
    stickers: startingStickers(goal.cube),
    view: goal.cube.view,
    open: (navigation) => navigation.navigate('Step', { step: `${number}` }),
  }),
);

export function readCourse(): Course {
  const finished = records.list('lessonProgress').filter(({ completed }) => completed);
  const done = new Set(finished.map(({ lessonId }) => lessonId));
  const basicsIds = BASICS_ITEMS.map(({ lessonId }) => lessonId);
  return {
    // Each step teaches what it needs, so Cube Basics comes first only for someone who has begun it.
    basicsIds: basicsIds.some((id) => done.has(id)) ? basicsIds : [],
    stepIds: STEP_ITEMS.map(({ lessonId }) => lessonId),
    stepsNeedingHelp: stepsNeedingHelp(done),
    coachedAt: coachPlace.get() ? (records.get('device', 'coach-place')?.updatedAt ?? null) : null,
  };
}

/** A task as Learn and Train show it. */
export interface TaskItem extends CourseItem {
  section: 'basics' | 'steps';
  /** Where it stands in the course. */
  place: string;
}

function coachItem(): TaskItem {
  const { step, now } = coachPlace.get() ?? { step: STEP_ITEMS.length, now: startingStickers({}) };
  return {
    lessonId: STEP_ITEMS[step - 1].lessonId,
    section: 'steps',
    place: `With the coach, step ${step} of ${STEP_ITEMS.length}`,
    title: 'Your cube',
    detail: 'Carry on from where you stopped',
    stickers: now,
    open: (navigation) => navigation.navigate('Coach'),
  };
}

/** Takes the id of a `CourseTask`. */
export function findTaskItem(id: string): TaskItem | undefined {
  if (id === 'coach') return coachItem();
  if (id === 'timer') {
    return {
      lessonId: id,
      section: 'steps',
      place: 'You can solve the cube',
      title: 'Time a solve',
      detail: 'Set a first time to beat',
      stickers: startingStickers({}),
      open: (navigation) => openTab(navigation, 'Timer', { mode: 'beginner' }),
    };
  }
  const basic = BASICS_ITEMS.findIndex(({ lessonId }) => lessonId === id);
  if (basic >= 0) {
    const place = `Cube Basics, lesson ${basic + 1} of ${BASICS_ITEMS.length}`;
    return { ...BASICS_ITEMS[basic], section: 'basics', place };
  }
  const step = STEP_ITEMS.findIndex(({ lessonId }, index) =>
    [lessonId, aloneTask(index).id].includes(id),
  );
  if (step < 0) return undefined;
  const item = { ...STEP_ITEMS[step], section: 'steps' } as const;
  const ofSeven = `step ${step + 1} of ${STEP_ITEMS.length}`;
  if (id === item.lessonId) return { ...item, place: `First solve, ${ofSeven}` };
  return {
    ...item,
    place: `Solving alone, ${ofSeven}`,
    title: `${item.title}, by yourself`,
    open: (navigation) => navigation.navigate('Alone', { step: `${step + 1}` }),
  };
}
