// Runs on both Node and Hermes, so it may import only core.
import {
  averageOf,
  learnKeywords,
  planBeginnerSolve,
  planCfopSolve,
  readImport,
  spotKeywords,
} from '@cube-timer/core';
import { SOLVED_FACELETS, applyMoves, randomScramble } from '@cube-timer/core/cube';
import { KEYWORDS } from '@cube-timer/core/keywords';
import {
  SOLVED_STICKERS,
  draftFromPhotos,
  inViewOrder,
  judgeStickers,
  sampleFace,
  stickersOf,
} from '@cube-timer/core/scan';
import { AVERAGE_SIZES, newBestsOf } from '@cube-timer/core/stats';
import { recapOf } from '@cube-timer/core/stats/recap.ts';
import { recapAsText, resultAsText } from '@cube-timer/core/stats/solve-text.ts';
import { stageFigures, stageTrend } from '@cube-timer/core/stats/stage-report.ts';
import { FIRST_SESSION_ID } from '@cube-timer/core/storage';
import {
  LIGHTINGS,
  facePicture,
  roomWith,
  sampleHistory,
  seededRandom,
  syntheticWord,
  typicalSamples,
} from '@cube-timer/core/testing';
import { deviceWithSolves } from '@cube-timer/core/testing/stats.ts';
import { finishSteps, writeExport } from '@cube-timer/core/transfer';

export const SAID = ['go', 'check', 'check', 'check', 'done'] as const;

function cubes(solved: string, count: number): string[] {
  const random = seededRandom(16);
  return Array.from({ length: count }, () => applyMoves(solved, randomScramble(random)));
}

function recogniser() {
  const takesOf = (word) =>
    [1, 2, 3].map((seed) => roomWith(1200, [[300, syntheticWord(word, seed)]]));
  const voice = learnKeywords(Object.fromEntries(KEYWORDS.map((word) => [word, takesOf(word)])));
  const words = SAID.map((word, place) => [1000 + place * 2000, syntheticWord(word, 10 + place)]);
  return { voice, spotted: spotKeywords(voice, roomWith(12_000, words)) };
}

const beginnerCoach = () => cubes(SOLVED_FACELETS, 30).map((cube) => planBeginnerSolve(cube, 'U'));

const cfopCoach = () =>
  cubes(SOLVED_FACELETS, 30).map((cube, index) =>
    planCfopSolve(cube, 'UDFBRL'[index % 6], index % 2 ? [] : undefined),
  );

function scan() {
  const random = seededRandom(3);
  return cubes(SOLVED_STICKERS, 6).map((cube) => {
    const photos = inViewOrder(LIGHTINGS.uneven(typicalSamples(cube), random)).map(
      (face) =>
        sampleFace(facePicture(face, { right: 0.2, down: -0.15, scale: 0.92, tilt: 0.05 })).colours,
    );
    const stickers = stickersOf(draftFromPhotos(photos));
    return { cube, photos, stickers, verdict: judgeStickers(stickers) };
  });
}

async function statistics() {
  const solves = sampleHistory(2000);
  const { stats } = await deviceWithSolves(solves);
  const latest = solves[solves.length - 1];
  return {
    averages: AVERAGE_SIZES.map((size) => [
      averageOf(solves.slice(-size)),
      stats.bestAverageMs(size),
    ]),
    newBests: solves.slice(0, 50).map((solve) => newBestsOf(stats, solve)),
    stages: stageFigures(stats, FIRST_SESSION_ID, 20_000),
    trend: stageTrend(stats, [FIRST_SESSION_ID], 'all', latest.day),
    texts: [
      resultAsText(solves.slice(-12)),
      recapAsText(recapOf(stats, [FIRST_SESSION_ID], latest.day)),
    ],
  };
}

async function imports(files: string[]) {
  const { records } = await deviceWithSolves(sampleHistory(50));
  return [finishSteps(writeExport(records, 0)).join(''), ...files].map((text) => readImport(text));
}

export default async function results(files: string[]) {
  return {
    recogniser: recogniser(),
    beginnerCoach: beginnerCoach(),
    cfopCoach: cfopCoach(),
    scan: scan(),
    statistics: await statistics(),
    imports: await imports(files),
  };
}
