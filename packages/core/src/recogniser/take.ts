import { EMBEDDING_SIZE, peakDbOf, type Frame } from './frame';
import { dot, levelAt, levelsToText, mean, quantise, unit, zeros } from './numbers';

/** One saying of a word, as numbers from which no sound can be played. */
export interface Take {
  /** The embedding of each frame, a character for each number. */
  embeddings: string;
  peakDb: number;
}

/** A word's embeddings, frame by frame. */
export type Template = number[][];

export function takeOf(frames: readonly Frame[]): Take {
  return {
    embeddings: frames.map(({ embedding }) => levelsToText(quantise(embedding).levels)).join(''),
    peakDb: Math.round(peakDbOf(frames)),
  };
}

function embeddingsOf({ embeddings }: Take): Template {
  return zeros(embeddings.length / EMBEDDING_SIZE).map((_, frame) =>
    unit(zeros(EMBEDDING_SIZE).map((_, at) => levelAt(embeddings, frame * EMBEDDING_SIZE + at))),
  );
}

/** Pairs the frames of two sayings by dynamic time warping. The distance is 0 for the same sound. */
function warp(a: Template, b: Template): { distance: number; pairs: [number, number][] } {
  // By how many frames of each have been paired.
  const totals = zeros(a.length + 1).map(() => zeros(b.length + 1).fill(Infinity));
  totals[0][0] = 0;
  for (let i = 0; i < a.length; i++) {
    for (let j = 0; j < b.length; j++) {
      const before = Math.min(totals[i][j], totals[i][j + 1], totals[i + 1][j]);
      totals[i + 1][j + 1] = before + 1 - dot(a[i], b[j]);
    }
  }
  const pairs: [number, number][] = [];
  for (let i = a.length - 1, j = b.length - 1; i >= 0;) {
    pairs.push([i, j]);
    const [both, onlyA, onlyB] = [totals[i][j], totals[i][j + 1], totals[i + 1][j]];
    const least = Math.min(both, onlyA, onlyB);
    if (least === both || least === onlyA) i--;
    if (least === both || least !== onlyA) j--;
  }
  return { distance: totals[a.length][b.length] / pairs.length, pairs };
}

export const distanceBetween = (a: Template, b: Template): number => warp(a, b).distance;

/** Each take's distance from each of the others. */
function distancesAmong(takes: readonly Template[]): number[][] {
  return takes.map((take) =>
    takes.filter((other) => other !== take).map((other) => distanceBetween(take, other)),
  );
}

/** The mean of the takes, warped onto the most typical one. */
export function templateOf(takes: readonly Take[]): Template {
  const sayings = takes.map(embeddingsOf);
  const spreads = distancesAmong(sayings).map((distances) => mean([0, ...distances]));
  const typical = sayings[spreads.indexOf(Math.min(...spreads))];
  const sums = typical.map(() => zeros(EMBEDDING_SIZE));
  for (const saying of sayings) {
    const { pairs } = warp(typical, saying);
    for (const [frame, paired] of pairs) {
      const sharers = pairs.filter(([other]) => other === frame).length;
      saying[paired].forEach((value, at) => (sums[frame][at] += value / sharers));
    }
  }
  return sums.map(unit);
}

/** Further than this from every other take, a take is of some other word. */
const UNLIKE = 0.4;

/** Which take is unlike all the others, if any. It takes three to tell. */
export function oddTakeOf(takes: readonly Take[]): number | null {
  if (takes.length < 3) return null;
  const nearest = distancesAmong(takes.map(embeddingsOf)).map((others) => Math.min(...others));
  const furthest = Math.max(...nearest);
  // Of equally odd ones, the latest is the one that the user remembers saying.
  return furthest > UNLIKE ? nearest.lastIndexOf(furthest) : null;
}
