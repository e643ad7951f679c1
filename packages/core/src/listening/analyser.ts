import type { Expecting } from '../interfaces';
import { SAMPLE_RATE } from '../recogniser';
import { Spotter } from '../recogniser/spotter';
import { TakeFinder } from '../recogniser/take-finder';
import type { AnalysisJob, AnalysisReport } from './microphone';
import { Resampler } from './resampler';

/** Often enough for a meter. What is found is reported at once. */
const REPORT_EVERY_MS = 80;

/** Runs the recogniser on a microphone's audio: in a worker in browsers, and in place on phones. */
export class AudioAnalyser {
  private readonly finder: Spotter | TakeFinder;
  private resampler = new Resampler(SAMPLE_RATE, SAMPLE_RATE);
  private audioMs = 0;
  private isMute = true;
  private reportedMs = -Infinity;

  constructor(
    job: AnalysisJob,
    private readonly report: (report: AnalysisReport) => void,
  ) {
    this.finder = job.find === 'words' ? new Spotter(job.voice) : new TakeFinder();
  }

  expect(expecting: Expecting): void {
    if (this.finder instanceof Spotter) this.finder.expect(expecting);
  }

  /** Mono samples from −1 to 1, at any rate and in chunks of any length. */
  hear(samples: Float32Array, sampleRate: number): void {
    const { finder } = this;
    if (sampleRate !== this.resampler.fromRate) {
      this.resampler = new Resampler(sampleRate, SAMPLE_RATE);
    }
    this.isMute &&= samples.every((sample) => sample === 0);
    const resampled = this.resampler.push(samples);
    const events = finder instanceof Spotter ? finder.push(resampled) : [];
    const takes = finder instanceof TakeFinder ? finder.push(resampled) : [];
    const audioMs = (this.audioMs += (resampled.length * 1000) / SAMPLE_RATE);
    if (events.length + takes.length === 0 && audioMs - this.reportedMs < REPORT_EVERY_MS) return;
    this.reportedMs = audioMs;
    this.report({ audioMs, level: finder.level, isMute: this.isMute, events, takes });
  }
}
