import type { Keyword } from '@cube-timer/core/interfaces';
import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useScreenAwake } from '../../lib/device/keep-awake';
import { useVoiceCommands } from '../../flows/voice/commands';
import { useVoiceGate, type VoiceGate } from '../voice/gate';
import { CommandList } from './CommandList';

const IDLE_LIMIT_MS = 10 * 60_000;
const INTRO = { title: 'Keep your hands on the cube', words: <CommandList /> };

export interface HandsFree extends Pick<VoiceGate, 'notice' | 'sheet'> {
  on: boolean;
  listening: boolean;
  toggle: () => void;
}

type Obey = (word: Keyword) => void;

const ScopeContext = createContext<{ handsFree: HandsFree; obeying: Ref<Obey> } | null>(null);

/** Listens from when it is switched on until the screen is left, or nothing is said for a while. */
function useListening(onWord: Obey): HandsFree {
  const gate = useVoiceGate({ offerTest: false, intro: INTRO });
  const [mode, setMode] = useState<'unasked' | 'off' | 'on'>('unasked');
  const [wordsHeard, setWordsHeard] = useState(0);
  if (!useIsFocused() && mode === 'on') setMode('off');
  const on = mode === 'on';

  const { listening } = useVoiceCommands(
    on,
    (word) => {
      setWordsHeard((count) => count + 1);
      onWord(word);
    },
    () => setMode('off'),
  );
  useScreenAwake(on);
  useEffect(() => {
    if (!on) return;
    const timer = setTimeout(() => setMode('off'), IDLE_LIMIT_MS);
    return () => clearTimeout(timer);
  }, [on, wordsHeard]);

  return {
    on,
    listening,
    // A lesson works without a microphone, so its failures are shown only to those who ask for it.
    notice: mode === 'off' ? gate.notice : null,
    sheet: gate.sheet,
    toggle() {
      if (on) return setMode('off');
      void gate.request().then((allowed) => setMode(allowed ? 'on' : 'off'));
    },
  };
}

function NewScope({ children }: { children: ReactNode }): ReactElement {
  const obeying = useRef<Obey>(null);
  const handsFree = useListening((word) => obeying.current?.(word));
  return <ScopeContext value={{ handsFree, obeying }}>{children}</ScopeContext>;
}

/** The outermost one does the listening, so hands-free stays on as the pages inside it change. */
export function HandsFreeScope({ children }: { children: ReactNode }): ReactNode {
  return useContext(ScopeContext) ? children : <NewScope>{children}</NewScope>;
}

/** For the one page on show in a `HandsFreeScope`. */
export function useHandsFree(obey: Obey): HandsFree {
  const scope = useContext(ScopeContext);
  if (!scope) throw new Error('Hands-free needs a HandsFreeScope.');
  useImperativeHandle(scope.obeying, () => obey);
  return scope.handsFree;
}
