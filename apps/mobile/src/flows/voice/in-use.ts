import type { VoiceAccess } from '../../lib/voice/access-types';
import { useVoiceStatus } from '../../store/voice-status';
import { isReady, taught, type Taught } from '../../store/voice-taught';

export type RecogniserKind = 'platform' | 'built-in';

/** The platform's is the default where there is one, until the user teaches ours. */
export function recogniserInUse(access: VoiceAccess | null, learnt: Taught): RecogniserKind {
  if (access?.recogniser === 'missing') return 'built-in';
  return isReady(learnt) && !learnt.setAside ? 'built-in' : 'platform';
}

export function useRecogniserInUse(): RecogniserKind {
  const learnt = taught.useValue();
  return useVoiceStatus(({ access }) => recogniserInUse(access, learnt));
}
