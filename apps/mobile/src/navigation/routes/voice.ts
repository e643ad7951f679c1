import { lazyScreen, type RouteTable } from '../lazy-screen';

declare global {
  interface StackRoutes {
    KeywordTest: undefined;
    TeachVoice: undefined;
  }
}

export const VOICE_ROUTES: RouteTable = {
  KeywordTest: {
    path: 'keyword-test',
    component: lazyScreen(
      async () =>
        (await import('../../screens/settings/voice/KeywordTestScreen')).KeywordTestScreen,
    ),
  },
  TeachVoice: {
    path: 'teach-voice',
    component: lazyScreen(
      async () => (await import('../../screens/settings/voice/TeachVoiceScreen')).TeachVoiceScreen,
    ),
  },
};
