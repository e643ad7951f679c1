import type { AlgProgress, CaseStatus, DrillAttempt } from '@cube-timer/shared/records';
import type { Clock } from '../interfaces';
import { editedRow, type RecordChange, type RecordStore, type Row } from '../storage';
import { localDayOf } from '../results';
import { isPracticeId } from './practice';
import { deriveProgress, type CaseProgress, type ProgressOf } from './spacing';

/** Older than any edit, so that a record holding only derived counts never wins a merge. */
const UNEDITED_STAMP = 1;
const DERIVED_FIELDS = ['status', 'attempts', 'successes', 'lastDrilledAt', 'nextDueAt'] as const;

type UserEdits = Pick<AlgProgress, 'setByHand' | 'userAlg'>;
export type DrillAnswer = Pick<DrillAttempt, 'id' | 'caseId' | 'correct' | 'timeMs' | 'turns'>;

const byMoment = (a: DrillAttempt, b: DrillAttempt): number =>
  a.at - b.at || (a.id < b.id ? -1 : 1);

/** Each case's progress, following the drill attempts, with its AlgProgress record kept in step. */
export class CaseProgressIndex {
  /** Null while older attempts are still loading. */
  private histories: Map<string, readonly DrillAttempt[]> | null = null;
  private readonly derived = new Map<string, CaseProgress>();
  private lookUp: ProgressOf = (caseId) => this.of(caseId);

  constructor(
    private readonly records: RecordStore,
    private readonly clock: Pick<Clock, 'wallMs'>,
    private readonly onError: (error: unknown) => void,
  ) {
    records.on('changed', (changes) => this.follow(changes));
    records.on('erased', () => this.restart());
    this.restart();
  }

  /** A new function after each change, so that it can be compared. */
  get progressOf(): ProgressOf {
    return this.lookUp;
  }

  recordAttempt(answer: DrillAnswer): Promise<void> {
    return this.records.commit(() => {
      const day = localDayOf(this.clock.wallMs());
      const at = this.nextMoment(answer.caseId);
      return [this.records.edited('drillAttempt', { ...answer, at, day })];
    });
  }

  setStatus(caseId: string, status: CaseStatus): Promise<void> {
    return this.setStatuses([caseId], status);
  }

  setStatuses(caseIds: readonly string[], status: CaseStatus): Promise<void> {
    return this.edit(caseIds, (caseId) => ({
      status,
      setByHand: { status, at: this.nextMoment(caseId) },
    }));
  }

  /** Takes back what was set by hand since these were read. */
  restoreStatuses(earlier: readonly CaseProgress[]): Promise<void> {
    const byId = new Map(earlier.map((progress) => [progress.caseId, progress.setByHand]));
    return this.edit([...byId.keys()], (caseId) => ({ setByHand: byId.get(caseId) }));
  }

  setUserAlg(caseId: string, userAlg: string | null): Promise<void> {
    return this.edit([caseId], () => ({ userAlg }));
  }

  private of(caseId: string): CaseProgress {
    let progress = this.derived.get(caseId);
    if (!progress) {
      const record = this.records.get('algProgress', caseId);
      progress = deriveProgress(caseId, this.histories?.get(caseId) ?? [], record);
      // Until the attempts have loaded, the record's copy of the counts stands in for them.
      if (!this.histories) progress = { ...progress, ...record };
      this.derived.set(caseId, progress);
    }
    return progress;
  }

  /** Now, or just after the case's latest event if the clock has run back. */
  private nextMoment(caseId: string): number {
    const { setByHand, lastDrilledAt } = this.of(caseId);
    return Math.max(this.clock.wallMs(), (setByHand?.at ?? 0) + 1, (lastDrilledAt ?? 0) + 1);
  }

  private recordOf(caseId: string): AlgProgress {
    const { run, history, learnt, followUpAt, recentMs, ...fields } = this.of(caseId);
    const stored = this.records.find('algProgress', caseId);
    return {
      ...stored,
      ...fields,
      id: caseId,
      setByHand: this.records.get('algProgress', caseId)?.setByHand ?? null,
      updatedAt: stored?.updatedAt ?? UNEDITED_STAMP,
      deleted: false,
    };
  }

  private edit(
    caseIds: readonly string[],
    fields: (caseId: string) => Partial<UserEdits & Pick<AlgProgress, 'status'>>,
  ): Promise<void> {
    return this.records.commit(() =>
      caseIds.map((caseId) => {
        // Even a case's first edit is made to its defaults, which must not pass for the user's choices.
        const record = this.recordOf(caseId);
        const edited = { ...record, ...fields(caseId) };
        return editedRow('algProgress', edited, { record }, this.clock.wallMs());
      }),
    );
  }

  private restart(): void {
    this.derived.clear();
    this.histories = this.records.isLoaded ? new Map() : null;
    if (this.histories) this.place(this.records.list('drillAttempt'), []);
    this.announce([
      ...(this.histories?.keys() ?? []),
      ...this.records.list('algProgress').map(({ id }) => id),
    ]);
  }

  private follow(changes: readonly RecordChange[]): void {
    if (!this.histories || !this.records.isLoaded) return this.restart();
    const arrived: DrillAttempt[] = [];
    const outdated: DrillAttempt[] = [];
    const touched = new Set<string>();
    for (const change of changes) {
      if (change.type === 'algProgress') touched.add(change.record.id);
      if (change.type !== 'drillAttempt') continue;
      if (change.before) outdated.push(change.before);
      if (!change.record.deleted) arrived.push(change.record);
    }
    for (const caseId of this.place(arrived, outdated)) touched.add(caseId);
    if (touched.size > 0) this.announce([...touched]);
  }

  /** Returns the cases whose history changed. */
  private place(arrived: readonly DrillAttempt[], outdated: readonly DrillAttempt[]): string[] {
    const gone = new Set(outdated);
    const arrivals = new Map<string, DrillAttempt[]>(outdated.map(({ caseId }) => [caseId, []]));
    for (const attempt of arrived) {
      if (gone.has(attempt)) continue;
      const ofCase = arrivals.get(attempt.caseId);
      if (ofCase) ofCase.push(attempt);
      else arrivals.set(attempt.caseId, [attempt]);
    }
    for (const [caseId, added] of arrivals) {
      const held = this.histories?.get(caseId) ?? [];
      const kept = gone.size > 0 ? held.filter((attempt) => !gone.has(attempt)) : held;
      const history = kept.concat(added.sort(byMoment));
      const overlaps =
        kept.length > 0 && added.length > 0 && byMoment(kept[kept.length - 1], added[0]) > 0;
      this.histories?.set(caseId, overlaps ? history.sort(byMoment) : history);
    }
    return [...arrivals.keys()];
  }

  private announce(caseIds: readonly string[]): void {
    for (const caseId of caseIds) this.derived.delete(caseId);
    this.lookUp = (caseId) => this.of(caseId);
    if (!this.histories || caseIds.length === 0) return;
    this.records.commit(() => this.rowsOutOfStep(new Set(caseIds))).catch(this.onError);
  }

  /**
   * Derived counts are not an edit. They keep the record's stamp and its unsent flag, so they can't
   * overwrite an algorithm or a status that was chosen on another device.
   */
  private rowsOutOfStep(caseIds: ReadonlySet<string>): Row[] {
    return [...caseIds].flatMap((caseId): Row[] => {
      if (isPracticeId(caseId)) return [];
      const record = this.recordOf(caseId);
      const stored = this.records.get('algProgress', caseId);
      const inStep = stored
        ? DERIVED_FIELDS.every((field) => stored[field] === record[field])
        : record.attempts === 0;
      if (inStep) return [];
      const row = this.records.rows('algProgress').find((held) => held.record === stored);
      return [{ type: 'algProgress', record, unsent: row?.unsent ?? true }];
    });
  }
}
