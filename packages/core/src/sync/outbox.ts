import { PAGE_MAX_RECORDS, firstPage, type WireRecord } from '@cube-timer/shared/contract';
import type { RecordStore, Row } from '../storage';
import { rowKey, toWire } from './wire';

// So that another device never holds a solve without its session, or earns its badge a second time.
const SENT_FIRST = ['profile', 'session', 'badge'] as const;

export interface Outgoing {
  row: Row;
  wire: WireRecord;
}

/** The unsent rows, a page at a time. A row that can't be sent stays on the device, and is passed over. */
export class Outbox {
  private readonly passedOver = new Set<string>();

  constructor(private readonly records: RecordStore) {}

  get unsendable(): number {
    return this.passedOver.size;
  }

  /** Empty only when nothing that can be sent is left. */
  nextPage(): Outgoing[] {
    const passedBefore = this.passedOver.size;
    const candidates = new Map(this.waiting().map((row) => [rowKey(row), row]));
    const sendable: Outgoing[] = [];
    for (const [key, row] of candidates) {
      if (this.passedOver.has(key)) continue;
      const wire = toWire(row);
      if (wire) sendable.push({ row, wire });
      else this.passedOver.add(key);
    }
    if (sendable.length === 0 && this.passedOver.size > passedBefore) return this.nextPage();
    return firstPage(sendable, ({ wire }) => JSON.stringify(wire.data).length);
  }

  private waiting(): Row[] {
    return SENT_FIRST.flatMap((type) => this.records.rows(type))
      .filter(({ unsent }) => unsent)
      .concat(this.records.unsentRows(PAGE_MAX_RECORDS + this.passedOver.size));
  }
}
