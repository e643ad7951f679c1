export * from './averages';
export * from './session-tally';
export * from './solve-stats';
export * from './weakest-stage';
export * from './trend';
