import { canBeBest, countedMs } from '../results';
import type { RecordStore } from '../storage';
import type { ImportFile } from './import-file';
import { arrivesAsPractice, matchImport } from './match-import';

export type SessionRole = 'counted' | 'practice' | 'leftOut';

export interface SessionPreview {
  id: string;
  name: string;
  role: SessionRole;
  solveCount: number;
  /** Those that this device has never held. */
  newCount: number;
  doubtfulCount: number;
  /** Null if no solve can be a best. */
  bestMs: number | null;
}

/** The file's sessions, each with the role that it takes unless the user changes it. */
export function previewImport(records: RecordStore, file: ImportFile): SessionPreview[] {
  const { homes, localSolve } = matchImport(records, file);
  const previews = new Map<string, SessionPreview>();
  const add = (id: string, name: string, isPractice: boolean): SessionPreview => {
    const role = isPractice ? 'practice' : 'counted';
    const counts = { solveCount: 0, newCount: 0, doubtfulCount: 0 };
    const preview: SessionPreview = { id, name, role, ...counts, bestMs: null };
    previews.set(id, preview);
    return preview;
  };
  for (const session of file.sessions) {
    const local = records.get('session', homes.get(session.id) ?? session.id);
    add(session.id, session.name, arrivesAsPractice(session, local));
  }
  for (const solve of file.solves) {
    const preview = previews.get(solve.sessionId) ?? add(solve.sessionId, 'Recovered', false);
    preview.solveCount++;
    if (!localSolve(solve)) preview.newCount++;
    if (solve.doubtful) preview.doubtfulCount++;
    if (canBeBest(solve)) preview.bestMs = Math.min(preview.bestMs ?? Infinity, countedMs(solve));
  }
  return [...previews.values()];
}

export interface ImportTotals {
  newCount: number;
  /** The counted session with the best single. */
  best: SessionPreview | undefined;
}

export function totalsOf(sessions: readonly SessionPreview[]): ImportTotals {
  const totals: ImportTotals = { newCount: 0, best: undefined };
  for (const session of sessions) {
    if (session.role !== 'leftOut') totals.newCount += session.newCount;
    const isBest = (session.bestMs ?? Infinity) < (totals.best?.bestMs ?? Infinity);
    if (session.role === 'counted' && isBest) totals.best = session;
  }
  return totals;
}
