import type { Keyword } from '@cube-timer/core/interfaces';
import { NEW_TRIAL, trialDelayMs, withWord, type Trial } from '@cube-timer/core/keywords';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { deviceClock } from '../../lib/device/clock';
import { useScreenAwake } from '../../lib/device/keep-awake';
import { recogniserDelayMs } from '../../store/voice-setup';
import { reportingFailure } from '../../flows/report-failure';
import { useVoiceGate, type VoiceGate } from './gate';
import { useKeywordListener } from '../../flows/voice/keyword-listener';

export interface KeywordTrial {
  gate: VoiceGate;
  trial: Trial;
  phase: 'off' | 'starting' | 'listening';
  start(): Promise<void>;
  stop(): void;
  skip(keyword: Keyword): void;
}

const PAUSE_BEFORE_FINAL_MS = 600;

/** Runs the keyword test. What it hears lives in memory, and only the delay is kept. */
export function useKeywordTrial(): KeywordTrial {
  const gate = useVoiceGate({ offerTest: false });
  const [trial, setTrial] = useState(NEW_TRIAL);
  const [on, setOn] = useState(false);
  const active = useIsFocused() && on;
  useScreenAwake(active);

  const { listening, settle } = useKeywordListener({
    active,
    expecting: 'go',
    onLost: () => setOn(false),
    onWord: (report) => setTrial((before) => withWord(before, report)),
  });

  // Some recognisers give scores and word times only when asked for a final.
  useEffect(() => {
    if (trial.words.every(({ settled }) => settled)) return;
    return deviceClock.after(PAUSE_BEFORE_FINAL_MS, () => void settle());
  }, [trial, settle]);

  const delayMs = trialDelayMs(trial);
  useEffect(() => {
    if (delayMs !== null) void reportingFailure(recogniserDelayMs.set(delayMs));
  }, [delayMs]);

  return {
    gate,
    trial,
    phase: active ? (listening ? 'listening' : 'starting') : 'off',
    async start() {
      if (!(await gate.request())) return;
      setTrial(NEW_TRIAL);
      setOn(true);
    },
    stop: () => setOn(false),
    skip: (keyword) => setTrial((before) => ({ ...before, skipped: [...before.skipped, keyword] })),
  };
}
