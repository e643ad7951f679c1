import { lazyScreen, type RouteTable } from '../lazy-screen';

declare global {
  interface StackRoutes {
    Step: { step: string };
    Coach: { stickers?: string; scramble?: string } | undefined;
  }
}

export const FIRST_SOLVE_ROUTES: RouteTable = {
  Step: {
    path: 'step/:step',
    component: lazyScreen(
      async () => (await import('../../screens/learn/steps/StepScreen')).StepScreen,
    ),
  },
  Coach: {
    path: 'coach',
    component: lazyScreen(
      async () => (await import('../../screens/learn/coach/CoachScreen')).CoachScreen,
    ),
  },
};
