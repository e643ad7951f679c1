import { existsSync, mkdirSync } from 'node:fs';
import { resolve } from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  PostgresDialect,
  SqliteDialect,
  SqliteIntrospector,
  sql,
  type Dialect,
} from 'kysely';
import pg from 'pg';
import type { ServerSettings } from '../settings';
import { blankTombstones } from '../sync/tombstones';
import { migrate } from './migrations';
import type { Store, Tables } from './tables';

type Place = Pick<ServerSettings, 'DATA_DIR' | 'DATABASE_URL'>;

const POOL_WAIT_MS = 10_000;

/** How long a statement waits for another's lock. SQLite's wait stops the whole process. */
interface LockWaits {
  sqliteMs: number;
  postgresMs: number;
}

const WHILE_SERVING: LockWaits = { sqliteMs: 20, postgresMs: 3000 };
// Another server may be migrating, and PostgreSQL reads 0 as no limit.
const WHILE_MIGRATING: LockWaits = { sqliteMs: 5000, postgresMs: 0 };

const sqliteFile = ({ DATA_DIR }: Place): string => resolve(DATA_DIR, 'sync.sqlite');

/** For messages, so it never holds the URL, which may hold a password. */
export function dataPlaceOf(place: Place): string {
  return place.DATABASE_URL ? 'the PostgreSQL database at DATABASE_URL' : sqliteFile(place);
}

function sqliteDialect(place: Place, timeout: number): Dialect {
  mkdirSync(place.DATA_DIR, { recursive: true, mode: 0o700 });
  const database = new Sqlite(sqliteFile(place), { timeout });
  database.pragma('journal_mode = WAL');
  // A reply tells the app that it may stop resending, so the commit must be on disk by then.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  return new SqliteDialect({ database });
}

function postgresDialect(connectionString: string, lockWaitMs: number): Dialect {
  // pg gives a bigint as a string. Ours are times and counters, which a number holds exactly.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: POOL_WAIT_MS });
  // With no listener, a connection that the database drops would end the process.
  pool.on('connect', (client) =>
    client.on('error', ({ message }) => console.error(`PostgreSQL: ${message}`)),
  );
  pool.on('error', () => {});
  return new PostgresDialect({
    pool,
    // As a statement, since connection poolers refuse it as a start-up parameter.
    onCreateConnection: async (connection) => {
      await connection.executeQuery(CompiledQuery.raw(`set lock_timeout = ${lockWaitMs}`));
    },
  });
}

function connect(place: Place, { sqliteMs, postgresMs }: LockWaits): Store {
  const url = place.DATABASE_URL;
  const dialect = url ? postgresDialect(url, postgresMs) : sqliteDialect(place, sqliteMs);
  return new Kysely<Tables>({ dialect });
}

const isSqlite = (database: Store): boolean => database.introspection instanceof SqliteIntrospector;

async function upgrade(database: Store): Promise<void> {
  if (!(await migrate(database))) return;
  await blankTombstones(database, 0);
  // Even with secure_delete, a row that has moved between pages can leave a copy behind.
  if (isSqlite(database)) await sql`vacuum`.execute(database);
}

/** Opens the database, and brings its tables up to date. */
export async function openDatabase(place: Place): Promise<Store> {
  try {
    const migrating = connect(place, WHILE_MIGRATING);
    await upgrade(migrating).finally(() => migrating.destroy());
    return connect(place, WHILE_SERVING);
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(`Could not open ${dataPlaceOf(place)}: ${message || code}`, { cause });
  }
}

/** Whether a statement gave up waiting for a lock. */
export function isLockError({ code }: { code?: string }): boolean {
  return code === '55P03' || /^SQLITE_BUSY/.test(code ?? '');
}

/** SQLite's log keeps old copies of deleted rows. While another process is reading, this does nothing. */
export async function emptySqliteLog(database: Store): Promise<void> {
  if (isSqlite(database)) await sql`pragma wal_checkpoint(truncate)`.execute(database);
}

export async function backUpSqlite(place: Place, file: string): Promise<void> {
  if (place.DATABASE_URL) throw new Error('DATABASE_URL is set. Back up PostgreSQL with pg_dump.');
  if (!existsSync(sqliteFile(place))) throw new Error(`There is no ${sqliteFile(place)}.`);
  if (existsSync(file)) throw new Error(`${file} already exists.`);
  const database = new Sqlite(sqliteFile(place), { readonly: true });
  // The copy holds password hashes, so only its owner may read it.
  const mask = process.umask(0o077);
  try {
    database.prepare('VACUUM INTO ?').run(resolve(file));
  } finally {
    process.umask(mask);
    database.close();
  }
}
