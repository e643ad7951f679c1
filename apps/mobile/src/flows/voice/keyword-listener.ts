import type {
  Expecting,
  HeardCommand,
  HeardKeyword,
  KeywordListener,
  LostReason,
  Withdrawal,
  WordReport,
} from '@cube-timer/core/interfaces';
import type { FoundTake } from '@cube-timer/core/recogniser';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { logError } from '../../lib/device/errors';
import { useUserProfile } from '../../store/user-profile';
import { adoptedWords, networkConsent, recogniserDelayMs } from '../../store/voice-setup';
import { useMicrophoneLevel, useVoiceStatus } from '../../store/voice-status';
import { refreshVoiceAccess } from './access';
import { builtInListener, platformListener } from './device-listener';
import { useRecogniserInUse } from './in-use';

export interface KeywordHandlers {
  active: boolean;
  expecting: Expecting;
  /** For teaching: uses the built-in recogniser whichever is in use, to find words or takes. */
  builtIn?: 'words' | 'takes';
  onKeyword?(heard: HeardKeyword): void;
  onRevised?(heard: HeardKeyword): void;
  onWithdrawn?(withdrawal: Withdrawal): void;
  onCommand?(heard: HeardCommand): void;
  onWord?(report: WordReport): void;
  onTake?(take: FoundTake): void;
  /** Listening has ended. To try again, set `active` to false and then to true. */
  onLost?(reason: LostReason): void;
}

export interface KeywordListening {
  /** True only once the recogniser has started. */
  listening: boolean;
  settle(): Promise<void>;
}

/** Ends the listening of whichever screen has the microphone. */
let takeMicrophone: (() => void) | null = null;

async function settle(): Promise<void> {
  await Promise.all([platformListener.settle(), builtInListener.settle()]);
}

/** Listens while `active`. Pass the gate's `request` first. */
export function useKeywordListener(handlers: KeywordHandlers): KeywordListening {
  const { active, expecting } = handlers;
  const [listening, setListening] = useState(false);
  const { voiceLocale } = useUserProfile();
  const adopted = adoptedWords.useValue()[voiceLocale];
  const consented = networkConsent.useValue();
  const onDevice = useVoiceStatus(
    ({ access }) => access?.locale === voiceLocale && access.place === 'device',
  );
  const inUse = useRecogniserInUse();
  const builtIn = handlers.builtIn ?? (inUse === 'built-in' ? 'words' : null);
  const allowed = builtIn !== null || consented || onDevice;
  const latest = useRef({ handlers, adopted });
  // By its text, so that reloading the same words from storage doesn't restart the recogniser.
  const adoptedKey = JSON.stringify(adopted);

  useLayoutEffect(() => {
    latest.current = { handlers, adopted };
    if (active) platformListener.expecting = builtInListener.expecting = expecting;
  });

  useEffect(() => {
    if (!active) return;
    takeMicrophone?.();
    const listener: KeywordListener = builtIn ? builtInListener : platformListener;

    const release = (): void => {
      if (takeMicrophone !== giveWay) return;
      takeMicrophone = null;
      listener.stop();
      for (const unsubscribe of subscriptions) unsubscribe();
      appState.remove();
      useMicrophoneLevel.setState({ level: 0 });
      setListening(false);
    };
    const lose = (reason: LostReason, failure: LostReason | null = reason): void => {
      release();
      useVoiceStatus.setState({ failure });
      if (reason === 'permission' || reason === 'language') void refreshVoiceAccess();
      latest.current.handlers.onLost?.(reason);
    };
    const giveWay = (): void => lose('interrupted', null);

    const subscriptions = [
      listener.on('listening', () => setListening(true)),
      listener.on('keyword', (heard) => latest.current.handlers.onKeyword?.(heard)),
      listener.on('revised', (heard) => latest.current.handlers.onRevised?.(heard)),
      listener.on('withdrawn', (word) => latest.current.handlers.onWithdrawn?.(word)),
      listener.on('command', (heard) => latest.current.handlers.onCommand?.(heard)),
      listener.on('word', (report) => latest.current.handlers.onWord?.(report)),
      builtInListener.on('take', (take) => latest.current.handlers.onTake?.(take)),
      listener.on('lost', ({ reason }) => lose(reason)),
    ];
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'background') giveWay();
    });

    takeMicrophone = giveWay;
    useVoiceStatus.setState({ failure: null });
    try {
      const tuning = { delayMs: recogniserDelayMs.get(), adopted: latest.current.adopted };
      if (builtIn === 'takes') builtInListener.startTakes();
      else if (builtIn) builtInListener.start();
      else if (allowed) platformListener.start(voiceLocale, tuning);
      else lose('language');
    } catch (error) {
      logError(error);
      lose('failed');
    }
    return release;
  }, [active, builtIn, allowed, voiceLocale, adoptedKey]);

  return { listening, settle };
}
