import { RECORD_SCHEMAS } from '@cube-timer/shared/records';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { FIRST_SESSION_ID, firstRows } from '../storage';
import { openedDevice, sampleHistory, sampleSolve } from '../testing';
import { formatResult } from '../results';
import {
  IMPORT_MAX_BYTES,
  bringBackSolves,
  finishSteps,
  mergeImport,
  readImport,
  writeExport,
} from '.';
import { contentId } from './content-id';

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

  it('leaves out other puzzles, in new and old files, and says which', () => {
    const file = readImport(
      csTimer([csSolves(1), csSolves(2), JSON.stringify(csSolves(3)), csSolves(4), []], {
        1: { name: 7, opt: {} },
        2: { name: '2x2', opt: { scrType: '222so' } },
        3: { name: 'Old', scr: '333' },
        4: { name: 'OH', scr: '333oh' },
      }),
    );
    expect([file.sessions.map(({ name }) => name), file.solves.length]).toEqual([['7', 'Old'], 4]);
    expect(file.leftOut).toEqual([
      { name: '2x2', puzzle: '222so', solveCount: 2 },
      { name: 'OH', puzzle: '333oh', solveCount: 4 },
    ]);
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
    expect(file.leftOut).toEqual([{ name: 'Normal', puzzle: 'mega', solveCount: 1 }]);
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
    ['hello', 'not a Voice Cube Timer export'],
    ['{"a":1}', 'not a Voice Cube Timer export'],
    [csTimer([csSolves(9)]).slice(0, 90), 'cut off'],
    [csTimer([[...csSolves(1), [[0, 'fast'], '', '', 1]]]), 'Solve 2 of csTimer session “1”'],
    ['{"app":"voice-cube-timer","formatVersion":2,"records":7}', 'newer version'],
    [
      '{"app":"voice-cube-timer","formatVersion":1,"records":{"badge":[{"id":"x"}]}}',
      '“badge” list can’t be read: updatedAt',
    ],
    ['No.;Time;Comment;Scramble;Date;P.1\n1;9.00;;R;2024-01-01;9.00', 'Export to file'],
    ['Generated By csTimer on 2024-01-01\nsolves/total: 5/5', 'Export to file'],
    ['"18.07";"U2 D";"2019-08-06T11:00:23.956-07:00"', 'For backup'],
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
    expect(() => readImport('x'.repeat(IMPORT_MAX_BYTES + 1))).toThrow('100 MB');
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
    expect([deletedHere, records.list('solve'), records.list('session')]).toEqual([
      [solve.id],
      [],
      [],
    ]);
    await bringBackSolves(records, deletedHere);
    expect([records.list('solve').length, records.list('session').length]).toEqual([1, 1]);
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
});
