export * from './accepted';
export * from './listener';
export * from './solver-voice';
export { realScore } from './transcript';
export * from './vocabulary';
export * from './trial';
export * from './unheard';
