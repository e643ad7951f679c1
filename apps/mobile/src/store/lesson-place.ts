import { deviceValue } from './device-value';

/** The page that each unfinished lesson was left on. */
export const lessonPlaces = deviceValue<Record<string, number>>('lesson-places', {});
