import type {
  Expecting,
  HeardCommand,
  HeardKeyword,
  LostReason,
  WordReport,
} from '@cube-timer/core/interfaces';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { logError } from '../../lib/device/errors';
import { useUserProfile } from '../../store/user-profile';
import { adoptedWords, networkConsent, recogniserDelayMs } from '../../store/voice-setup';
import { useMicrophoneLevel, useVoiceStatus } from '../../store/voice-status';
import { refreshVoiceAccess } from './access';
import { deviceListener } from './device-listener';

export interface KeywordHandlers {
  active: boolean;
  expecting: Expecting;
  onKeyword?(heard: HeardKeyword): void;
  onRevised?(heard: HeardKeyword): void;
  onWithdrawn?(id: number): void;
  onCommand?(heard: HeardCommand): void;
  onWord?(report: WordReport): void;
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

const settle = (): Promise<void> => deviceListener.settle();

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
  const allowed = consented || onDevice;
  const latest = useRef({ handlers, adopted });
  // By its text, so that reloading the same words from storage doesn't restart the recogniser.
  const adoptedKey = JSON.stringify(adopted);

  useLayoutEffect(() => {
    latest.current = { handlers, adopted };
    if (active) deviceListener.expecting = expecting;
  });

  useEffect(() => {
    if (!active) return;
    takeMicrophone?.();

    const release = (): void => {
      if (takeMicrophone !== giveWay) return;
      takeMicrophone = null;
      deviceListener.stop();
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
      deviceListener.on('listening', () => setListening(true)),
      deviceListener.on('keyword', (heard) => latest.current.handlers.onKeyword?.(heard)),
      deviceListener.on('revised', (heard) => latest.current.handlers.onRevised?.(heard)),
      deviceListener.on('withdrawn', ({ id }) => latest.current.handlers.onWithdrawn?.(id)),
      deviceListener.on('command', (heard) => latest.current.handlers.onCommand?.(heard)),
      deviceListener.on('word', (report) => latest.current.handlers.onWord?.(report)),
      deviceListener.on('lost', ({ reason }) => lose(reason)),
    ];
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'background') giveWay();
    });

    takeMicrophone = giveWay;
    useVoiceStatus.setState({ failure: null });
    try {
      const tuning = { delayMs: recogniserDelayMs.get(), adopted: latest.current.adopted };
      if (allowed) deviceListener.start(voiceLocale, tuning);
      else lose('language');
    } catch (error) {
      logError(error);
      lose('failed');
    }
    return release;
  }, [active, allowed, voiceLocale, adoptedKey]);

  return { listening, settle };
}
