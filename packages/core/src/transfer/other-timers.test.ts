import { describe, expect, it } from 'vitest';
import { randomScramble } from '../cube';
import { formatResult, hasDate } from '../results';
import { seededRandom } from '../testing';
import { finishSteps, readImport, readImportInSteps } from '.';
import { scrambleKind } from './scramble-kind';

const random = seededRandom(3);
const FULL = "D2 F U2 R2 B' L2 F D2 B R2 U' L' D B2 R F' U L2 D' R";
const POCKET = "F R' U2 F' R U' R2 F U R' U'";
const BIG = `${FULL} Rw2 Uw2 F Fw2 L' U Rw2 B Uw' D Fw R2 Rw' U2 Fw' Uw L Rw`;
// Two algorithms for the last layer.
const LAST_LAYER = "R2 B2 R F R' B2 R F' R U L' U' L U' L' U2 L";

let clock = 1_700_000_000;
const entry = (ms, scramble = randomScramble(random)) => [[0, ms], scramble, '', (clock += 60)];
const around = (ms, count) => Array.from({ length: count }, (_, i) => entry(ms + (i % 7) * 300));
const csTimer = (...sessions) =>
  readImport(
    JSON.stringify({
      ...Object.fromEntries(sessions.map(([, , solves], i) => [`session${i + 1}`, solves])),
      properties: {
        sessionData: JSON.stringify(
          Object.fromEntries(
            sessions.map(([name, scrType], i) => [
              i + 1,
              { name, opt: scrType ? { scrType } : [] },
            ]),
          ),
        ),
      },
    }),
  );
const doubted = ({ solves }) => solves.filter((s) => s.doubtful).map(({ timeMs }) => timeMs);
const practice = ({ sessions }) => sessions.filter((s) => s.practice).map(({ name }) => name);

it.each([
  [FULL, 'full'],
  [` ${FULL.replaceAll(' ', '  ')} x2 y`, 'full'],
  [`${FULL} Rw' Uw`, 'special'],
  [`R' U' F ${FULL} R' U' F`, 'special'],
  ["R U2 R' U R2 U' R U2 R' U' R2 U", 'special'],
  [POCKET, 'other'],
  [BIG, 'other'],
  ["U L' B R' U' B L R l' u", 'other'],
  ["R L' U B' R' U L B'", 'other'],
  ['UR3+ DR2- DL0+ UL5- U1+ y2 ALL4+', 'other'],
  ["R++ D-- R-- D++ U'\nR-- D++ U", 'other'],
  ['(1,0)/ (-3,3)/ (0,-1)/', 'other'],
  [`1) ${FULL}\n2) ${FULL}`, 'other'],
  ['', 'unclear'],
  ["R U R' U'", 'unclear'],
])('judges the scramble %j as %s', (scramble, kind) => {
  expect(scrambleKind(scramble)).toBe(kind);
});

describe('the defaults', () => {
  it('take each 3×3 solve and no other, whatever its session’s type', () => {
    const file = csTimer(
      ['Cube', null, [entry(4000, POCKET), entry(70_000, BIG), entry(15_000), entry(16_000, '')]],
      ['Mixed', '222so', [entry(12_000), entry(4000, POCKET), entry(4100, '')]],
    );
    expect(file.solves.map(({ timeMs }) => timeMs)).toEqual([15_000, 16_000, 12_000]);
    expect([practice(file), file.leftOut.map(({ solveCount }) => solveCount)]).toEqual([
      [],
      [2, 2],
    ]);
  });

  it('doubt test taps and early stops, and not a lucky best', () => {
    const solves = [
      entry(10),
      ...around(19_000, 30),
      ...[80, 210, 5000, 11_000].map((ms) => entry(ms)),
    ];
    expect(doubted(csTimer(['1', null, solves]))).toEqual([10, 80, 210, 5000]);
  });

  it('count a session’s real solves when most of it is test taps', () => {
    const file = csTimer(['1', null, [10, 80, 210, 25_000].map((ms) => entry(ms))]);
    expect([practice(file), doubted(file)]).toEqual([[], [10, 80, 210]]);
  });

  it('doubt a trainer’s scrambles in an ordinary session', () => {
    const drills = Array.from({ length: 30 }, () => entry(9000, LAST_LAYER));
    expect(doubted(csTimer(['1', null, [...around(15_000, 40), ...drills]]))).toHaveLength(30);
  });

  it('make practice of sessions by type, name or pace', () => {
    const file = csTimer(
      ['Main', 'pll', around(15_000, 60)],
      ['Left', '333oh', around(30_000, 5)],
      ['Cases', 'zbll', around(12_000, 5)],
      ['3x3 OH', null, around(30_000, 5)],
      ['5x5', null, around(12_000, 5)],
      ['Kreuz', null, around(4000, 20)],
      ['Ecken', null, around(1200, 20)],
      ['John, all week', null, around(13_000, 5)],
    );
    expect(practice(file)).toEqual(['Left', 'Cases', '3x3 OH', '5x5', 'Kreuz', 'Ecken']);
  });

  it('count a session that is quicker because it came a year later', () => {
    const first = around(60_000, 60);
    clock += 365 * 86_400;
    expect(practice(csTimer(['Then', null, first], ['Now', null, around(18_000, 20)]))).toEqual([]);
  });
});

describe('formats', () => {
  it('reads csTimer’s names and types from before 2018, with no dates', () => {
    const file = readImport(
      JSON.stringify({
        properties: JSON.stringify({ sessionName: '{"1":"Home"}', sessionScr: '{"2":"444wca"}' }),
        session1: JSON.stringify([[[0, 21_000], FULL, '']]),
        session2: JSON.stringify([[[0, 91_000], '', '']]),
      }),
    );
    expect([file.sessions[0].name, file.solves.map(hasDate)]).toEqual(['Home', [false]]);
  });

  it('reads a long CSV file in steps, and numbers its rows throughout', () => {
    const rows = Array.from(
      { length: 10_002 },
      (_, index) => `${10 + index / 100},"Two\nlines",${FULL},2024-03-01 10:00:00 +0000`,
    );
    const text = ['Time,Comment,Scramble,Date', ...rows].join('\n');
    const { solves } = readImport(text);
    expect(solves).toHaveLength(10_002);
    expect(new Set(solves.map(({ note }) => note))).toEqual(new Set(['Two\nlines']));
    expect(() => readImport(`${text}\nsoon,,${FULL},`)).toThrow(/Row 10004/);
    expect(() => readImport(`${text}\n12.5,"Cut`)).toThrow(/Row 10004/);
  });

  it('orders CubeTime’s csTimer export by date', () => {
    const [first, second] = around(20_000, 2);
    const sessionData = JSON.stringify({ 1: { name: 'CubeTime Export - Home', scrType: '333' } });
    const file = readImport(
      JSON.stringify({ session1: [second, first], properties: { sessionData } }),
    );
    expect(file).toMatchObject({
      source: 'CubeTime',
      sessions: [{ name: 'Home' }],
      solves: [{ timeMs: 20_000 }, { timeMs: 20_300 }],
    });
  });

  const csv = [
    'No.;Time;Comment;Scramble;Date;P.1;P.2;P.3;P.4',
    `1;33.67+;"a;b";${FULL};2024-03-14 18:05:09;3.10;18.20;5.00;5.36`,
    `2;DNF(10.59);"wow" he said;${FULL};2024-03-14 18:06:00;10.59;;;`,
    `3;1:02.34;;${FULL};N/A;1:02.34;;;`,
  ].join('\r\n');

  it('reads csTimer’s CSV', () => {
    const { solves } = readImport(csv);
    expect(solves.map(formatResult)).toEqual(['33.67', 'DNF (10.59)', '1:02.34']);
    expect(solves.map(({ note }) => note)).toEqual(['a;b', '"wow" he said', '']);
    expect(solves[0]).toMatchObject({
      penalty: 'plus2',
      splitsMs: [3100, 18_200, 5000, 5370],
      createdAt: +new Date(2024, 2, 14, 18, 5, 9),
    });
  });

  it('reads it after a spreadsheet has sorted it and saved it', () => {
    const { solves } = readImport(
      `My times\n\nNo.,Time,Comment,Scramble,Date\n2,"16,4",,R,3/14/2024 6:05 PM\n1,17.2,,R,3/4/24 9:00\n,,,,\n`,
    );
    expect(solves).toMatchObject([
      { timeMs: 17_200, createdAt: +new Date(2024, 2, 4, 9) },
      { timeMs: 16_400, createdAt: +new Date(2024, 2, 14, 18, 5) },
    ]);
  });

  it.each([
    [csv.replace('33.67+', 'quick'), 'Row 2 can’t be read: its time is “quick”'],
    [csv.replace('2024-03-14', '2024-13-14'), 'Row 2 can’t be read: its date'],
    [csv.replaceAll('2024-03-14', '02/05/2024'), 'either number could be the month'],
    [csv.slice(0, csv.indexOf(';N/A') - 9), 'Row 4 can’t be read: it is cut off'],
    [csv.slice(0, csv.indexOf('a;b') + 2), 'Row 2 can’t be read: it is cut off'],
    ['{"sessions":[],"solves":[{"raw_time":"x"}]}', 'its time is “x”, which isn’t a number'],
  ])('names what is wrong (%#)', (text, cause) => {
    expect(() => readImport(text)).toThrow(cause);
  });

  it('reads Twisty Timer’s text, and names the session after the file', () => {
    const text = `"1h 03.42";"";"2016-06-19T10:37:09.619+01:00"\n"9.05";"${FULL}";"2016-06-19T12:00:00.000Z";"DNF"\n`;
    const file = finishSteps(readImportInSteps(text, 'Solves_333_OH_2016-06-20_10-30.txt'));
    expect(file.sessions).toMatchObject([{ name: 'OH', practice: true }]);
    expect(file.solves).toMatchObject([
      { timeMs: 3_603_420, createdAt: Date.UTC(2016, 5, 19, 9, 37, 9, 619) },
      { timeMs: 9050, penalty: 'dnf' },
    ]);
  });

  it('reads CubeTime’s CSV by date, past scrambles that it leaves unquoted', () => {
    const file = readImport(
      [
        'Time,Comment,Scramble,Date',
        `16.4,"a ""b""",${FULL},2026-03-22 16:19:12 +0000`,
        '31.5,"",(1,0) / (-3,3) /,2026-03-22 16:20:00 +0000',
        '95.1,"",R++ D-- U\nR-- D++ U,2026-03-22 16:21:00 +0000',
        `9.632094025611877,"",${FULL},2026-03-21 16:19:12 +0000`,
        `12.5,"",${FULL},2026-03-23 4:19:12 PM +0000`,
      ].join('\n'),
    );
    expect(file.solves).toMatchObject([
      { timeMs: 9632 },
      { timeMs: 16_400, note: 'a "b"' },
      { createdAt: Date.UTC(2026, 2, 23, 16, 19, 12) },
    ]);
    expect(file.leftOut).toEqual([{ name: 'CubeTime', solveCount: 2 }]);
  });

  it('reads CubeDesk’s export, with a session for each way of solving', () => {
    const solve = (fields) => ({ session_id: 'a', cube_type: '333', scramble: FULL, ...fields });
    const file = readImport(
      JSON.stringify({
        sessions: [{ id: 'a', name: 'Home' }],
        solves: [
          solve({ raw_time: 16.4, time: 18.4, plus_two: true, started_at: 2000, notes: 'ok' }),
          solve({ raw_time: 15.2, time: -1, dnf: true, started_at: '1000', notes: null }),
          solve({ raw_time: 30, cube_type: '333oh', started_at: 1_700_000_000 }),
          solve({ raw_time: 4, cube_type: '222', scramble: POCKET, started_at: 4000 }),
        ],
      }),
    );
    expect(file.solves.map(formatResult)).toEqual(['DNF (15.20)', '18.40', '30.00']);
    expect(file.solves[2].createdAt).toBe(1_700_000_000_000);
    expect([practice(file), file.leftOut]).toEqual([
      ['Home (one-handed)'],
      [{ name: 'Home (222)', solveCount: 1 }],
    ]);
  });
});
