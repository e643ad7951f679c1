import type { Burst } from './bursts';
import type { LevelTrace } from './levels';
import type { Setting } from './sentence';

/** What else the voice that said a word said: nothing, perhaps a little, or a sentence. */
export type Company = 'alone' | 'near' | 'crowded';

/** A keyword's sound, and what the transcript says went with it. */
export interface Spoken {
  burst: Burst;
  setting: Setting;
}

interface Syllable {
  fromMs: number;
  toMs: number;
  db: number;
}

/** A sound this far under a word is another voice, or on a phone's meter the cube. */
const SAME_VOICE_DB = { fine: 11, coarse: 5, peak: 5 };
/** A word softer than the solver's usual by more than this doesn't let other voices in. */
const SOFT_WORD_DB = 3;
const SHORTEST_SYLLABLE_MS = 60;
const SYLLABLE_MS = 280;
/** How much longer a word is drawn out when it is said by itself. */
const DRAWN_OUT_MS = 300;
const CONSONANT_MS = 160;
const PAUSE_MS = 250;
const CLEAR_PAUSE_MS = 450;
/** What follows a word this much louder is a shout, and not the rest of its sentence. */
const SHOUT_DB = 6;

/** The stretches that stay at or above `floorDb` for longer than a click does. */
function syllablesAbove({ frames, periodMs }: LevelTrace, floorDb: number): Syllable[] {
  const shortestMs = Math.max(SHORTEST_SYLLABLE_MS, periodMs * 1.5);
  const stretches: Syllable[] = [];
  frames.forEach(({ atMs, db }, index) => {
    if (db < floorDb) return;
    if (index === 0 || frames[index - 1].db < floorDb)
      stretches.push({ fromMs: atMs, toMs: atMs, db });
    const stretch = stretches[stretches.length - 1];
    stretch.toMs = atMs + periodMs;
    stretch.db = Math.max(stretch.db, db);
  });
  return stretches.filter(({ fromMs, toMs }) => toMs - fromMs >= shortestMs);
}

/** The syllables that follow one another from the one at `index`, with no pause of `pauseMs`. */
function phraseAround(syllables: readonly Syllable[], index: number, pauseMs: number): Syllable[] {
  const joins = (at: number): boolean => syllables[at + 1]?.fromMs - syllables[at]?.toMs < pauseMs;
  let [first, last] = [index, index];
  while (joins(first - 1)) first--;
  while (joins(last) && syllables[last + 1].db < syllables[index].db + SHOUT_DB) last++;
  return syllables.slice(first, last + 1);
}

/** Whether the keywords in a phrase account for all of its sound. */
function isExplained(phrase: readonly Syllable[], spoken: readonly Spoken[]): boolean {
  const within = spoken.filter(({ burst }) => phrase.some((part) => holds(part, burst)));
  const syllables = within.reduce((sum, { setting }) => sum + setting.syllables, 0);
  const soundMs = phrase.reduce((sum, { fromMs, toMs }) => sum + toMs - fromMs, 0);
  if (phrase.length <= syllables) return soundMs <= syllables * SYLLABLE_MS + DRAWN_OUT_MS;
  // One more can be a consonant, such as the "k" of "check", unless a short word would explain it.
  const spanMs = phrase[phrase.length - 1].toMs - phrase[0].fromMs;
  return (
    phrase.length === syllables + 1 &&
    spanMs <= syllables * SYLLABLE_MS + CONSONANT_MS &&
    within.every(({ setting }) => setting.talkNearby !== 'word')
  );
}

const holds = ({ fromMs, toMs }: Syllable, { vowelMs }: Burst): boolean =>
  vowelMs >= fromMs - SYLLABLE_MS / 2 && vowelMs < toMs;

/**
 * Listens to the word's own voice alone. A transcript mixes everyone's words, so only the levels
 * can tell a keyword that was said over the television from one in the middle of a sentence.
 */
export function voicingOf(
  { burst, setting }: Spoken,
  spoken: readonly Spoken[],
  trace: LevelTrace,
  solverDb = -Infinity,
): { company: Company; vowelMs: number } {
  const { vowelMs } = burst;
  const voiceDb = Math.max(burst.db, solverDb - SOFT_WORD_DB);
  const found = syllablesAbove(trace, voiceDb - SAME_VOICE_DB[trace.kind]);
  // A word that is mostly hiss can be too short to show.
  const own = found.find((syllable) => holds(syllable, burst)) ?? {
    fromMs: vowelMs,
    toMs: vowelMs + SHORTEST_SYLLABLE_MS,
    db: burst.db,
  };
  const syllables = [...new Set([...found, own])].sort((a, b) => a.fromMs - b.fromMs);
  const index = syllables.indexOf(own);

  const phrase = phraseAround(syllables, index, PAUSE_MS);
  if (!isExplained(phrase, spoken)) return { company: 'crowded', vowelMs };
  // A short word can run into it with no dip, unless the whole sound is too brief for two.
  const mayHideWord = setting.talkNearby === 'word' && own.toMs - own.fromMs > SYLLABLE_MS;
  const isClear =
    !mayHideWord && isExplained(phraseAround(syllables, index, CLEAR_PAUSE_MS), spoken);
  // A lead-in can run into its keyword with no dip, and the keyword is then the end of the sound.
  const isSlurred = setting.ledIn && phrase.length === 1 && trace.kind === 'fine';
  const lastSyllableMs = phrase[0].toMs - SYLLABLE_MS;
  return {
    company: isClear ? 'alone' : 'near',
    vowelMs: isSlurred && lastSyllableMs - vowelMs > SYLLABLE_MS / 2 ? lastSyllableMs : vowelMs,
  };
}
