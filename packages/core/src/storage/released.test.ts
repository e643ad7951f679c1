import { tombstoneOf } from '@cube-timer/shared/record-types';
import { RECORD_SCHEMAS } from '@cube-timer/shared/records';
import { describe, expect, it } from 'vitest';
import { fromWire, toWire } from '../sync/wire';
import { MemoryKeyValueStore, openedDevice } from '../testing';
import released from '../testing/released/device.json';
import releasedExport from '../testing/released/export.json';
import { finishSteps, mergeImport, readImport, writeExport } from '../transfer';
import { RECORD_TYPES, STORAGE_FORMAT_VERSION } from '.';

const releasedDisk = () => new MemoryKeyValueStore(new Map(Object.entries(released.texts)));
const releasedDisks = () => ({ primary: releasedDisk(), spare: releasedDisk() });
const byKey = (rows) => new Map(rows.map((row) => [`${row.type}/${row.record.id}`, row]));
const allRows = ({ records }) => byKey(RECORD_TYPES.flatMap((type) => records.rows(type)));
const exportOf = ({ records }) => finishSteps(writeExport(records, 0)).join('');

const WHOLE_DEVICE = byKey(
  released.rows.map((row) =>
    row.record.deleted ? { ...row, record: tombstoneOf(row.type, row.record) } : row,
  ),
);

describe('a device of the first release', () => {
  it('opens whole, and keeps nothing of what was deleted in either copy', async () => {
    const device = await openedDevice(releasedDisks());
    await device.records.flushed();
    expect(allRows(device)).toEqual(WHOLE_DEVICE);
    expect(device.errors).toEqual([]);
    expect(Object.values(released.texts).join()).toContain('A deleted note');
    expect([...device.primary.texts.values()].join()).not.toContain('A deleted');
    expect(device.spare.texts).toEqual(device.primary.texts);
    expect(allRows(await openedDevice(device))).toEqual(WHOLE_DEVICE);
  });

  it('has the new marker in both copies before either has a new row', async () => {
    const disks = releasedDisks();
    const written = [];
    for (const { texts } of Object.values(disks)) {
      texts.set = (key, text) => (written.push(key), Map.prototype.set.call(texts, key, text));
    }
    await (await openedDevice(disks)).records.flushed();
    expect(written.slice(0, 3)).toEqual(['format', 'format', expect.stringContaining('.')]);
    expect(disks.spare.texts.get('format')).toBe(String(STORAGE_FORMAT_VERSION));
  });

  it('opens whole through a kill or a full disk at any write, and again afterwards', async () => {
    for (let primaryWrites = 0; primaryWrites < 7; primaryWrites++) {
      for (let spareWrites = 0; spareWrites < 7; spareWrites++) {
        const disks = releasedDisks();
        disks.primary.writesLeft = primaryWrites;
        disks.spare.writesLeft = spareWrites;
        const stopped = await openedDevice(disks);
        await stopped.records.flushed();
        expect(allRows(stopped)).toEqual(WHOLE_DEVICE);
        for (const disk of Object.values(disks)) {
          if (disk.texts.get('format') === '1') expect(disk.texts).toEqual(releasedDisk().texts);
          disk.writesLeft = Infinity;
        }
        expect(allRows(await openedDevice(disks))).toEqual(WHOLE_DEVICE);
      }
    }
  });

  it('comes back whole from its second copy alone', async () => {
    expect(allRows(await openedDevice({ spare: releasedDisk() }))).toEqual(WHOLE_DEVICE);
  });
});

it('imports an export of the first release whole', async () => {
  const { records } = await openedDevice();
  await mergeImport(records, readImport(JSON.stringify(releasedExport)));
  for (const [type, exported] of Object.entries(releasedExport.records)) {
    expect(records.list(type)).toHaveLength(exported.length);
    for (const { updatedAt: _, ...fields } of exported)
      expect(records.get(type, fields.id)).toMatchObject(fields);
  }
});

it.each(Object.keys(releasedExport.records))(
  'keeps an unknown field of a %s through a save, a restart, sync, export and import',
  async (type) => {
    const later = { added: ['by a newer app'] };
    const known = releasedExport.records[type][0];
    const first = await openedDevice();
    await first.records.save(type, RECORD_SCHEMAS[type].parse({ ...known, later }));
    await first.records.save(type, known);

    const restarted = await openedDevice(first);
    const row = restarted.records.row(type, known.id);
    expect(row.record.later).toEqual(later);
    if (row.unsent) expect(fromWire(toWire(row)).record).toEqual(row.record);

    const { records } = await openedDevice();
    await mergeImport(records, readImport(exportOf(restarted)));
    expect(records.get(type, known.id).later).toEqual(later);
  },
);
