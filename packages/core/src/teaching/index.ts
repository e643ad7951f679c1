export {
  findBeginnerStep,
  stepOfStickers,
  type BeginnerProgress,
  type StepNumber,
} from './find-step';
export * from './plan';
export { NAMED_SEQUENCES, movesOfActions, type Action } from './sequences';
export * from './steps';
