import { MIN_CONFIDENCE } from './accepted';

/** `open`: it can still change. `unchanged`: its utterance ended with no final. */
export type Stability = 'open' | 'unchanged' | 'final';

/** `silence` means that a meter known to work heard nothing at all. */
export type SoundEvidence = 'burst' | 'unknown' | 'silence';

const DERIVED: Record<Stability, Record<SoundEvidence, number>> = {
  open: { burst: 0.7, unknown: MIN_CONFIDENCE, silence: MIN_CONFIDENCE },
  unchanged: { burst: 0.8, unknown: 0.65, silence: 0.4 },
  final: { burst: 0.9, unknown: 0.8, silence: 0.7 },
};

/** The recogniser's own score once the word has settled, or else what the evidence supports. */
export function confidenceOf(
  score: number | null,
  stability: Stability,
  sound: SoundEvidence,
): number {
  return score !== null && stability !== 'open' ? score : DERIVED[stability][sound];
}
