import type { Session, Solve } from '@cube-timer/shared/records';
import { PLUS_TWO_MS, hasDate } from '../results';
import type { RecordStore } from '../storage';
import { OWN_SOURCE, type ImportFile } from './import-file';

/** How a file lines up with what the device holds. */
export interface ImportMatch {
  /** This device's copy of one of the file's solves, even if it is deleted. */
  localSolve(solve: Solve): Solve | undefined;
  /** The id of the session here that takes each of the file's sessions. */
  homes: Map<string, string>;
}

/** A timer's CSV cuts a time to hundredths, and may fold a +2 into it, where its backup doesn't. */
function isSameSolveRewritten(a: Solve, b: Solve): boolean {
  const gapMs = Math.abs(a.timeMs - b.timeMs);
  return (
    a.scramble.trim() === b.scramble.trim() && gapMs > 0 && (gapMs < 10 || gapMs === PLUS_TWO_MS)
  );
}

export function matchImport(records: RecordStore, file: ImportFile): ImportMatch {
  const homes = new Map(file.sessions.map(({ id }) => [id, id]));
  if (file.source === OWN_SOURCE)
    return { homes, localSolve: ({ id }) => records.find('solve', id) };

  // Most long histories arrive on a device with none, where looking each solve up only takes time.
  if (records.rows('solve').length === 0) return { homes, localSolve: () => undefined };

  const byDate = new Map<number, Solve>();
  for (const solve of records.list('solve')) if (hasDate(solve)) byDate.set(solve.createdAt, solve);
  const localSolve = (solve: Solve): Solve | undefined => {
    const known = records.find('solve', solve.id);
    if (known || byDate.size === 0) return known;
    const twin = byDate.get(solve.createdAt);
    return twin && isSameSolveRewritten(twin, solve) ? twin : undefined;
  };

  // An earlier import may have given the session another id, and then its solves say where it is.
  const homeless = new Set([...homes.keys()].filter((id) => !records.find('session', id)));
  const taken = new Set(homes.keys());
  for (const solve of file.solves) {
    const local = homeless.has(solve.sessionId) ? localSolve(solve) : undefined;
    if (!local || local.deleted || taken.has(local.sessionId)) continue;
    homes.set(solve.sessionId, local.sessionId);
    homeless.delete(solve.sessionId);
    taken.add(local.sessionId);
  }
  return { homes, localSolve };
}

/** What the user has set on this device stands. Otherwise the file decides. */
export function arrivesAsPractice(session: Session, local: Session | undefined): boolean {
  return local?.practice ?? session.practice ?? false;
}
