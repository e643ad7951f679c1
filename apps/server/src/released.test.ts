import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { syncingDevice } from '@cube-timer/core/sync/testing';
import { SYNCED_TYPES, tombstoneOf } from '@cube-timer/shared/record-types';
import { expect, it } from 'vitest';
import { scratchFolder, sqliteBytes, testServer } from './testing/harness.test.support';

const RELEASED = join(import.meta.dirname, '../../../packages/core/src/testing/released');

it('opens the first release’s database whole, less what its tombstones held', async () => {
  const folder = scratchFolder();
  copyFileSync(join(RELEASED, 'sync.sqlite'), join(folder, 'sync.sqlite'));
  expect(sqliteBytes(folder)).toContain('A deleted note');
  const { transport } = await testServer({ DATA_DIR: folder });
  expect(sqliteBytes(folder).includes('A deleted note')).toBe(false);

  const { records, join: enter, client } = await syncingDevice(transport);
  await enter('signin', 'cuber');
  await client.sync();
  const { rows } = JSON.parse(readFileSync(join(RELEASED, 'device.json'), 'utf8'));
  const synced = rows.filter(({ type, unsent }) => SYNCED_TYPES.includes(type) && !unsent);
  expect(synced).toHaveLength(16);
  expect(synced.map(({ type, record }) => records.find(type, record.id))).toEqual(
    synced.map(({ type, record }) => (record.deleted ? tombstoneOf(type, record) : record)),
  );
});
