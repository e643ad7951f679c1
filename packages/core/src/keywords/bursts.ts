import type { MeterKind } from '../interfaces';
import { quantile, type LevelHistory } from './levels';

export interface Burst {
  startMs: number;
  /** How far it stands above what the background reaches. */
  clearDb: number;
}

const STAY_MS: Record<MeterKind, number> = { fine: 100, peak: 200, coarse: 200 };
const MIN_CLEAR_DB = 6;
const APART_MS = 250;

/** The sounds in the recent levels that last as a vowel does. A cube's clicks die away. */
export function findBursts(history: LevelHistory): Burst[] {
  const { frames, periodMs } = history.frames();
  const span = Math.max(2, Math.round(STAY_MS[history.kind] / periodMs));
  const stays = frames.slice(span - 1).map((_, index) => {
    const levels = frames.slice(index, index + span).map(({ db }) => db);
    return (Math.min(...levels) + levels.reduce((sum, db) => sum + db) / span) / 2;
  });
  const background = quantile(stays, 0.5);
  const reach = Math.round(APART_MS / periodMs);
  return stays.flatMap((stay, index) => {
    if (stay - background < MIN_CLEAR_DB) return [];
    if (stays.slice(Math.max(0, index - reach), index + reach).some((other) => other > stay)) {
      return [];
    }
    let first = index;
    while (first > 0 && frames[first - 1].db > (stay + background) / 2) first--;
    return { startMs: frames[first].atMs, clearDb: stay - background };
  });
}
