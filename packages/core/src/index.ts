// The stable entry points. The app imports each folder by its own path, so that opening the timer
// loads only what the timer needs.
export { applyMoves, validateCube, type Face } from './cube';
export { averageOf } from './stats';
export { readImport } from './transfer';
export { algCases } from './cases';
export { solveCross } from './cross';
export { findBeginnerStep, planBeginnerSolve } from './teaching';
