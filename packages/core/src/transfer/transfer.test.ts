import { RECORD_SCHEMAS } from '@cube-timer/shared/records';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { FIRST_SESSION_ID, firstRows } from '../storage';
import { openedDevice, sampleHistory, sampleSolve } from '../testing';
import { formatResult } from '../results';
import {
  FILE_MAX_BYTES,
  bringBackSolves,
  finishSteps,
  mergeImport,
  previewImport,
  readImport,
  writeExport,
  writeExportFiles,
} from '.';
import { contentId } from './content-id';
import { isExportDue } from './export-reminder';

const TYPES = Object.keys(RECORD_SCHEMAS);
const TWISTY_HEADER = 'Puzzle,Category,Time(millis),Date(millis),Scramble,Penalty,Comment\n';
const twisty = (...rows) =>
  TWISTY_HEADER + rows.map((fields) => `"${fields.join('";"')}"\n`).join('');
const csTimer = (sessions, data = {}) =>
  JSON.stringify(
    {
      ...Object.fromEntries(sessions.map((solves, index) => [`session${index + 1}`, solves])),
      properties: { sessionData: JSON.stringify(data) },
    },
    null,
    1,
  );
const csSolves = (count) =>
  Array.from({ length: count }, (_, i) => [[0, 9000 + i], 'R U', '', 1_700_000_000 + i]);
const exportOf = (records) => finishSteps(writeExport(records, 1)).join('');
const everything = (records) =>
  TYPES.map((type) => [...records.list(type)].sort((a, b) => a.id.localeCompare(b.id)));

async function onboarded(solves = []) {
  const device = await openedDevice();
  await device.records.commit(() => [
    ...firstRows({}, 5),
    ...solves.map((record) => ({ type: 'solve', record, unsent: false })),
  ]);
  return device;
}

describe('our own export', () => {
  const text = (maxLength) => fc.string({ unit: 'binary', minLength: 1, maxLength: maxLength / 2 });
  const day = fc.constantFrom('2026-03-29', '2027-01-06');
  const stamp = fc.nat();
  const drafts = {
    session: fc.record({ name: text(40), createdAt: stamp }),
    solve: fc
      .record({
        note: text(200),
        timeMs: fc.nat(),
        penalty: fc.constantFrom('none', 'plus2', 'dnf'),
        createdAt: stamp,
      })
      .map((fields) => sampleSolve(0, fields)),
    algProgress: fc.record({
      caseId: text(20),
      status: fc.constant('known'),
      setByHand: fc.record({ status: fc.constant('known'), at: stamp }),
      userAlg: fc.option(text(40)),
      attempts: fc.nat(),
      successes: fc.nat(),
      lastDrilledAt: stamp,
      nextDueAt: day,
    }),
    drillAttempt: fc.record({
      caseId: text(20),
      correct: fc.boolean(),
      timeMs: fc.option(fc.nat()),
      at: stamp,
      day,
    }),
    lessonProgress: fc.record({ lessonId: text(20), completed: fc.boolean() }),
    badge: fc.record({ earnedAt: stamp }),
    routinePlan: fc.record({
      date: day,
      goalMs: fc.nat(),
      weakestStage: fc.constant('f2l'),
      blocks: fc.constant([]),
      completedBlocks: fc.nat(5),
    }),
  };

  it('gives back every record of every type after an erase', async () => {
    const lists = fc.record(
      Object.fromEntries(
        Object.entries(drafts).map(([type, draft]) => [type, fc.array(draft, { minLength: 1 })]),
      ),
    );
    await fc.assert(
      fc.asyncProperty(lists, fc.boolean(), async (byType, editsProfile) => {
        const { records } = await openedDevice();
        await records.commit(() => firstRows({ level: 'subGoal', goalMs: 20_000 }, 1));
        await records.commit(() =>
          Object.entries(byType).flatMap(([type, list]) =>
            list.map((draft, i) => records.edited(type, { ...draft, id: `r${i}` })),
          ),
        );
        if (editsProfile) await records.edit('profile', 'profile', { theme: 'dark' });
        const before = everything(records);
        const file = exportOf(records);
        await records.erase();
        await records.commit(() => firstRows({}, 99));
        await mergeImport(records, readImport(file));
        expect(everything(records)).toEqual(before);
        expect(before.every((list) => list.length > 0)).toBe(true);
      }),
      { numRuns: 40 },
    );
  });

  it('holds neither deleted records nor device values', async () => {
    const { records } = await onboarded([sampleSolve(0, { note: 'private', deleted: true })]);
    await records.save('device', { id: 'account', value: 'private' });
    expect(exportOf(records)).not.toContain('private');
  });

  it('keeps fields that this version doesn’t know', async () => {
    const solve = sampleSolve(0, { cube: { model: 'RS3M' } });
    const { records } = await onboarded();
    await mergeImport(records, readImport(exportOf((await onboarded([solve])).records)));
    expect(JSON.parse(exportOf(records)).records.solve).toEqual([solve]);
  });

  it('names a bad field in a user’s words', async () => {
    const text = exportOf((await onboarded([sampleSolve(0)])).records);
    expect(() => readImport(text.replace('"timeMs":20000', '"timeMs":"fast"'))).toThrow(
      'The export’s solve number 1 can’t be read: its time is “fast”, which isn’t a number.',
    );
  });

  it('is shared out among files that are each under the limit of an import', async () => {
    const solves = sampleHistory(100).map((solve) => ({ ...solve, note: '速'.repeat(200) }));
    const from = await onboarded(solves);
    const files = finishSteps(writeExportFiles(from.records, 1, 40_000)).map((f) => f.join(''));
    const { records } = await onboarded();
    for (const text of files) await mergeImport(records, readImport(text));
    expect(files.map((text) => Buffer.byteLength(text) <= 40_000)).toEqual(Array(4).fill(true));
    expect(everything(records)).toEqual(everything(from.records));
  });

  it('restores settings, and keeps those chosen here', async () => {
    const from = (await onboarded()).records;
    await from.edit('profile', 'profile', { goalMs: 18_000, theme: 'light', inspection: false });
    await from.save('device', { id: 'routine-minutes', value: 35 });
    await from.save('device', { id: 'drill-timing', value: 'tap' });
    await from.save('device', { id: 'lesson-places', value: { turns: 2, prime: 3 } });
    const { records } = await openedDevice();
    await records.commit(() => firstRows({ level: 'never' }, 5));
    await records.edit('profile', 'profile', { theme: 'dark' });
    await records.edit('profile', 'profile', { theme: 'system' });
    await records.save('device', { id: 'drill-timing', value: 'off' });
    await records.save('device', { id: 'lesson-places', value: { turns: 1 } });
    const file = readImport(exportOf(from).replace('"device":{', '"device":{"serverUrl":"x",'));
    await mergeImport(records, file);
    expect(records.list('profile')).toMatchObject([
      { level: 'never', theme: 'system', goalMs: 18_000, inspection: false },
    ]);
    expect(Object.fromEntries(records.list('device').map(({ id, value }) => [id, value]))).toEqual({
      'routine-minutes': 35,
      'drill-timing': 'off',
      'lesson-places': { turns: 1, prime: 3 },
    });
    expect((await mergeImport(records, file)).otherRecords).toBe(0);
  });

  it('is due after each 500 solves', async () => {
    const solves = sampleHistory(700);
    const { sessionSolves } = await onboarded(solves);
    expect([199, 200].map((last) => isExportDue(sessionSolves, solves[last].order))).toEqual([
      true,
      false,
    ]);
  });

  it('reads back a history longer than one step, in order', async () => {
    const solves = sampleHistory(10_001);
    expect(readImport(exportOf((await onboarded(solves)).records)).solves).toEqual(solves);
  });
});

describe('a csTimer export', () => {
  it('keeps penalties, comments, dates, splits and the order of the file', () => {
    const { solves } = readImport(
      csTimer([
        [
          [[0, 12576, 10255, 7199, 871], 'R', 'a "b"\nc', 1_700_000_100],
          [[2000, 12340], 'U', '', 1_700_000_100],
          [[-1, 9000, 4000], 'F', '', 1_600_000_000, ['extra']],
          [[4000, 10_000], 'D', ''],
        ],
      ]),
    );
    expect(solves.map(formatResult)).toEqual(['12.57', '14.34', 'DNF (9.00)', '14.00']);
    expect(solves[0]).toMatchObject({
      mode: 'tap',
      splitsMs: [871, 6328, 3056, 2321],
      note: 'a "b"\nc',
      createdAt: 1_700_000_100_000,
    });
    expect(solves.map(({ order }) => order - solves[0].order)).toEqual([0, 1, 2, 3]);
    for (const solve of solves) RECORD_SCHEMAS.solve.parse(solve);
  });

  it('leaves out other puzzles, in new and old files, and takes one-handed as practice', () => {
    const file = readImport(
      csTimer([csSolves(1), csSolves(2), JSON.stringify(csSolves(3)), csSolves(4), []], {
        1: { name: 7, opt: {} },
        2: { name: '2x2', opt: { scrType: '222so' } },
        3: { name: 'Old', scr: '333' },
        4: { name: 'OH', scr: '333oh' },
      }),
    );
    expect(file.sessions).toMatchObject([{ name: '7' }, { name: 'Old' }, { practice: true }]);
    expect(file.solves).toHaveLength(8);
    expect(file.leftOut).toEqual([{ name: '2x2', solveCount: 2 }]);
  });

  it('keeps solves that are alike in every way, and cuts a long comment between characters', () => {
    const twin = [[0, 9000], '', `${'x'.repeat(199)}😀`, 1];
    const file = readImport(csTimer([[twin, twin, twin]]));
    expect([
      new Set(file.solves.map(({ id }) => id)).size,
      file.cutNotes,
      file.solves[0].note,
    ]).toEqual([3, 3, 'x'.repeat(199)]);
  });

  it('makes ids that never change and don’t collide', () => {
    expect(contentId('R U', 1_700_000_000_000, 9000)).toMatchInlineSnapshot(
      `"f3693401-8636-84c2-affe-acfcdbdf22f3"`,
    );
    expect(
      new Set(
        Array.from({ length: 200_000 }, (_, i) =>
          contentId('R', i * 1000, 9000 + (i % 7)).slice(0, 18),
        ),
      ).size,
    ).toBe(200_000);
  });
});

describe('a Twisty Timer backup', () => {
  it('counts a +2 once', () => {
    const [solve] = readImport(
      twisty(['333', 'Normal', 14340, 1_600_000_000_000, 'R', 1, '']),
    ).solves;
    expect([solve.timeMs, solve.penalty, formatResult(solve)]).toEqual([12_340, 'plus2', '14.34']);
  });

  it('makes a session of each 3×3 category, and reads comments that aren’t escaped', () => {
    const note = 'said "wow"\n\n333 is fun; "a";"b"\nend"';
    const file = readImport(
      twisty(
        ['333', 'Normal', 9000, 1, 'R', 0, note],
        ['mega', 'Normal', 9000, 2, 'R++\nD--', 0, ''],
        ['333', 'OH', 9000, 3, 'U', 2, '""'],
      ),
    );
    expect(file.sessions.map(({ name }) => name)).toEqual(['Normal', 'OH']);
    expect(file.solves).toMatchObject([{ note }, { penalty: 'dnf', note: '""' }]);
    expect(file.leftOut).toEqual([{ name: 'Normal (mega)', solveCount: 1 }]);
  });

  it('reads the same after a spreadsheet has saved it', () => {
    const clean = twisty(
      ['333', 'Normal', 9000, 1, 'R U', 0, 'a, "b"'],
      ['333', 'Normal', 9500, 2, '', 0, ''],
    );
    expect(
      readImport(
        `${TWISTY_HEADER}333,Normal,9000,1,R U,0,"a, ""b"""\n333,Normal,9500,2,,0,\n,,,,,,\n`,
      ),
    ).toEqual(readImport(clean));
  });

  it('reads the same with an empty extra column and spaces after the separators', () => {
    const resaved = `${TWISTY_HEADER.trim()};\n333; Normal ; 9000; 1; R U; 0; fine;\n`;
    expect(readImport(resaved)).toEqual(
      readImport(twisty(['333', 'Normal', 9000, 1, 'R U', 0, 'fine'])),
    );
  });

  it('refuses a file that is cut off anywhere inside a row', () => {
    const whole = twisty(
      ['333', 'Normal', 9000, 1, 'R', 0, ''],
      ['333', 'Normal', 9500, 2, 'U', 0, 'nice'],
    );
    const lastRowAt = whole.lastIndexOf('"333"');
    for (let end = lastRowAt + 2; end < whole.length - 1; end++) {
      expect(() => readImport(whole.slice(0, end)), whole.slice(lastRowAt, end)).toThrow('cut off');
    }
  });
});

describe('any file', () => {
  it.each([
    ['a byte-order mark', (text) => `\ufeff${text}`],
    ['Windows line ends', (text) => text.replaceAll('\n', '\r\n')],
    ['a trailing blank line', (text) => `${text}\n\n`],
  ])('reads the same with %s', async (_, resave) => {
    const ours = exportOf((await onboarded(sampleHistory(3))).records);
    for (const clean of [
      ours,
      csTimer([csSolves(3)]),
      twisty(
        ['333', 'Normal', 9000, 1, 'R', 0, 'two\nlines'],
        ['333', 'Normal', 9000, 2, 'R', 0, ''],
      ),
    ]) {
      expect(readImport(resave(clean))).toEqual(readImport(clean));
    }
  });

  it.each([
    ['', 'empty'],
    ['hello', 'not an export from'],
    ['{"a":1}', 'not an export from'],
    [csTimer([csSolves(9)]).slice(0, 90), 'cut off'],
    [
      csTimer([[...csSolves(1), [[0, 'fast'], '', '', 1]]]),
      'Solve 2 of csTimer session “1” can’t be read: its time isn’t a number',
    ],
    ['{"app":"voice-cube-timer","formatVersion":2,"records":7}', 'newer version'],
    [
      '{"app":"voice-cube-timer","formatVersion":1,"records":{"badge":[{"id":"x"}]}}',
      'badge number 1 can’t be read: its date of last change is missing',
    ],
    ['Generated By csTimer on 2024-01-01\nsolves/total: 5/5', 'Export to file'],
    [
      twisty(
        ['333', 'Normal', 9000, 1, 'R', 0, ''],
        ['333', 'Normal', '9,5', 2, 'R', 0, ''],
        ['333', 'Normal', 9000, 3, 'R', 0, ''],
      ),
      'Line 3',
    ],
    [twisty(['333', 'Normal', 9000, 1, 'R', 7, '']), 'unknown penalty 7'],
    [`${TWISTY_HEADER}333;Normal;9000;1.56511E+12;R;0;`, 'a spreadsheet has rounded'],
    [Buffer.from('\ufeff{"session1":[]}', 'utf16le').toString(), 'UTF-16'],
  ])('names the cause when it can’t be read (%#)', (text, cause) => {
    expect(() => readImport(text)).toThrow(cause);
  });

  it('is refused past the size limit', () => {
    expect(() => readImport('x'.repeat(FILE_MAX_BYTES + 1))).toThrow('250 MB');
  });
});

describe('merging', () => {
  it('adds 50 solves to 210, and the same file again changes nothing', async () => {
    const { records, primary } = await onboarded(sampleHistory(210));
    const file = readImport(csTimer([csSolves(50)]));
    expect([...(await mergeImport(records, file)).addedBySession]).toEqual([
      [file.sessions[0].id, 50],
    ]);
    const stored = new Map(primary.texts);
    expect(await mergeImport(records, file)).toMatchObject({
      knownSolves: 50,
      addedBySession: new Map(),
    });
    await mergeImport(records, readImport(exportOf(records)));
    expect([records.list('solve').length, primary.texts]).toEqual([260, stored]);
  });

  it('keeps an edit made here since the export', async () => {
    const solve = sampleSolve(0);
    const { records } = await onboarded([solve]);
    const file = readImport(exportOf(records));
    await records.edit('solve', solve.id, { penalty: 'dnf' });
    await mergeImport(records, file);
    expect(records.get('solve', solve.id).penalty).toBe('dnf');
  });

  it('offers solves that were deleted here, and brings them back with their session', async () => {
    const solve = sampleSolve(0);
    const { records } = await onboarded([solve]);
    const file = readImport(exportOf(records));
    await records.edit('solve', solve.id, { deleted: true });
    await records.edit('session', FIRST_SESSION_ID, { deleted: true });
    const { deletedHere } = await mergeImport(records, file);
    expect([deletedHere.solves, records.list('solve'), records.list('session')]).toEqual([
      [solve],
      [],
      [],
    ]);
    await bringBackSolves(records, deletedHere);
    expect(records.list('solve')).toMatchObject([{ timeMs: 20_000, scramble: solve.scramble }]);
    expect(records.list('session')).toMatchObject([{ name: 'Main' }]);
  });

  it('adds a later export’s new solves to the same session, even after a rename', async () => {
    const { records, sessionSolves } = await onboarded();
    const first = readImport(csTimer([csSolves(5)], { 1: { name: 'Before' } }));
    await mergeImport(records, first);
    await mergeImport(records, readImport(csTimer([csSolves(8)], { 1: { name: 'After' } })));
    expect([
      sessionSolves.of(first.sessions[0].id).solves.length,
      records.list('session').length,
    ]).toEqual([8, 2]);
  });

  it('makes two sessions of two files’ sessions named “1”', async () => {
    const { records } = await openedDevice();
    for (const part of [csSolves(3), csSolves(6).slice(3)])
      await mergeImport(records, readImport(csTimer([part])));
    expect(records.list('session').map(({ name }) => name)).toEqual(['1', '1']);
  });

  it('follows the roles chosen in the preview, and remembers them', async () => {
    const { records } = await openedDevice();
    const parts = [0, 2, 4].map((from) => csSolves(6).slice(from, from + 2));
    const file = readImport(csTimer(parts, { 2: { name: 'OH' } }));
    const preview = previewImport(records, file);
    expect(preview).toMatchObject([
      { role: 'counted', solveCount: 2, newCount: 2, bestMs: 9000 },
      { role: 'practice' },
      { role: 'counted' },
    ]);
    const roles = ['practice', 'counted', 'leftOut'];
    await mergeImport(
      records,
      file,
      undefined,
      preview.map(({ id }, i) => ({ id, role: roles[i] })),
    );
    expect(records.list('session')).toMatchObject([{ practice: true }, { practice: false }]);
    expect(previewImport(records, file).map(({ role, newCount }) => [role, newCount])).toEqual([
      ['practice', 0],
      ['counted', 0],
      ['counted', 2],
    ]);
  });

  it('adds nothing to what the first release imported, and takes away its false bests', async () => {
    const { records } = await openedDevice();
    const entries = [15_000, 80, 1900].map((ms, i) => [[0, ms], 'R U', '', 1_700_000_000 + i]);
    const names = ['1', '1', 'pll'];
    const sessionId = (name) => contentId(`csTimer session ${name}`);
    await records.commit(() => [
      ...['1', 'pll'].map((name) =>
        records.edited('session', { id: sessionId(name), name, createdAt: 1 }),
      ),
      ...entries.map(([[, timeMs], scramble, , at], i) => {
        const id = contentId(scramble, at * 1000, timeMs);
        const fields = { id, timeMs, createdAt: at * 1000, sessionId: sessionId(names[i]) };
        return { type: 'solve', record: sampleSolve(i, fields), unsent: false };
      }),
    ]);
    const file = readImport(
      csTimer([entries.slice(0, 2), entries.slice(2)], { 2: { name: 'pll' } }),
    );
    await mergeImport(records, file);
    expect(records.list('session').map(({ practice }) => practice)).toEqual([undefined, true]);
    expect(records.list('solve').map(({ doubtful }) => doubtful)).toEqual([undefined, true, true]);
  });

  it('knows a solve again in the same timer’s CSV, where its time is cut', async () => {
    const { records } = await openedDevice();
    const at = new Date(2024, 0, 2, 3, 4, 5) / 1000;
    await mergeImport(records, readImport(csTimer([[[[0, 12_345], 'R U', '', at]]])));
    const csv = 'No.;Time;Comment;Scramble;Date;P.1\n1;12.34;;R U;2024-01-02 03:04:05;12.34';
    expect((await mergeImport(records, readImport(csv))).knownSolves).toBe(1);
  });
});
