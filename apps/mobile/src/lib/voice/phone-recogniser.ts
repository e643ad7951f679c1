import type {
  Clock,
  LostReason,
  Recogniser,
  RunEvents,
  RunRequest,
  Transcription,
} from '@cube-timer/core/interfaces';
import { realScore } from '@cube-timer/core/keywords';
import type {
  ExpoSpeechRecognitionErrorEvent,
  ExpoSpeechRecognitionModule,
  ExpoSpeechRecognitionOptions,
  ExpoSpeechRecognitionResultEvent,
} from 'expo-speech-recognition';
import { AudioGaps } from './audio-gaps';
import { SHARED_SESSION } from './audio-session';
import { lostReasonOf } from './error-codes';

export interface PhoneParts {
  speech: Pick<typeof ExpoSpeechRecognitionModule, 'addListener' | 'start' | 'stop' | 'abort'>;
  isIos: boolean;
  clock: Clock;
  staysOnDevice(locale: string): boolean;
}

/** iOS pads interim results with segments some 10 ms long, which are not times. */
const SHORTEST_IOS_WORD_MS = 60;
/** iOS sends no `end` after one kind of error. */
const END_WITHIN_MS = 600;
const START_WITHIN_MS = 3000;

function optionsFor(
  { locale, hints }: RunRequest,
  onDevice: boolean,
): ExpoSpeechRecognitionOptions {
  return {
    lang: locale,
    continuous: true,
    interimResults: true,
    maxAlternatives: 1,
    contextualStrings: hints,
    requiresOnDeviceRecognition: onDevice,
    recordingOptions: { persist: false },
    volumeChangeEventOptions: { enabled: true },
    iosTaskHint: 'confirmation',
    iosCategory: {
      category: SHARED_SESSION.category,
      categoryOptions: [...SHARED_SESSION.options],
      mode: SHARED_SESSION.mode,
    },
    androidIntentOptions: { EXTRA_LANGUAGE_MODEL: 'web_search' },
  };
}

/** The library gives several of iOS's errors one code, and only their messages tell them apart. */
function iosFailureOf(
  { error, message }: ExpoSpeechRecognitionErrorEvent,
  onDevice: boolean,
): LostReason | null {
  if (message === 'Recognizer is unavailable' && !onDevice) return 'network';
  if (message === 'The audio input is busy') return 'busy';
  // `network` is a dropped link to the system's own speech process (1101, 1107), `busy` an earlier
  // request (1100), and `audio-capture` any error that the library doesn't know.
  const failure = lostReasonOf(error, onDevice);
  return failure === 'network' || failure === 'busy' ? 'failed' : failure;
}

function transcriptionOf(
  { isFinal, results: [best] }: ExpoSpeechRecognitionResultEvent,
  saidMsOf: (audioMs: number) => number | null,
  isIos: boolean,
): Transcription {
  if (!best) return { final: isFinal, words: [] };
  const score = realScore(best.confidence);
  if (!best.segments?.length) {
    return { final: isFinal, words: [{ text: best.transcript, startMs: null, score }] };
  }
  const words = best.segments.map(({ segment, startTimeMillis, endTimeMillis, confidence }) => {
    const isTimed = isIos
      ? endTimeMillis - startTimeMillis >= SHORTEST_IOS_WORD_MS
      : startTimeMillis > 0;
    return {
      text: segment,
      startMs: isTimed ? saidMsOf(startTimeMillis) : null,
      // iOS's figure for the whole is only the mean of its words', unscored ones included.
      score: realScore(confidence) ?? (isIos ? null : score),
    };
  });
  return { final: isFinal, words };
}

/** expo-speech-recognition's events don't say which run they belong to, so runs take turns here. */
export function phoneRecogniser({ speech, isIos, clock, staysOnDevice }: PhoneParts): Recogniser {
  let isBusy = false;
  let waiting: (() => void) | null = null;

  function open(request: RunRequest, events: RunEvents): () => void {
    let isLive = false;
    let isAborted = false;
    let audioStartMs: number | null = null;
    let failure: LostReason | null = null;
    let cancelEnd: (() => void) | null = null;
    let cancelAbort: (() => void) | null = null;
    const onDevice = staysOnDevice(request.locale);
    const gaps = new AudioGaps();

    const saidMsOf = (audioMs: number): number | null =>
      audioStartMs === null ? null : gaps.corrected(audioStartMs + audioMs);
    const end = (): void => {
      cancelEnd?.();
      cancelAbort?.();
      for (const subscription of subscriptions) subscription.remove();
      isBusy = false;
      if (!isAborted) events.ended(failure);
      const next = waiting;
      waiting = null;
      next?.();
    };
    const expectEnd = (): void => {
      cancelEnd ??= clock.after(END_WITHIN_MS, end);
    };
    const abortNow = (): void => {
      cancelAbort?.();
      expectEnd();
      speech.abort();
    };
    const subscriptions = [
      speech.addListener('audiostart', ({ timestamp }) => {
        isLive = true;
        audioStartMs = clock.monotonicMs() - (timestamp ? clock.wallMs() - timestamp : 0);
      }),
      speech.addListener('start', () => {
        isLive = true;
        if (!isAborted) events.started();
        else if (!cancelEnd) abortNow();
      }),
      speech.addListener('result', (result) => {
        if (isLive) events.heard(transcriptionOf(result, saidMsOf, isIos));
      }),
      speech.addListener('nomatch', () => {
        if (isLive) events.heard({ final: true, words: [] });
      }),
      speech.addListener('volumechange', () => {
        if (isIos) gaps.level(clock.monotonicMs());
      }),
      speech.addListener('error', (event) => {
        if (event.error === 'aborted') return;
        failure ??= isIos ? iosFailureOf(event, onDevice) : lostReasonOf(event.error, onDevice);
        expectEnd();
      }),
      // Android can end one run twice, and the second `end` then comes before this one is live.
      speech.addListener('end', () => {
        if (isLive || cancelEnd) end();
      }),
    ];

    isBusy = true;
    speech.start(optionsFor(request, onDevice));
    return () => {
      isAborted = true;
      // On iOS an abort can overtake a start that is under way, and leave the microphone open.
      if (isLive) abortNow();
      else cancelAbort = clock.after(START_WITHIN_MS, abortNow);
    };
  }

  return {
    traits: {
      meter: isIos ? 'peak' : 'coarse',
      meterCanStarve: false,
      startsAfresh: isIos,
    },

    beginRun(request, events) {
      let abort = (): void => {
        waiting = null;
      };
      const begin = (): void => {
        abort = open(request, events);
      };
      if (isBusy) waiting = begin;
      else begin();
      // On Android, stopping a continuous run gives an error in place of the final and its word times.
      return { finish: isIos ? () => speech.stop() : undefined, abort: () => abort() };
    },

    openMeter(onReading) {
      // iOS maps −60…0 dBFS to −2…10. Android's figure has the same range, and no stated unit.
      const subscription = speech.addListener('volumechange', ({ value }) =>
        onReading({ db: (value - 10) * 5 }),
      );
      return () => subscription.remove();
    },
  };
}
