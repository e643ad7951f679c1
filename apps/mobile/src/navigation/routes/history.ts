import { lazyScreen, type RouteTable } from '../lazy-screen';

declare global {
  interface StackRoutes {
    Sessions: undefined;
  }
}

export const HISTORY_ROUTES: RouteTable = {
  Sessions: {
    path: 'sessions',
    component: lazyScreen(
      async () => (await import('../../screens/sessions/SessionsScreen')).SessionsScreen,
    ),
  },
};
