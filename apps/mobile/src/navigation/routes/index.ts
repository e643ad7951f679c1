import type { RouteTable } from '../lazy-screen';
import { ACCOUNT_ROUTES } from './account';
import { CFOP_ROUTES } from './cfop';
import { FIRST_SOLVE_ROUTES } from './first-solve';
import { HISTORY_ROUTES } from './history';
import { LESSONS_ROUTES } from './lessons';
import { SCAN_ROUTES } from './scan';
import { TIMER_ROUTES } from './timer';
import { TRAIN_ROUTES } from './train';
import { VOICE_ROUTES } from './voice';

/** The screens that open over the tabs. */
export const STACK_ROUTES: RouteTable = {
  ...ACCOUNT_ROUTES,
  ...CFOP_ROUTES,
  ...FIRST_SOLVE_ROUTES,
  ...HISTORY_ROUTES,
  ...LESSONS_ROUTES,
  ...SCAN_ROUTES,
  ...TIMER_ROUTES,
  ...TRAIN_ROUTES,
  ...VOICE_ROUTES,
};
