import { pronounceText } from '@cube-timer/core/playback';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { readAloud } from '../../store/viewer-options';
import { speak, stopSpeaking } from '../../flows/voice/sounds';

interface Narration {
  /** Each new cue is spoken once, cutting the last one short. `null` is silence. */
  cue: string | null;
  words: () => string;
  onSpeaking?: (speaking: boolean) => void;
}

/** Speaks while Read aloud is on and the screen is in front. */
export function useNarration({ cue, words, onSpeaking }: Narration): void {
  const wanted = readAloud.useValue();
  const due = useIsFocused() && wanted && cue !== null;
  const wordsNow = useEffectEvent(words);
  const report = useEffectEvent((speaking: boolean) => onSpeaking?.(speaking));
  useEffect(() => {
    const text = due && wordsNow();
    if (!text) return;
    let speaking = true;
    report(true);
    void speak(pronounceText(text)).then(() => {
      if (speaking) report(false);
      speaking = false;
    });
    return () => {
      if (speaking) stopSpeaking();
      speaking = false;
      report(false);
    };
  }, [due, cue]);
}
