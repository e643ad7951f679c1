export const SAMPLE_RATE = 16_000;
export const FRAME_MS = 20;
export const EMBEDDING_SIZE = 40;

/** What the network makes of 20 ms of sound. */
export interface Frame {
  /** Its middle, in ms into the audio. */
  atMs: number;
  /** Of unit length. The same part of the same word points the same way. */
  embedding: number[];
  /** The chance that someone is speaking. */
  said: number;
  /** The level of the speech in it, without the noise, in dB under full scale. */
  speechDb: number;
  /** The chance that a word starts here. It needs more hindsight, so it is filled in 100 ms late. */
  onset: number;
}

export const peakDbOf = (frames: readonly Frame[]): number =>
  Math.max(...frames.map(({ speechDb }) => speechDb));
