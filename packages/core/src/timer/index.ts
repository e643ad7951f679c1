export * from './solve-timing';
export * from './splits';
export * from './tap';
export * from './tournament';
export * from './unbroken-clock';
export * from './voice';
export * from './voice-solve';
