import type { CoachPlace } from '@cube-timer/core/coach/beginner';
import { deviceValue } from './device-value';

/** The unfinished coached solve. It isn't synced, because the cube is beside this device. */
export const coachPlace = deviceValue<CoachPlace | null>('coach-place', null);

export const useCoachPlace = coachPlace.useValue;
