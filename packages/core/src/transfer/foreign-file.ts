import {
  NOTE_MAX_CHARS,
  SCRAMBLE_MAX_CHARS,
  SESSION_NAME_MAX_CHARS,
} from '@cube-timer/shared/limits';
import type { Session, Solve } from '@cube-timer/shared/records';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { localDayOf } from '../results';
import { contentId } from './content-id';
import type { ImportFile, LeftOutSession } from './import-file';

export type ForeignSolve = Pick<
  Solve,
  'timeMs' | 'penalty' | 'splitsMs' | 'scramble' | 'note' | 'createdAt'
>;

/** The year 3000. A later date is a number in the wrong unit. */
export const FOREIGN_DATE_MAX_MS = 32_503_680_000_000;

/** Never ends on half of an emoji. */
function cutTo(text: string, maxChars: number): string {
  return text.length <= maxChars ? text : text.slice(0, maxChars).replace(/[\ud800-\udbff]$/, '');
}

/** Gathers another timer's sessions as our records, with ids that depend only on their contents. */
export class ForeignFile {
  readonly contents: ImportFile;
  private readonly ids = new Set<string>();
  private readonly repeats = new Map<string, number>();
  private newestMs = -1;
  private solvesInIds = 0;
  private latestDay = { name: '', fromMs: 0, toMs: -1 };

  constructor(source: ImportFile['source']) {
    this.contents = { source, sessions: [], solves: [], otherRows: [], leftOut: [], cutNotes: 0 };
  }

  leaveOut(session: LeftOutSession): void {
    if (session.solveCount > 0) this.contents.leftOut.push(session);
  }

  /** Returns a function that adds the session's solves in order. With none, there is no session. */
  session(name: string): (solve: ForeignSolve) => void {
    const id = this.unusedId(contentId(`${this.contents.source} session ${name}`));
    let order = -1;
    return (solve) => {
      const { timeMs, penalty, splitsMs, scramble, createdAt } = solve;
      // Stamp 0 would let every later import overwrite the record.
      const updatedAt = Math.max(1, createdAt);
      if (order < 0) {
        const session: Session = {
          id,
          name: cutTo(name.trim(), SESSION_NAME_MAX_CHARS) || 'Imported',
          createdAt,
          updatedAt,
          deleted: false,
        };
        this.contents.sessions.push(session);
      }
      order = Math.max(createdAt, order + 1);
      if (solve.note.length > NOTE_MAX_CHARS) this.contents.cutNotes++;
      this.contents.solves.push({
        id: this.solveId(solve),
        updatedAt,
        deleted: false,
        sessionId: id,
        mode: 'tap',
        scramble: cutTo(scramble, SCRAMBLE_MAX_CHARS),
        timeMs,
        penalty,
        splitsMs,
        inspectionMs: null,
        note: cutTo(solve.note, NOTE_MAX_CHARS),
        createdAt,
        day: this.dayOf(createdAt),
        order,
        voiceLost: false,
        markSources: null,
      });
    };
  }

  /** A solve that is newer than all before it can repeat none, so a file in date order needs no check. */
  private solveId({ scramble, createdAt, timeMs }: ForeignSolve): string {
    const id = contentId(scramble, createdAt, timeMs);
    if (createdAt > this.newestMs) {
      this.newestMs = createdAt;
      return id;
    }
    const { solves } = this.contents;
    while (this.solvesInIds < solves.length) this.ids.add(solves[this.solvesInIds++].id);
    this.solvesInIds++;
    return this.unusedId(id);
  }

  /** Two entries that are alike in every way are still two solves. */
  private unusedId(id: string): string {
    const known = this.ids.size;
    if (this.ids.add(id).size > known) return id;
    const repeat = (this.repeats.get(id) ?? 0) + 1;
    this.repeats.set(id, repeat);
    return contentId(id, repeat);
  }

  private dayOf(unixMs: number): string {
    if (unixMs < this.latestDay.fromMs || unixMs > this.latestDay.toMs) {
      this.latestDay = {
        name: localDayOf(unixMs),
        fromMs: +startOfDay(unixMs),
        toMs: +endOfDay(unixMs),
      };
    }
    return this.latestDay.name;
  }
}
