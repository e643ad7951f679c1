export * from './accepted';
export * from './listener';
export { realScore } from './transcript';
export * from './vocabulary';
export { USUAL_DELAY_MS } from './word-timer';
