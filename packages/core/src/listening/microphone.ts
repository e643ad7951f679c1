import type { Expecting, LostReason } from '../interfaces';
import type { FoundTake, SpotterEvent, TaughtVoice } from '../recogniser';

/** What to find in the audio: a voice's words, or takes to teach it with. */
export type AnalysisJob = { find: 'words'; voice: TaughtVoice } | { find: 'takes' };

/** All that leaves the analyser. It holds no audio, and its times are ms into the audio. */
export interface AnalysisReport {
  /** How much audio had come when this was sent. */
  audioMs: number;
  /** From 0 to 1, for a meter. */
  level: number;
  /** Every sample so far has been zero, as a muted or blocked microphone's are. */
  isMute: boolean;
  events: SpotterEvent[];
  takes: FoundTake[];
}

export interface MicrophoneEvents {
  report(report: AnalysisReport): void;
  failed(reason: LostReason): void;
}

export interface OpenMicrophone {
  expect(expecting: Expecting): void;
  close(): void;
}

/** Opens a platform's microphone, with an `AudioAnalyser` on it. Events come later, never at once. */
export type Microphone = (job: AnalysisJob, events: MicrophoneEvents) => OpenMicrophone;
