import {
  NOTE_MAX_CHARS,
  SCRAMBLE_MAX_CHARS,
  SESSION_NAME_MAX_CHARS,
} from '@cube-timer/shared/limits';
import type { Solve } from '@cube-timer/shared/records';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { localDayOf } from '../results';
import { contentId } from './content-id';
import { emptyFile, type ImportFile, type OtherTimer } from './import-file';
import { judgeSessions, type GatheredSession } from './judge-sessions';
import { scrambleKind } from './scramble-kind';
import type { SessionType } from './session-type';

export type ForeignSolve = Pick<Solve, 'timeMs' | 'penalty' | 'splitsMs' | 'note' | 'createdAt'>;

/** `read` is called only for a 3×3 solve, so that an odd row of another puzzle stops nothing. */
export type AddSolve = (scramble: string, read: () => ForeignSolve) => void;

/** The year 3000. A later date is a number in the wrong unit. */
export const FOREIGN_DATE_MAX_MS = 32_503_680_000_000;

/** Never ends on half of an emoji. */
function cutTo(text: string, maxChars: number): string {
  return text.length <= maxChars ? text : text.slice(0, maxChars).replace(/[\ud800-\udbff]$/, '');
}

const byDate = (a: Solve, b: Solve): number => a.createdAt - b.createdAt;

/** Gathers another timer's 3×3 solves as our records, with ids that depend only on their contents. */
export class ForeignFile {
  private readonly file: ImportFile;
  private readonly gathered: (GatheredSession & { leftOut: number })[] = [];
  private readonly ids = new Set<string>();
  private readonly repeats = new Map<string, number>();
  private newestMs = -1;
  private solvesInIds = 0;
  private latestDay = { name: '', fromMs: 0, toMs: -1 };

  constructor(source: OtherTimer) {
    this.file = emptyFile(source);
  }

  /** Returns a function that adds the session's solves. With no 3×3 solve, there is no session. */
  session(name: string, type: SessionType): AddSolve {
    const shownName = cutTo(name.trim(), SESSION_NAME_MAX_CHARS) || 'Imported';
    const gathered: (typeof this.gathered)[number] = {
      session: { id: '', name: shownName, createdAt: 0, updatedAt: 0, deleted: false },
      type,
      solves: [],
      unusual: new Map(),
      leftOut: 0,
    };
    this.gathered.push(gathered);
    return (scramble, read) => {
      const kind = scrambleKind(scramble);
      if (kind === 'other' || (kind !== 'full' && type === 'otherPuzzle')) {
        gathered.leftOut++;
        return;
      }
      const solve = this.solveOf(scramble, read());
      gathered.solves.push(solve);
      this.file.solves.push(solve);
      if (kind !== 'full') gathered.unusual.set(solve, kind);
    };
  }

  finish(): ImportFile {
    const { file } = this;
    const kept = this.gathered.filter(({ solves }) => solves.length > 0);
    // csTimer shows a session in the order of its file. The others show it by date.
    if (file.source !== 'csTimer') for (const { solves } of [file, ...kept]) solves.sort(byDate);
    for (const { session, solves } of kept) {
      const [{ id, createdAt, updatedAt }] = solves;
      // Not from its name, which is "1" in most people's files.
      Object.assign(session, { id: contentId(`session of ${id}`), createdAt, updatedAt });
      let order = -1;
      for (const solve of solves) {
        solve.sessionId = session.id;
        solve.order = order = Math.max(solve.createdAt, order + 1);
      }
    }
    judgeSessions(kept);
    file.sessions = kept.map(({ session }) => session);
    file.leftOut = this.gathered
      .filter(({ leftOut }) => leftOut > 0)
      .map(({ session, leftOut }) => ({ name: session.name, solveCount: leftOut }));
    return file;
  }

  private solveOf(scramble: string, solve: ForeignSolve): Solve {
    const { timeMs, createdAt, note } = solve;
    if (note.length > NOTE_MAX_CHARS) this.file.cutNotes++;
    return {
      id: this.solveId(scramble, createdAt, timeMs),
      // Stamp 0 would let every later import overwrite the record.
      updatedAt: Math.max(1, createdAt),
      deleted: false,
      sessionId: '',
      mode: 'tap',
      scramble: cutTo(scramble, SCRAMBLE_MAX_CHARS),
      timeMs,
      penalty: solve.penalty,
      splitsMs: solve.splitsMs,
      inspectionMs: null,
      note: cutTo(note, NOTE_MAX_CHARS),
      createdAt,
      day: this.dayOf(createdAt),
      order: createdAt,
      voiceLost: false,
      markSources: null,
    };
  }

  /** A solve that is newer than all before it can repeat none, so a file in date order needs no check. */
  private solveId(scramble: string, createdAt: number, timeMs: number): string {
    const id = contentId(scramble, createdAt, timeMs);
    if (createdAt > this.newestMs) {
      this.newestMs = createdAt;
      return id;
    }
    const { solves } = this.file;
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
