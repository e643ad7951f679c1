// What needs no weights. spotter.ts, take-finder.ts and recordings.ts bring them in, so import
// those by their own paths, lazily or in a worker.
export { SAMPLE_RATE } from './frame';
export type { SpotterEvent } from './spotter';
export { oddTakeOf, type Take } from './take';
export type { FoundTake, TakeProblem } from './take-finder';
export * from './taught-voice';
