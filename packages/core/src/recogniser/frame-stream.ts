import { BANDS, HOP, WINDOW, bandPowers, featuresOf, levelDbOf } from './features';
import { EMBEDDING_SIZE, SAMPLE_RATE, type Frame } from './frame';
import { Network, REACH } from './network';
import { ramp, unit, zeros } from './numbers';

// How many frames late the network answers, as it was trained to.
const DELAY = 4;
const ONSET_DELAY = 9;
/** The network gives speech's share of the power on a scale from this to 0 dB. */
const LOWEST_SHARE_DB = -30;
const METER_FLOOR_DB = -65;
const METER_TOP_DB = -15;

const chanceOf = (logit: number): number => 1 / (1 + Math.exp(-logit));

/** Turns sound into frames. It holds 32 ms of the sound and no more. */
export class FrameStream {
  private readonly network = new Network();
  private readonly window = new Float32Array(WINDOW);
  private filled = WINDOW - HOP;
  private hops = 0;
  /** The levels of the sound that the network has yet to answer for. */
  private readonly levelsDb: number[] = [];
  private readonly awaitingOnset: Frame[] = [];

  constructor() {
    const silence = featuresOf(zeros(BANDS));
    for (let frame = 0; frame < REACH; frame++) this.network.step(silence);
  }

  /** How much sound has been taken in, up to the last frame. */
  get heardMs(): number {
    return (this.hops * HOP * 1000) / SAMPLE_RATE;
  }

  /** The loudness of the last 100 ms from 0 to 1, for a meter. */
  get level(): number {
    return ramp(Math.max(...this.levelsDb), METER_FLOOR_DB, METER_TOP_DB);
  }

  /** Takes 16 kHz mono samples from −1 to 1, in chunks of any length. */
  push(samples: Float32Array, onFrame: (frame: Frame) => void): void {
    for (let at = 0; at < samples.length;) {
      const part = samples.subarray(at, at + WINDOW - this.filled);
      this.window.set(part, this.filled);
      this.filled += part.length;
      at += part.length;
      if (this.filled < WINDOW) return;
      const frame = this.hop();
      if (frame) onFrame(frame);
    }
  }

  /** Ends the sound with enough silence to bring out its last frames. */
  flush(onFrame: (frame: Frame) => void): void {
    this.push(new Float32Array((ONSET_DELAY + 1) * HOP), onFrame);
  }

  private hop(): Frame | null {
    const powers = bandPowers(this.window);
    this.window.copyWithin(0, HOP);
    this.filled -= HOP;
    this.hops++;
    const outputs = this.network.step(featuresOf(powers));
    if (this.levelsDb.push(levelDbOf(powers)) <= DELAY) return null;

    const [said, share, onset] = outputs.slice(EMBEDDING_SIZE);
    const frame = {
      atMs: this.heardMs - ((DELAY * HOP + WINDOW / 2) * 1000) / SAMPLE_RATE,
      embedding: unit(outputs.slice(0, EMBEDDING_SIZE)),
      said: chanceOf(said),
      speechDb: this.levelsDb.shift()! + ramp(share, 1, 0) * LOWEST_SHARE_DB,
      onset: 0,
    };
    if (this.awaitingOnset.push(frame) > ONSET_DELAY - DELAY) {
      this.awaitingOnset.shift()!.onset = chanceOf(onset);
    }
    return frame;
  }
}
