import type { Solve } from '@cube-timer/shared/records';
import type { Row } from '../../storage';
import { FakeClock } from '../../testing';
import { MemoryBackend } from './memory-backend';
import { syncingDevice, type SyncingDevice } from './syncing-device';

/** Two devices on one account. `wire.transport` can be replaced, to interfere with the phone. */
export async function twoDevices(backend = new MemoryBackend()) {
  const wire = { transport: backend.transport, pause: async () => {} };
  const phone = await syncingDevice((request) => wire.transport(request), {
    pause: () => wire.pause(),
  });
  const tablet = await syncingDevice(backend.transport, { clock: new FakeClock(1.9e12) });
  await phone.join('signup', 'cuber');
  await tablet.join('signin', 'cuber');
  const syncBoth = async () => {
    for (const device of [phone, tablet, phone]) await device.client.sync();
  };
  /** Runs `work` once, between the server's answer to the phone and its arrival. */
  const beforeReply = (work: () => Promise<unknown>) => {
    wire.transport = async (request) => {
      wire.transport = backend.transport;
      const reply = await backend.transport(request);
      await work();
      return reply;
    };
  };
  return { backend, wire, phone, tablet, syncBoth, beforeReply };
}

export const addSolves = ({ records }: SyncingDevice, solves: Solve[]) =>
  records.commit(() => solves.map((record): Row => ({ type: 'solve', record, unsent: true })));
export const solveCount = ({ records }: SyncingDevice) => records.list('solve').length;
