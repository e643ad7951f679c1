import type { LostReason, Recogniser, Transcription } from '@cube-timer/core/interfaces';
import { realScore } from '@cube-timer/core/keywords';
import { lostReasonOf } from './error-codes';

interface BrowserResult {
  isFinal: boolean;
  0: { transcript: string; confidence: number };
}

/** The part of the Web Speech API that is used here. */
export interface BrowserRecognition {
  lang: string;
  continuous: boolean;
  interimResults: boolean;
  processLocally?: boolean;
  onstart: (() => void) | null;
  onresult: ((event: { results: ArrayLike<BrowserResult> }) => void) | null;
  onerror: ((event: { error: string }) => void) | null;
  onend: (() => void) | null;
  start(): void;
  stop(): void;
  abort(): void;
}

export interface BrowserParts extends Pick<Recogniser, 'openMeter'> {
  newRecognition(): BrowserRecognition;
  userAgent: string;
  staysOnDevice(locale: string): boolean;
}

const RETRACTION: Transcription = { words: [], final: false, retracts: true };

function transcriptionOf(results: readonly BrowserResult[], final: boolean): Transcription {
  const words = results.map(({ 0: { transcript, confidence } }) => ({
    text: transcript,
    startMs: null,
    // The score of an interim result tells how stable it is, and not how sure.
    score: final ? realScore(confidence) : null,
  }));
  return { words, final };
}

export function browserRecogniser(parts: BrowserParts): Recogniser {
  const isAndroid = parts.userAgent.includes('Android');
  return {
    traits: {
      meter: 'fine',
      meterCanStarve: /Android|iPhone|iPad/.test(parts.userAgent),
      startsAfresh: isAndroid,
    },
    openMeter: parts.openMeter,

    beginRun({ locale }, events) {
      const recognition = parts.newRecognition();
      const onDevice = parts.staysOnDevice(locale);
      let failure: LostReason | null = null;
      let finalsRead = 0;
      let hadInterims = false;

      recognition.lang = locale;
      recognition.continuous = true;
      recognition.interimResults = true;
      if (onDevice) recognition.processLocally = true;
      recognition.onstart = () => events.started();
      recognition.onerror = ({ error }) => {
        failure ??= lostReasonOf(error, onDevice);
      };
      recognition.onend = () => events.ended(failure);
      // Each event holds the whole run: its finals, and then interims that together are one guess.
      recognition.onresult = ({ results }) => {
        const unread = Array.from(results).slice(finalsRead);
        for (const result of unread.filter(({ isFinal }) => isFinal)) {
          finalsRead++;
          // Chrome on Android marks its interims final too, and gives them no score.
          const final = !isAndroid || realScore(result[0].confidence) !== null;
          events.heard(transcriptionOf([result], final));
        }
        const interims = unread.filter(({ isFinal }) => !isFinal);
        if (interims.length > 0) events.heard(transcriptionOf(interims, false));
        else if (hadInterims && unread.length === 0) events.heard(RETRACTION);
        hadInterims = interims.length > 0;
      };
      recognition.start();
      return { finish: () => recognition.stop(), abort: () => recognition.abort() };
    },
  };
}
