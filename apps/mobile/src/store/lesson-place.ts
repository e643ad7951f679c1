import { parse } from '@cube-timer/core/storage';
import { deviceValue } from './device-value';

/** The page that each unfinished lesson was left on. */
export const lessonPlaces = deviceValue('lesson-places', parse.map(parse.number), {});

export function setLessonPlace(lessonId: string, index: number): Promise<void> {
  return lessonPlaces.update((places) => ({ ...places, [lessonId]: index }));
}

/** The primers already shown. Synced as lessons, they would send the first release on to CFOP. */
export const primersShown = deviceValue('primers-shown', parse.list(parse.string), []);
