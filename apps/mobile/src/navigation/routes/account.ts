import { lazyScreen, type RouteTable } from '../lazy-screen';

declare global {
  interface StackRoutes {
    Account: { entrance?: string } | undefined;
  }
}

export const ACCOUNT_ROUTES: RouteTable = {
  Account: {
    path: 'account',
    component: lazyScreen(
      async () => (await import('../../screens/settings/account/AccountScreen')).AccountScreen,
    ),
  },
};
