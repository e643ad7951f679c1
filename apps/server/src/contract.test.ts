import { MemoryBackend } from '@cube-timer/core/sync/testing';
import { describe } from 'vitest';
import { contractSuite } from './testing/contract.test.support';
import { databaseSuite } from './testing/database.test.support';
import { scratchFolder, testServer } from './testing/harness.test.support';

describe('the in-memory stand-in', () => {
  contractSuite(async (maxRecords) => new MemoryBackend(maxRecords).transport);
});

describe('the server on SQLite', () => {
  contractSuite(
    async (maxRecords) => (await testServer({ MAX_RECORDS: `${maxRecords}` })).transport,
  );
  databaseSuite(() => ({ DATA_DIR: scratchFolder() }));
});
