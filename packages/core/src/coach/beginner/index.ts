export {
  findBeginnerStep,
  stepOfStickers,
  type BeginnerProgress,
  type StepNumber,
} from './find-step';
export * from './coach-pages';
export * from './coach-place';
export * from './colour-scheme';
export * from './help';
export * from './plan';
export * from './practice';
export { NAMED_SEQUENCES, type SequenceName } from './sequences';
export * from './questions';
export * from './slips';
export * from './steps';
export * from './wins';
