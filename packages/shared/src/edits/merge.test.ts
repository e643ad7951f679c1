import { expect, it } from 'vitest';
import { mergeVersions, withEdits } from '.';

it('keeps splits adding up when one device corrects a time and another re-picks its Checks', () => {
  const saved = { id: 's', updatedAt: 1, deleted: false, timeMs: 10, note: '' };
  const solve = { ...saved, splitsMs: [1, 1, 1, 7], splitsDoubtful: true };
  const edit = (updatedAt, fields) => withEdits({ ...solve, ...fields, updatedAt }, solve);
  const corrected = edit(3, { timeMs: 12, splitsMs: [1, 1, 1, 9] });
  const repicked = edit(5, { splitsMs: [1, 5, 2, 2], splitsDoubtful: false, note: 'Lock-up' });
  for (const merged of [mergeVersions(corrected, repicked), mergeVersions(repicked, corrected)]) {
    expect(merged).toMatchObject({
      timeMs: 12,
      splitsMs: [1, 1, 1, 9],
      splitsDoubtful: true,
      note: 'Lock-up',
    });
    expect(mergeVersions(repicked, merged)).toBe(merged);
  }
});
