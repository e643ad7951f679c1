import { FIRST_SESSION_ID } from '@cube-timer/core/storage';
import { sampleHistory } from '@cube-timer/core/testing';
import type { Page } from '@playwright/test';

export const TOUR_SOLVES = sampleHistory(61);

/** The address of every screen, for a device that holds `TOUR_SOLVES`. */
export const SCREEN_PATHS = [
  ...['voice', 'tap', 'tournament', 'beginner'].map((mode) => `/timer?mode=${mode}`),
  `/solve/${TOUR_SOLVES[60].id}`,
  '/stats',
  `/average/5/${TOUR_SOLVES[60].id}`,
  '/sessions',
  `/sessions/${FIRST_SESSION_ID}`,
  '/learn',
  '/lesson/basics-turns',
  '/step/4',
  '/step/1/edge-on-right',
  '/coach',
  '/coach?scramble=R U F2 D L',
  '/cfop-coach',
  '/cfop-coach?scramble=R U F2 D L',
  '/solved',
  '/alone/4',
  '/stuck',
  '/reminder',
  '/sequences',
  '/scan',
  '/library?set=OLL',
  '/case/PLL-T',
  '/rung/two-look-oll',
  '/rung/f2l/lesson',
  '/train',
  '/pick-cases',
  '/drill?caseIds=OLL-27,PLL-T',
  '/drill?caseIds=OLL-45&mode=teach&look=first',
  '/drill/OLL-27/moves?moves=R U',
  '/cross',
  '/practice/slow',
  '/quiz',
  '/placement',
  '/settings',
  '/keyword-test',
  '/teach-voice',
  '/account',
];

export async function openScreen(page: Page, path: string): Promise<void> {
  await page.goto(path);
  await page.getByRole('heading').first().waitFor();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor({ state: 'hidden' });
}
