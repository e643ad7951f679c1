import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { RecordStore } from '../storage';

const FIRST_DAY = parseISO('1970-01-01');

type Dated = { day: string; deleted: boolean } | undefined;

/** The local days that have a solve or a drill, kept up to date as the records change. */
export class ActiveDays {
  private readonly dayNumbers = new Map<string, number>();
  private readonly counts = new Map<number, number>();

  constructor(records: RecordStore) {
    for (const record of records.list('solve')) this.count(record, 1);
    for (const record of records.list('drillAttempt')) this.count(record, 1);
    records.on('erased', () => this.counts.clear());
    records.on('changed', (changes) => {
      for (const change of changes) {
        if (change.type !== 'solve' && change.type !== 'drillAttempt') continue;
        this.count(change.before, -1);
        this.count(change.record, 1);
      }
    });
  }

  /** It still stands while today has nothing yet, and when travel has made today come twice. */
  currentStreak(today: string): number {
    const number = this.numberOf(today);
    return this.runEndingOn(
      [number + 1, number, number - 1].find((day) => this.counts.has(day)) ?? number,
    );
  }

  longestStreak(): number {
    let longest = 0;
    for (const day of this.counts.keys()) {
      if (!this.counts.has(day + 1)) longest = Math.max(longest, this.runEndingOn(day));
    }
    return longest;
  }

  private runEndingOn(lastDay: number): number {
    let length = 0;
    while (this.counts.has(lastDay - length)) length++;
    return length;
  }

  private count(record: Dated, sign: 1 | -1): void {
    if (!record || record.deleted) return;
    const day = this.numberOf(record.day);
    const count = (this.counts.get(day) ?? 0) + sign;
    if (count > 0) this.counts.set(day, count);
    else this.counts.delete(day);
  }

  private numberOf(day: string): number {
    let number = this.dayNumbers.get(day);
    if (number === undefined)
      this.dayNumbers.set(day, (number = differenceInCalendarDays(parseISO(day), FIRST_DAY)));
    return number;
  }
}
