import { MIN_GAP_MS } from './accepted';
import { alike, sharedStart, startsApart, type Token } from './transcript';

interface Arrival {
  /** Since the result before. */
  pauseMs: number;
  final: boolean;
  /** The recogniser has been asked for its final. */
  forced: boolean;
}

const REPEATED_FINAL_MS = 2000;
const TIMED_WORDS_KEPT = 100;
/** A recogniser that sends its words again may have rewritten a few. */
const RESENT_SHARE = 0.75;

const beginsWith = (words: readonly Token[], start: readonly Token[]): boolean =>
  sharedStart(words, start) === start.length;

const sameWords = (a: readonly Token[], b: readonly Token[]): boolean =>
  a.length === b.length && beginsWith(a, b);

/**
 * What a recogniser has already said in its run. Some send each final twice, and some put all the
 * words so far in every result. Which it does is learnt from the results, whatever it calls itself.
 */
export class RunTranscript {
  private timed: Token[] = [];
  /** Every closed word, until a final shows that this recogniser doesn't send them again. */
  private whole: Token[] | null = [];
  private resendsAll = false;
  private last: { words: readonly Token[]; hadInterims: boolean; repeated: boolean } | null = null;
  private sendsTwice = false;
  /** Of the open utterance: whether it has had an interim, and the closed words that it began with. */
  private hadInterims = false;
  private resent: readonly Token[] = [];

  /** The words of a result that belong to the utterance in progress. */
  newWords(incoming: readonly Token[], open: readonly Token[], arrival: Arrival): Token[] {
    const untimed = incoming.filter(
      (token) => !this.timed.some((old) => alike(old, token) && startsApart(old, token) === false),
    );
    if (open.length === 0 && arrival.final && this.isRepeat(incoming, arrival)) return [];
    this.resent = untimed.length < incoming.length ? [] : this.resentIn(incoming, open, arrival);
    const words = untimed.slice(this.resent.length);
    this.hadInterims ||= !arrival.final && words.length > 0;
    return words;
  }

  /** `timed` are those of the utterance's words that have a word time. */
  close(words: readonly Token[], timed: readonly Token[]): void {
    const { whole, resent, last, hadInterims } = this;
    this.timed = [...this.timed, ...timed].slice(-TIMED_WORDS_KEPT);
    this.resendsAll ||= resent.length > 0 && resent === whole;
    const isAll = whole !== null && (whole.length === 0 || resent === whole);
    this.whole = isAll ? [...whole, ...words] : null;
    if (last) this.sendsTwice = last.repeated;
    this.last = { words: [...resent, ...words], hadInterims, repeated: false };
    this.hadInterims = false;
    this.resent = [];
  }

  restart(): void {
    this.timed = [];
    this.whole = [];
    this.resendsAll = false;
    this.last = null;
  }

  /** Whether a final with no interim before it only says again what has just been closed. */
  private isRepeat(incoming: readonly Token[], { pauseMs, forced }: Arrival): boolean {
    const { last } = this;
    if (!last || !sameWords(last.words, incoming)) return false;
    if (last.words.some((token, index) => startsApart(token, incoming[index]))) return false;
    // A word that was really said again would have had an interim too, and a score of its own.
    // Where there are no interims, the Go has shown what this recogniser does with its finals.
    const scores = [last.words[0].score, incoming[0].score];
    const looksRepeated =
      (scores.includes(null) || scores[0] === scores[1]) &&
      (last.hadInterims ||
        (this.sendsTwice && !last.repeated) ||
        incoming.some(({ keyword }) => keyword === null || keyword === 'go'));
    const repeated = forced || pauseMs < (looksRepeated ? REPEATED_FINAL_MS : MIN_GAP_MS);
    last.repeated ||= repeated;
    return repeated;
  }

  /** The closed words with which a result begins, if it sends any again. */
  private resentIn(
    incoming: readonly Token[],
    open: readonly Token[],
    { pauseMs, final }: Arrival,
  ): readonly Token[] {
    const { whole, last } = this;
    if (whole && this.resendsAll && incoming.length >= whole.length) {
      const same = whole.filter((token, index) => alike(token, incoming[index]));
      if (same.length >= whole.length * RESENT_SHARE) return whole;
    }
    // Chrome on Android marks its interims final, and gives them no score.
    const isGrowing =
      last?.words[0].score === null && pauseMs < REPEATED_FINAL_MS && open.length === 0;
    const isResent = (closed: readonly Token[]): boolean => {
      const rest = incoming.slice(closed.length);
      // "Check" and then "Check, Check" is a new utterance growing, which only looks like the last.
      const growsOpen = open.length > 0 && this.resent.length === 0 && beginsWith(incoming, open);
      return (
        rest.length > 0 &&
        beginsWith(incoming, closed) &&
        (!growsOpen || (final && sameWords(rest, open)))
      );
    };
    return (
      [whole, isGrowing ? last.words : null].find((closed) => closed && isResent(closed)) ?? []
    );
  }
}
