import { Migrator, sql, type ColumnDefinitionBuilder, type Migration } from 'kysely';
import type { Store } from './tables';

type Column = ColumnDefinitionBuilder;

const required = (column: Column): Column => column.notNull();
const counter = (column: Column): Column => column.notNull().defaultTo(0);
const owner = (column: Column): Column =>
  column.notNull().references('accounts.id').onDelete('cascade');

// They run in the order of their names. Add new ones; never change one that has been released.
const MIGRATIONS: Record<string, Migration> = {
  '001-accounts-and-records': {
    async up({ schema }) {
      await schema
        .createTable('accounts')
        .addColumn('id', 'text', (column) => column.primaryKey())
        .addColumn('username', 'text', (column) => column.notNull().unique())
        .addColumn('password_hash', 'text', required)
        .addColumn('last_seq', 'bigint', counter)
        .addColumn('last_mark', 'text')
        .addColumn('record_count', 'integer', counter)
        .execute();
      await schema
        .createTable('tokens')
        .addColumn('hash', 'text', (column) => column.primaryKey())
        .addColumn('account_id', 'text', owner)
        .addColumn('used_at', 'bigint', required)
        .execute();
      await schema.createIndex('tokens_by_account').on('tokens').column('account_id').execute();
      await schema
        .createTable('records')
        .addColumn('account_id', 'text', owner)
        .addColumn('key', 'text', required)
        .addColumn('updated_at', 'bigint', required)
        .addColumn('seq', 'bigint', required)
        .addColumn('json', 'text', required)
        .addPrimaryKeyConstraint('records_by_key', ['account_id', 'key'])
        .addUniqueConstraint('records_by_seq', ['account_id', 'seq'])
        .execute();
      await schema
        .createTable('marks')
        .addColumn('account_id', 'text', owner)
        .addColumn('mark', 'text', required)
        .addColumn('made_at', 'bigint', required)
        .addPrimaryKeyConstraint('marks_by_account', ['account_id', 'mark'])
        .execute();
      await schema.createIndex('marks_by_age').on('marks').column('made_at').execute();
      await schema
        .createTable('failures')
        .addColumn('username', 'text', required)
        .addColumn('source', 'text', required)
        .addColumn('count', 'integer', required)
        .addColumn('failed_at', 'bigint', required)
        .addPrimaryKeyConstraint('failures_by_name', ['username', 'source'])
        .execute();
    },
  },
  '002-sizes-and-blank-tombstones': {
    async up(db) {
      await db.schema.alterTable('accounts').addColumn('size_bytes', 'bigint', counter).execute();
      await db.schema.alterTable('records').addColumn('blank_at', 'bigint').execute();
      await sql`create index records_to_blank on records (account_id, blank_at)
        where blank_at is not null`.execute(db);
      await sql`update accounts set size_bytes = (select coalesce(sum(octet_length(json)), 0)
        from records where account_id = accounts.id)`.execute(db);
      await sql`update records set blank_at = 0 where json like '%"deleted":true%'`.execute(db);
    },
  },
};

/** Resolves with whether there was anything to do. */
export async function migrate(db: Store): Promise<boolean> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error, results = [] } = await migrator.migrateToLatest();
  if (!error) return results.length > 0;
  const fromNewerServer = /previously executed migration .* is missing/.test(String(error));
  throw fromNewerServer ? new Error('It was written by a newer version of the server.') : error;
}
