import { expect, it } from 'vitest';
import { simulateHistory, withoutRevisions } from './testing';

async function failures(count: number, tamper?) {
  const found = [];
  for (let seed = 1; seed <= count; seed++) {
    const errors = await simulateHistory(seed, tamper);
    if (errors.length > 0) found.push(`seed ${seed}: ${errors[0]}`);
  }
  return found;
}

it('loses no record or edit, and converges, in 200 random histories', async () => {
  expect(await failures(200)).toEqual([]);
});

it('finds the losses of a protocol that has no revisions', async () => {
  expect((await failures(30, withoutRevisions)).length).toBeGreaterThan(0);
});
