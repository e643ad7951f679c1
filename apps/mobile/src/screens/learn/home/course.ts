import { basicsLessons, startingStickers } from '@cube-timer/core/lessons';
import type { Viewpoint } from '@cube-timer/core/playback';
import { beginnerSteps } from '@cube-timer/core/coach/beginner';
import type { AppNavigation } from '../../../types/routes';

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
