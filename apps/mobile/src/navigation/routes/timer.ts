import { lazyScreen, type RouteTable } from '../lazy-screen';

declare global {
  interface StackRoutes {
    SolveDetail: { solveId: string };
  }
}

export const TIMER_ROUTES: RouteTable = {
  SolveDetail: {
    path: 'solve/:solveId',
    component: lazyScreen(
      async () => (await import('../../screens/timer/SolveDetailScreen')).SolveDetailScreen,
    ),
  },
};
