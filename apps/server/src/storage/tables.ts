import type { Generated, Kysely } from 'kysely';

/** Times are Unix milliseconds. */
export interface Tables {
  accounts: {
    id: string;
    username: string;
    password_hash: string;
    last_seq: Generated<number>;
    last_mark: string | null;
    record_count: Generated<number>;
    /** Of its records' JSON. */
    size_bytes: Generated<number>;
  };
  tokens: { hash: string; account_id: string; used_at: number };
  records: {
    account_id: string;
    /** The record's type and id. */
    key: string;
    updated_at: number;
    seq: number;
    /** The whole record as it is sent, so that a reply needs no parsing. */
    json: string;
    /** Set on a deleted record that still has content: when that is to be removed. */
    blank_at: number | null;
  };
  /** The revisions of each account. They are called marks here and on the wire. */
  marks: { account_id: string; mark: string; made_at: number };
  failures: { username: string; source: string; count: number; failed_at: number };
}

export type Store = Kysely<Tables>;
