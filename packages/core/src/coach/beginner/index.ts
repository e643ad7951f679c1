export {
  findBeginnerStep,
  stepOfStickers,
  type BeginnerProgress,
  type StepNumber,
} from './find-step';
export * from './coach-pages';
export * from './help';
export * from './plan';
export * from './practice';
export { NAMED_SEQUENCES, type SequenceName } from './sequences';
export * from './steps';
