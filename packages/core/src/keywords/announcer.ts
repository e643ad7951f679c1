import type { TypedEmitter } from '../events';
import type { HeardKeyword, KeywordEvents, Withdrawal, WordReport } from '../interfaces';

function sameKeyword(a: HeardKeyword | null, b: HeardKeyword | null): boolean {
  return (
    a?.word === b?.word &&
    a?.atMs === b?.atMs &&
    a?.source === b?.source &&
    a?.confidence === b?.confidence &&
    a?.undated === b?.undated &&
    a?.doubtful === b?.doubtful &&
    a?.ambiguous === b?.ambiguous &&
    a?.odds === b?.odds &&
    a?.repeatsAfterMs === b?.repeatsAfterMs &&
    a?.settled === b?.settled
  );
}

/** Turns each new reading of the open utterance into events for what has changed. */
export class Announcer {
  private reports = new Map<number, WordReport>();
  /** The keyword that stands for each word, accepted or held as talk, by the word's id. */
  private standing = new Map<number, HeardKeyword>();
  private lastKeywordId = 0;
  private queue: (() => void)[] = [];
  /** A Go stands once a later keyword is accepted, so that keyword must be announced first. */
  private withdrawnGos: Withdrawal[] = [];

  constructor(private readonly events: TypedEmitter<KeywordEvents>) {}

  announce(reports: readonly WordReport[]): void {
    const idle = this.queue.length === 0;
    const current = new Set(reports.map(({ id }) => id));
    for (const old of [...this.reports.values()]) {
      if (!current.has(old.id)) this.compare({ ...old, refusal: 'rewritten', settled: true });
    }
    for (const report of reports) this.compare(report);
    for (const withdrawal of this.withdrawnGos.splice(0)) this.send('withdrawn', withdrawal);
    // A handler can stop or settle the listener, and what that announces must wait its turn.
    if (!idle) return;
    try {
      for (const send of this.queue) send();
    } finally {
      this.queue = [];
    }
  }

  private compare(report: WordReport): void {
    const { id, heard, refusal, settled } = report;
    const old = this.reports.get(id);
    let standing = this.standing.get(id);

    // A word that was taken for talk may have been the solver's after all, so the solve is told of it.
    const isOpen =
      refusal === 'in-sentence' || (refusal === 'other-voice' && heard?.odds !== undefined);
    const held = isOpen && heard && { ...heard, confidence: 0, talk: true };
    const next = refusal === null ? heard : held || null;

    if (standing && (next?.word !== standing.word || next.talk !== standing.talk)) {
      const isReplaced = heard !== null && refusal === null;
      const talk = standing.talk || refusal === 'in-sentence' || refusal === 'other-voice';
      const withdrawal = { id: standing.id, ...(talk && { talk }) };
      if (standing.word === 'go' && !isReplaced) this.withdrawnGos.push(withdrawal);
      else this.send('withdrawn', withdrawal);
      this.standing.delete(id);
      standing = undefined;
    } else if (heard && refusal === 'low-score' && !old) {
      this.send('keyword', { ...heard, id: ++this.lastKeywordId });
    }
    if (next && !sameKeyword(standing ?? null, next)) {
      const keyword = { ...next, id: standing?.id ?? ++this.lastKeywordId };
      this.send(standing ? 'revised' : 'keyword', keyword);
      this.standing.set(id, keyword);
    }

    const changed = old?.text !== report.text || old.refusal !== refusal;
    if (changed || settled || !sameKeyword(old.heard, heard)) this.send('word', report);
    this.reports.set(id, report);
    if (settled) {
      this.reports.delete(id);
      this.standing.delete(id);
    }
  }

  private send<E extends keyof KeywordEvents>(event: E, detail: KeywordEvents[E]): void {
    this.queue.push(() => this.events.emit(event, detail));
  }
}
