import type { HeardKeyword } from '@cube-timer/core/interfaces';
import { MIN_CONFIDENCE } from '@cube-timer/core/keywords';
import {
  NEW_TRIAL_SOLVE,
  hasAllTakes,
  isTrialOver,
  newRound,
  nextWord,
  withTake,
  withTrialWord,
  type Round,
  type TrialSolve,
} from '@cube-timer/core/listening';
import { isCommand, type TaughtWord } from '@cube-timer/core/recogniser';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useVoiceGate, type VoiceGate } from '../../../components/voice/gate';
import { reportingFailure } from '../../../flows/report-failure';
import { useKeywordListener } from '../../../flows/voice/keyword-listener';
import { useWordNames, type WordNames } from '../../../flows/voice/names';
import { deviceClock } from '../../../lib/device/clock';
import { useScreenAwake } from '../../../lib/device/keep-awake';
import { isReady, taught, teachWord } from '../../../store/voice-taught';

export type Step =
  | { name: 'rest' }
  | { name: 'takes'; round: Round; ownNames: Partial<WordNames> }
  | { name: 'trial' | 'verdict'; trial: TrialSolve };

export interface Teaching {
  gate: VoiceGate;
  step: Step;
  listening: boolean;
  names: WordNames;
  teach(words: readonly TaughtWord[], adding?: boolean): Promise<void>;
  /** Teaches `word` afresh, as `name`. */
  teachAs(word: TaughtWord, name: string): Promise<void>;
  startTrial(): Promise<void>;
  stop(): void;
}

const REST: Step = { name: 'rest' };
const TRIAL: Step = { name: 'trial', trial: NEW_TRIAL_SOLVE };
/** Long enough to see the third tick, and to stop saying the word. */
const BETWEEN_WORDS_MS = 600;
/** The microphone is not left open for someone who has walked away. */
const IDLE_LIMIT_MS = 120_000;

/** A trial solve follows any change to the five words, once all of them are taught. */
function after(round: Round): Step {
  return isReady(taught.get()) && !round.words.every(isCommand) ? TRIAL : REST;
}

/** Runs the teaching. Each word is stored as soon as it has its takes, so leaving loses little. */
export function useTeaching(paused: boolean): Teaching {
  const gate = useVoiceGate({ teaching: true });
  const [step, setStep] = useState<Step>(REST);
  const isFocused = useIsFocused();
  const names = { ...useWordNames('built-in'), ...(step.name === 'takes' && step.ownNames) };

  function hearInTrial({ word, confidence, settled }: HeardKeyword): void {
    if (!settled || confidence < MIN_CONFIDENCE) return;
    setStep((now) => {
      if (now.name !== 'trial') return now;
      const trial = withTrialWord(now.trial, word);
      return { name: isTrialOver(trial) ? 'verdict' : 'trial', trial };
    });
  }

  const { listening } = useKeywordListener({
    active: isFocused && (step.name === 'takes' || step.name === 'trial'),
    builtIn: step.name === 'takes' ? 'takes' : 'words',
    expecting: step.name === 'trial' && step.trial.heard.includes(true) ? 'solve' : 'go',
    onLost: () => setStep(REST),
    onTake: (take) =>
      setStep((now) =>
        now.name === 'takes' && !paused ? { ...now, round: withTake(now.round, take) } : now,
      ),
    onKeyword: hearInTrial,
    onRevised: hearInTrial,
  });
  useScreenAwake(listening);
  useEffect(
    () => (listening ? deviceClock.after(IDLE_LIMIT_MS, () => setStep(REST)) : undefined),
    [listening, step],
  );

  const full = step.name === 'takes' && hasAllTakes(step.round) ? step : null;
  const store = useEffectEvent(({ words, at, ...round }: Round) =>
    reportingFailure(teachWord(words[at], names[words[at]], round.takes, round.adding)),
  );
  useEffect(() => {
    if (!full) return;
    const pause = new Promise<void>((resolve) => deviceClock.after(BETWEEN_WORDS_MS, resolve));
    void Promise.all([store(full.round), pause]).then(([isStored]) => {
      const round = nextWord(full.round);
      const next = round ? { ...full, round } : after(full.round);
      setStep((now) => (now !== full ? now : isStored ? next : REST));
    });
  }, [full]);

  async function begin(next: Step): Promise<void> {
    if (await gate.request()) setStep(next);
  }

  return {
    gate,
    step,
    listening,
    names,
    teach: (words, adding = false) =>
      begin({ name: 'takes', round: newRound(words, adding), ownNames: {} }),
    teachAs(word, name) {
      const current = step.name === 'takes' ? step : null;
      const isUnderWay = current?.round.words.includes(word) && !current.round.adding;
      const round =
        current && isUnderWay
          ? newRound(current.round.words, false, current.round.words.indexOf(word))
          : newRound([word], false);
      return begin({ name: 'takes', round, ownNames: { ...current?.ownNames, [word]: name } });
    },
    startTrial: () => begin(TRIAL),
    stop: () => setStep((now) => (now.name === 'trial' ? { ...now, name: 'verdict' } : REST)),
  };
}
