import { aloneTask, basicsLessons, startingStickers, type Course } from '@cube-timer/core/lessons';
import type { Viewpoint } from '@cube-timer/core/playback';
import type { Colour } from '@cube-timer/core/cube';
import { beginnerSteps, retold } from '@cube-timer/core/coach/beginner';
import { stepsNeedingHelp } from '@cube-timer/core/coach/beginner/help.ts';
import { coachPlace } from '../store/coach-place';
import { lastLayerColour } from '../store/cube-colours';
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

type CourseItems = Record<'basics' | 'steps', readonly CourseItem[]>;

function listCourse(lastLayer: Colour): CourseItems {
  return {
    basics: retold(basicsLessons, lastLayer).map(
      ({ id, title, summary, cover = { lastLayer } }) => ({
        lessonId: id,
        title,
        detail: summary,
        stickers: startingStickers(cover),
        view: cover.view,
        open: (navigation) => navigation.navigate('Lesson', { lessonId: id }),
      }),
    ),
    steps: retold(beginnerSteps, lastLayer).map(({ lessonId, number, title, goal }) => ({
      lessonId,
      title,
      detail: goal.text.slice(0, goal.text.indexOf('.')),
      stickers: startingStickers(goal.cube),
      view: goal.cube.view,
      open: (navigation) => navigation.navigate('Step', { step: `${number}` }),
    })),
  };
}

const listed: Partial<Record<Colour, CourseItems>> = {};

/** In the colours of the learner's cube. */
export function courseItems(): CourseItems {
  const colour = lastLayerColour.get();
  return (listed[colour] ??= listCourse(colour));
}

export function readCourse(): Course {
  const { basics, steps } = courseItems();
  const finished = records.list('lessonProgress').filter(({ completed }) => completed);
  const done = new Set(finished.map(({ lessonId }) => lessonId));
  const basicsIds = basics.map(({ lessonId }) => lessonId);
  return {
    // Each step teaches what it needs, so Cube Basics comes first only for someone who has begun it.
    basicsIds: basicsIds.some((id) => done.has(id)) ? basicsIds : [],
    stepIds: steps.map(({ lessonId }) => lessonId),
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
  const { steps } = courseItems();
  const { step, now } = coachPlace.get() ?? { step: steps.length, now: startingStickers({}) };
  return {
    lessonId: steps[step - 1].lessonId,
    section: 'steps',
    place: `With the coach, step ${step} of ${steps.length}`,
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
  const { basics, steps } = courseItems();
  const basic = basics.findIndex(({ lessonId }) => lessonId === id);
  if (basic >= 0) {
    const place = `Cube Basics, lesson ${basic + 1} of ${basics.length}`;
    return { ...basics[basic], section: 'basics', place };
  }
  const step = steps.findIndex(({ lessonId }, index) =>
    [lessonId, aloneTask(index).id].includes(id),
  );
  if (step < 0) return undefined;
  const item = { ...steps[step], section: 'steps' } as const;
  const ofSeven = `step ${step + 1} of ${steps.length}`;
  if (id === item.lessonId) return { ...item, place: `First solve, ${ofSeven}` };
  return {
    ...item,
    place: `Solving alone, ${ofSeven}`,
    title: `${item.title}, by yourself`,
    open: (navigation) => navigation.navigate('Alone', { step: `${step + 1}` }),
  };
}
