import { join } from 'node:path';
import { sampleHistory } from '@cube-timer/core/testing';
import { beforeAll, describe, expect, it } from 'vitest';
import { hasHermes, runOnHermes } from '../../bench/support/hermes';
import { asCsTimerExport, asTwistyBackup } from '../../bench/support/other-timers';
import results, { SAID } from './results';

const SCRAMBLE = "D2 F' L U2 B R' D F2 U' L2 B' R U F D' L' B2 U2 R";
const FILES = [
  asCsTimerExport(sampleHistory(20)),
  asTwistyBackup(sampleHistory(20)),
  [
    'No.;Time;Comment;Scramble;Date;P.1;P.2;P.3;P.4',
    `1;33.67+;"a;b é";${SCRAMBLE};2024-03-14 18:05:09;3.10;18.20;5.00;5.36`,
    `2;DNF(10.59);"wow" he said;${SCRAMBLE};3/14/2024 6:06 PM;10.59;;;`,
  ].join('\n'),
  `Time,Comment,Scramble,Date\n16.4,"a ""b""",${SCRAMBLE},2026-03-22 16:19:12 +0000`,
  `"16.40";"${SCRAMBLE}";"2026-03-22T16:19:12.000+01:00"`,
  JSON.stringify({
    sessions: [{ id: 'a', name: 'Evening' }],
    solves: [
      {
        session_id: 'a',
        cube_type: '333',
        time: 16.4,
        raw_time: 16.4,
        scramble: SCRAMBLE,
        started_at: 1.7e12,
        ended_at: 1.7e12 + 16_400,
      },
    ],
  }),
];

describe.runIf(hasHermes)('Hermes gives Node’s results', () => {
  let onNode, onHermes;
  beforeAll(async () => {
    onNode = JSON.parse(JSON.stringify(await results(FILES)));
    onHermes = runOnHermes(join(import.meta.dirname, 'results.ts'), FILES);
  }, 600_000);

  it('for taught words, and a solve spoken in them', () => {
    expect(onHermes.recogniser).toEqual(onNode.recogniser);
    expect(onHermes.recogniser.spotted.map(({ word }) => word)).toEqual(SAID);
  });

  it.each(['beginnerCoach', 'cfopCoach', 'statistics'])('for %s', (part) => {
    expect(onHermes[part]).toEqual(onNode[part]);
  });

  it('for a scan', () => {
    expect(onHermes.scan).toEqual(onNode.scan);
    for (const { stickers, cube } of onHermes.scan) expect(stickers).toBe(cube);
  });

  it('for an export and each kind of file to import', () => {
    expect(onHermes.imports).toEqual(onNode.imports);
    expect(onHermes.imports.map(({ solves }) => solves.length)).toEqual([50, 20, 20, 2, 1, 1, 1]);
  });
});
