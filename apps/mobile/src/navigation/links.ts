import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from '../types/routes';
import { STACK_ROUTES } from './routes';

/** Every screen has an address, so the browser's back button, reload and bookmarks work. */
export const LINKS: LinkingOptions<StackParams> = {
  prefixes: ['voicecubetimer://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Onboarding: 'welcome',
      Tabs: {
        screens: {
          Timer: 'timer',
          Stats: 'stats',
          Learn: 'learn',
          Train: 'train',
          Settings: 'settings',
        },
      },
      ...Object.fromEntries(Object.entries(STACK_ROUTES).map(([name, { path }]) => [name, path])),
    },
  },
};
