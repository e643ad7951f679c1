// The stable entry points. The app imports each folder by its own path, so that opening the timer
// loads only what the timer needs.
export { algCases, type AlgCase } from './cases';
export { solveCross } from './cross';
export { applyMoves, validateCube, type Face } from './cube';
export type { TaughtVoice } from './recogniser';
export { learnKeywords, spotKeywords } from './recogniser/recordings';
export { readStickers } from './scan';
export { averageOf } from './stats';
export { findBeginnerStep, planBeginnerSolve } from './coach/beginner';
export { planCfopSolve } from './coach/cfop';
export { readImport } from './transfer';
