// The recogniser on whole recordings, by the same code that listens live.
import type { Keyword } from '../interfaces';
import { NO_MARKS, reduceVoice, type VoiceEvent } from '../timer/voice';
import { checksIn } from '../timer/voice-mark';
import { courseOf, habitBefore } from '../timer/voice-course';
import { readingsOf } from '../timer/voice-reading';
import { readVoiceSolve, type VoiceMarks } from '../timer/voice-solve';
import { HOP } from './features';
import { Spotter, type SpotterEvent } from './spotter';
import { oddTakeOf, type Take } from './take';
import { TakeFinder, type FoundTake } from './take-finder';
import { UNTAUGHT_VOICE, withWord, type TaughtVoice, type TaughtWord } from './taught-voice';

export interface SpottedKeyword {
  word: Keyword;
  atMs: number;
  decidedAtMs: number;
  doubtful: boolean;
}

/** The loudest speech in a recording, if there is any. */
function takesIn(recording: Float32Array): FoundTake[] {
  const finder = new TakeFinder();
  return [...finder.push(recording), ...finder.finish()]
    .sort((a, b) => b.take.peakDb - a.take.peakDb)
    .slice(0, 1);
}

/** Leaves out those that the teaching screen would ask for again, unless there are no others. */
function goodTakes(found: readonly FoundTake[]): Take[] {
  const sound = found.filter(({ problem }) => problem === null);
  const takes = (sound.length > 0 ? sound : found).map(({ take }) => take);
  const odd = oddTakeOf(takes);
  return takes.filter((_, index) => index !== odd);
}

/** Each recording is 16 kHz mono from −1 to 1, and holds one word with quiet around it. */
export function learnKeywords(
  recordings: Partial<Record<TaughtWord, readonly Float32Array[]>>,
): TaughtVoice {
  let voice = UNTAUGHT_VOICE;
  for (const [word, sounds] of Object.entries(recordings)) {
    const takes = goodTakes(sounds.flatMap(takesIn));
    if (takes.length === 0) throw new Error(`No speech was found in the takes of "${word}".`);
    voice = withWord(voice, word as TaughtWord, takes);
  }
  return voice;
}

function voiceEventOf({ name, detail }: SpotterEvent): VoiceEvent | null {
  if (name === 'keyword' || name === 'revised') return { type: name, heard: detail };
  return name === 'withdrawn' ? { type: name, ...detail } : null;
}

/** The keywords that the Timer would accept, had it been armed as the audio began. */
export function spotKeywords(voice: TaughtVoice, audio: Float32Array): SpottedKeyword[] {
  const spotter = new Spotter(voice);
  const decidedAtMs = new Map<number, number>();
  const accepted = new Map<number, SpottedKeyword>();
  let marks: VoiceMarks = NO_MARKS;

  function keepMarks(untilMs: number): void {
    const course = courseOf(marks);
    if (!course) return;
    // Once it has ended, words that were held as talk may be borne out by the rest.
    const { start, checks } = course.end
      ? readingsOf(course, course.end, habitBefore(course, marks))[0]
      : { start: course.start, checks: [] };
    const ids = [start, ...checks, ...checksIn(course.between), course.end].map((mark) => mark?.id);
    for (const { id, word, atMs, doubtful = false } of marks.heard) {
      if (!ids.includes(id) || atMs > untilMs) continue;
      accepted.set(id, { word, atMs, decidedAtMs: decidedAtMs.get(id)!, doubtful });
    }
  }

  function hear(events: readonly SpotterEvent[]): void {
    if (events.length === 0) return;
    for (const event of events) {
      if (event.name === 'keyword') decidedAtMs.set(event.detail.id, event.decidedAtMs);
      const voiceEvent = voiceEventOf(event);
      if (voiceEvent) marks = reduceVoice(marks, voiceEvent);
    }
    const solve = readVoiceSolve(marks);
    if ('endedAtMs' in solve && marks.heard.every(({ settled }) => settled)) {
      keepMarks(solve.endedAtMs);
      marks = reduceVoice(marks, { type: 'closed' });
    }
    spotter.expect(readVoiceSolve(marks).phase === 'solving' ? 'solve' : 'go');
  }

  for (let at = 0; at < audio.length; at += HOP) hear(spotter.push(audio.subarray(at, at + HOP)));
  hear(spotter.finish());
  keepMarks(Infinity);
  return [...accepted.values()].sort((a, b) => a.atMs - b.atMs);
}
