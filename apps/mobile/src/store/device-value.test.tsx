import { RELEASED_DEVICE as released } from '@cube-timer/core/testing/released';
import { readdirSync } from 'node:fs';
import { primaryDisk } from '../lib/storage/disks';
import { records } from './records';

const mockHandles = new Map();
jest.mock('./device-value', () => ({
  deviceValue(id, ...rest) {
    mockHandles.set(id, jest.requireActual('./device-value').deviceValue(id, ...rest));
    return mockHandles.get(id);
  },
}));

beforeAll(async () => {
  for (const file of readdirSync(__dirname))
    if (/^[a-z-]+\.ts$/.test(file)) jest.requireActual(`./${file}`);
  await primaryDisk.update([], () => Object.entries(released.texts));
  await records.open();
  await records.loadHistory();
});

it('reads the device values of the first release as they were stored', () => {
  const stored = released.rows
    .filter(({ type, record }) => type === 'device' && mockHandles.has(record.id))
    .map(({ record }) => record);
  expect(stored.length).toBeGreaterThan(15);
  expect(stored.map(({ id }) => ({ id, value: mockHandles.get(id).get() }))).toMatchObject(
    stored.map(({ id, value }) => ({ id, value })),
  );
});

it('reads every device value as its default when it holds nonsense', async () => {
  const values = () => [...mockHandles].map(([id, handle]) => [id, handle.get()]);
  await records.erase();
  const defaults = values();
  await records.commit(() =>
    [...mockHandles.keys()].map((id) => records.edited('device', { id, value: [[]] })),
  );
  expect(values()).toEqual(defaults);
});
