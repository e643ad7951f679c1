import { existsSync, mkdirSync } from 'node:fs';
import { resolve } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteDialect, type Dialect } from 'kysely';
import pg from 'pg';
import type { ServerSettings } from '../settings';
import { migrate } from './migrations';
import type { Store, Tables } from './tables';

type Place = Pick<ServerSettings, 'DATA_DIR' | 'DATABASE_URL'>;

const POOL_WAIT_MS = 10_000;

const sqliteFile = ({ DATA_DIR }: Place): string => resolve(DATA_DIR, 'sync.sqlite');

/** For messages, so it never holds the URL, which may hold a password. */
export function dataPlaceOf(place: Place): string {
  return place.DATABASE_URL ? 'the PostgreSQL database at DATABASE_URL' : sqliteFile(place);
}

function sqliteDialect(place: Place): Dialect {
  mkdirSync(place.DATA_DIR, { recursive: true, mode: 0o700 });
  const database = new Sqlite(sqliteFile(place));
  database.pragma('journal_mode = WAL');
  // A reply tells the app that it may stop resending, so the commit must be on disk by then.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  return new SqliteDialect({ database });
}

function postgresDialect(connectionString: string): Dialect {
  // pg gives a bigint as a string. Ours are times and counters, which a number holds exactly.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: POOL_WAIT_MS });
  // With no listener, a connection that the database drops would end the process.
  pool.on('connect', (client) =>
    client.on('error', ({ message }) => console.error(`PostgreSQL: ${message}`)),
  );
  pool.on('error', () => {});
  return new PostgresDialect({ pool });
}

/** Opens the database, and brings its tables up to date. */
export async function openDatabase(place: Place): Promise<Store> {
  let database: Store | undefined;
  try {
    const url = place.DATABASE_URL;
    database = new Kysely<Tables>({ dialect: url ? postgresDialect(url) : sqliteDialect(place) });
    await migrate(database);
    return database;
  } catch (cause) {
    await database?.destroy();
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(`Could not open ${dataPlaceOf(place)}: ${message || code}`, { cause });
  }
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
