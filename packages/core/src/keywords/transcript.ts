import type { Command, Keyword, RecogniserTraits, TranscribedWord } from '../interfaces';
import { MIN_GAP_MS } from './accepted';
import { plainWords, type Vocabulary } from './vocabulary';

export interface Token extends TranscribedWord {
  keyword: Keyword | null;
  /** A command's words make one token. */
  command: Command | null;
}

const SAME_START_MS = 150;
const FRESH_START_PAUSE_MS = 1200;
const SAME_TEXT_PAUSE_MS = 2000;
const LOST_FINAL_PAUSE_MS = 3000;
const LONGEST_COMMAND_WORDS = 3;

/** Platforms send 0, −1, NaN or nothing to mean "no score". */
export function realScore(score: number | undefined): number | null {
  return score !== undefined && score > 0 ? Math.min(1, score) : null;
}

function withCommands(tokens: readonly Token[], { commands }: Vocabulary): Token[] {
  const joined: Token[] = [];
  for (let index = 0; index < tokens.length; index++) {
    let token = tokens[index];
    for (let length = LONGEST_COMMAND_WORDS; length > 0; length--) {
      const parts = tokens.slice(index, index + length);
      const text = parts.map((part) => part.text).join(' ');
      const command = commands.get(text);
      if (!command || token.keyword) continue;
      const scores = parts.flatMap(({ score }) => score ?? []);
      token = { ...token, text, command, score: scores.length > 0 ? Math.min(...scores) : null };
      index += parts.length - 1;
      break;
    }
    joined.push(token);
  }
  return joined;
}

export function tokensOf(words: readonly TranscribedWord[], vocabulary: Vocabulary): Token[] {
  const tokens = words.flatMap(({ text, startMs, score }) =>
    plainWords(text).map((plain, index) => ({
      text: plain,
      keyword: vocabulary.keywords.get(plain) ?? null,
      command: null,
      // One segment can hold several words, and its time is the first one's.
      startMs: index === 0 ? startMs : null,
      score,
    })),
  );
  return withCommands(tokens, vocabulary);
}

/** The keyword or command that a token spells, if any. */
export const meaningOf = ({ keyword, command }: Token): Keyword | Command | null =>
  keyword ?? command;

export function alike(a: Token, b: Token): boolean {
  return meaningOf(a) ? meaningOf(a) === meaningOf(b) : a.text === b.text;
}

export function sharedStart(a: readonly Token[], b: readonly Token[]): number {
  let length = 0;
  while (length < a.length && length < b.length && alike(a[length], b[length])) length++;
  return length;
}

export function startsApart(a: Token, b: Token): boolean | null {
  if (a.startMs === null || b.startMs === null) return null;
  return Math.abs(a.startMs - b.startMs) > SAME_START_MS;
}

/** Whether the recogniser has dropped the open utterance without a final, and begun another. */
export function beginsAfresh(
  open: readonly Token[],
  incoming: readonly Token[],
  { pauseMs, final, traits }: { pauseMs: number; final: boolean; traits: RecogniserTraits },
): boolean {
  const last = open[open.length - 1];
  const [first] = incoming;
  if (!last || !first) return false;
  if (traits.startsAfresh && first.startMs !== null && last.startMs !== null) {
    return first.startMs - last.startMs >= MIN_GAP_MS;
  }
  if (final || first.score !== null) return false;

  const shared = sharedStart(open, incoming);
  const longer = incoming.length > open.length;
  if (longer ? incoming.some((token) => alike(token, last)) || shared > 0 : shared > 1)
    return false;
  // iOS scores an utterance just before it drops it.
  if (traits.startsAfresh && last.score !== null) return true;
  if (shared === open.length) return traits.startsAfresh && pauseMs >= SAME_TEXT_PAUSE_MS;
  if (shared > 0 && incoming.length > 1) return false;
  return pauseMs >= (traits.startsAfresh ? FRESH_START_PAUSE_MS : LOST_FINAL_PAUSE_MS);
}

/**
 * For each incoming token, the open one that it stands for, if any: the same word, or else one
 * that it was rewritten from. This is an edit-distance alignment that favours early matches.
 */
export function alignTokens<T extends Token>(
  open: readonly T[],
  incoming: readonly Token[],
): (T | undefined)[] {
  // A transcript can grow for minutes, but only its tail changes.
  const shared = sharedStart(open, incoming);
  const before = open.slice(shared);
  const after = incoming.slice(shared);
  const swapCost = (i: number, j: number): number => (alike(before[i], after[j]) ? 0 : 1.5);

  const cost = Array.from({ length: before.length + 1 }, () => new Float64Array(after.length + 1));
  for (let i = before.length; i >= 0; i--) {
    for (let j = after.length; j >= 0; j--) {
      cost[i][j] =
        i === before.length || j === after.length
          ? before.length - i + after.length - j
          : Math.min(cost[i + 1][j + 1] + swapCost(i, j), cost[i + 1][j] + 1, cost[i][j + 1] + 1);
    }
  }

  const origins: (T | undefined)[] = open.slice(0, shared);
  for (let i = 0, j = 0; j < after.length;) {
    if (i < before.length && cost[i][j] === cost[i + 1][j + 1] + swapCost(i, j)) {
      origins.push(before[i++]);
      j++;
    } else if (i < before.length && cost[i][j] === cost[i + 1][j] + 1) {
      i++;
    } else {
      origins.push(undefined);
      j++;
    }
  }
  return origins;
}
