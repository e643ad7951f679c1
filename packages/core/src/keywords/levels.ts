import type { LevelReading, MeterKind } from '../interfaces';

export interface LevelFrame extends LevelReading {
  /** When the stretch that it measures began. */
  atMs: number;
}

export interface LevelTrace {
  kind: MeterKind;
  frames: LevelFrame[];
  periodMs: number;
}

const FINE_FRAME_MS = 10;
const RECENT_MS = 7000;
/** Long enough for a Go that the recogniser held back through a slow cross. */
export const KEPT_MS = 20_000;

/** The value that `share` of the others lie under. */
export function quantile(values: readonly number[], share: number): number {
  const sorted = new Float64Array(values).sort();
  return sorted[Math.min(sorted.length - 1, Math.floor(share * sorted.length))];
}

/** The last 20 seconds of a meter's readings. They are loudness alone, and never audio. */
export class LevelHistory {
  private readings: { reading: LevelReading; arrivedMs: number }[] = [];

  constructor(readonly kind: MeterKind) {}

  add(reading: LevelReading, arrivedMs: number): void {
    this.readings.push({ reading, arrivedMs });
    if (arrivedMs - this.readings[0].arrivedMs > KEPT_MS * 1.25) {
      this.readings = this.readings.filter((kept) => arrivedMs - kept.arrivedMs <= KEPT_MS);
    }
  }

  /** Readings are taken evenly but arrive in fits, so a punctual one dates all those before it. */
  trace(spanMs = RECENT_MS): LevelTrace {
    const periodMs = this.periodMs();
    const frames: LevelFrame[] = [];
    const fromMs = this.readings[this.readings.length - 1]?.arrivedMs - spanMs;
    let atMs = Infinity;
    for (let index = this.readings.length - 1; index >= 0; index--) {
      const { reading, arrivedMs } = this.readings[index];
      if (arrivedMs < fromMs) break;
      atMs = Math.min(atMs, arrivedMs) - periodMs;
      frames.push({ db: reading.db, hissDb: reading.hissDb, atMs });
    }
    return { kind: this.kind, frames: frames.reverse(), periodMs };
  }

  private periodMs(): number {
    const { kind, readings } = this;
    const stride = Math.min(10, readings.length - 1);
    if (kind === 'fine' || stride < 1) return FINE_FRAME_MS;
    const spans = readings
      .slice(stride)
      .map(({ arrivedMs }, index) => arrivedMs - readings[index].arrivedMs);
    // Erring short is harmless, while erring long would add up over the whole history.
    return Math.max(FINE_FRAME_MS, quantile(spans, 0.25) / stride);
  }
}
