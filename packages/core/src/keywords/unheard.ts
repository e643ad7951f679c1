import type { Clock, Recogniser } from '../interfaces';
import { findBursts, isPlainlySpeech } from './bursts';
import { LevelHistory } from './levels';

/** Longer than the slowest recogniser takes, and short enough for a hint within 5 s. */
const ANSWER_WITHIN_MS = 3500;
const LOOK_EVERY_MS = 1000;
const LOOK_BACK_MS = 6000;

/**
 * The same recogniser, watched for going deaf without saying so. `onChange` gets true when its meter
 * has heard speech that no word followed, and false when words come again or the meter closes.
 */
export function watchedForDeafness(
  recogniser: Recogniser,
  clock: Clock,
  onChange: (unheard: boolean) => void,
): Recogniser {
  let answeredMs = -Infinity;
  let unheard = false;
  const report = (now: boolean): void => {
    if (now !== unheard) onChange((unheard = now));
  };

  return {
    traits: recogniser.traits,

    beginRun: (request, events) =>
      recogniser.beginRun(request, {
        ...events,
        heard(transcription) {
          if (transcription.words.length > 0) {
            answeredMs = clock.monotonicMs();
            report(false);
          }
          events.heard(transcription);
        },
      }),

    openMeter(onReading) {
      const levels = new LevelHistory(recogniser.traits.meter);
      let lookedMs = clock.monotonicMs();
      const close = recogniser.openMeter((reading) => {
        const nowMs = clock.monotonicMs();
        onReading(reading);
        levels.add(reading, nowMs);
        const isAnswering = nowMs - answeredMs <= ANSWER_WITHIN_MS;
        if (unheard || isAnswering || nowMs - lookedMs < LOOK_EVERY_MS) return;
        lookedMs = nowMs;
        report(
          findBursts(levels.trace(LOOK_BACK_MS))
            .filter(isPlainlySpeech)
            .some(({ vowelMs }) => vowelMs > answeredMs && nowMs - vowelMs > ANSWER_WITHIN_MS),
        );
      });
      return () => {
        close();
        report(false);
      };
    },
  };
}
