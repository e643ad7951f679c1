import { FRAME_MS, peakDbOf, type Frame } from './frame';
import { FrameStream } from './frame-stream';
import { takeOf, type Take } from './take';

export type TakeProblem = 'cut-off' | 'too-quiet' | 'too-long';

export interface FoundTake {
  take: Take;
  /** Why it should be asked for again, or null for a good one. */
  problem: TakeProblem | null;
  startMs: number;
  endMs: number;
}

/** A pause this long ends a take. A shorter one may lie between the words of "plus two". */
const PAUSE_MS = 360;
/** Anything shorter is a cough or a knock. */
const SHORTEST_MS = 120;
export const LONGEST_TAKE_MS = 2000;
const QUIETEST_PEAK_DB = -52;
/** Sound this far under a take's peak is breath, echo or someone else, and is trimmed from its ends. */
const TRIM_DB = 30;
/** Sound this near its peak at an edge of the audio means that some of the word lies beyond. */
const CUT_OFF_DB = 15;

/** Finds the takes in a live stream: each stretch of speech with a pause after it. */
export class TakeFinder {
  private readonly stream = new FrameStream();
  /** From the first frame of speech on. */
  private frames: Frame[] = [];
  private lastSaidAtMs = 0;
  private found: FoundTake[] = [];

  /** Loudness from 0 to 1, for a meter. */
  get level(): number {
    return this.stream.level;
  }

  /** Takes 16 kHz mono samples, and returns the takes that ended in them. */
  push(samples: Float32Array): FoundTake[] {
    this.stream.push(samples, (frame) => this.hear(frame));
    return this.found.splice(0);
  }

  /** The audio has ended. Returns the take that was under way. */
  finish(): FoundTake[] {
    const audioEndMs = this.stream.heardMs;
    this.stream.flush((frame) => this.hear(frame, audioEndMs));
    this.close(audioEndMs);
    return this.found.splice(0);
  }

  private hear(frame: Frame, audioEndMs = Infinity): void {
    const isSaid = frame.said > 0.5;
    if (isSaid) this.lastSaidAtMs = frame.atMs;
    if (isSaid || this.frames.length > 0) this.frames.push(frame);
    // Talk with no pause in it, such as a radio's, must not pile up unreported.
    const endless = this.frames.length * FRAME_MS > 2 * LONGEST_TAKE_MS;
    if (endless || frame.atMs - this.lastSaidAtMs >= PAUSE_MS) this.close(audioEndMs);
  }

  private close(audioEndMs: number): void {
    const heard = this.frames.splice(0);
    const peakDb = peakDbOf(heard);
    const speech = heard.filter(({ said, speechDb }) => said > 0.5 && speechDb > peakDb - TRIM_DB);
    if (speech.length * FRAME_MS < SHORTEST_MS) return;
    const startMs = speech[0].atMs;
    const endMs = speech[speech.length - 1].atMs;
    const frames = heard.filter(({ atMs }) => atMs >= startMs && atMs <= endMs);

    const isAtEdge = ({ atMs, speechDb }: Frame): boolean =>
      Math.min(atMs, audioEndMs - atMs) < 1.5 * FRAME_MS && speechDb > peakDb - CUT_OFF_DB;
    let problem: TakeProblem | null = null;
    if (endMs - startMs > LONGEST_TAKE_MS) problem = 'too-long';
    else if (peakDb < QUIETEST_PEAK_DB) problem = 'too-quiet';
    else if (frames.some(isAtEdge)) problem = 'cut-off';
    this.found.push({ take: takeOf(frames), problem, startMs, endMs });
  }
}
