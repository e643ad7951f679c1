import type { Keyword } from '@cube-timer/core/interfaces';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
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

/** Listens from when it is switched on until the screen is left, or nothing is said for a while. */
export function useHandsFree(onWord: (word: Keyword) => void): HandsFree {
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
