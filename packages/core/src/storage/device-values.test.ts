import { expect, it } from 'vitest';
import { openedDevice } from '../testing';
import { deviceValueIn, parse } from '.';

const options = parse.object({
  speed: parse.between(0.25, 4),
  mode: parse.nullable(parse.oneOf(['tap', 'voice'])),
  pages: parse.map(parse.number),
  cases: parse.list(parse.string),
  aloud: parse.optional(parse.boolean),
});
const sound = { speed: 1, mode: null, pages: { cross: 2 }, cases: ['oll-1'] };

async function storedAndRead(value) {
  const { records } = await openedDevice();
  await records.save('device', { id: 'options', value });
  return [1, 2].map(() => deviceValueIn(records, 'options', options));
}

it('reads a sound value as one lasting object, with the fields that it doesn’t know', async () => {
  const [first, second] = await storedAndRead({ ...sound, later: [1] });
  expect(first).toStrictEqual({ ...sound, later: [1] });
  expect(second).toBe(first);
});

it.each([
  null,
  'fast',
  [],
  { ...sound, speed: 0 },
  { ...sound, speed: '1' },
  { ...sound, mode: 'smart-cube' },
  { ...sound, pages: [2] },
  { ...sound, cases: [1] },
  { ...sound, cases: undefined },
  { ...sound, aloud: 1 },
])('counts %j as unset', async (value) => {
  expect(await storedAndRead(value)).toEqual([undefined, undefined]);
});
