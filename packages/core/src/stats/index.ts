// The Timer loads all of these. What only Stats, the recap or sharing needs is imported by its file.
export * from './averages';
export * from './new-bests';
export * from './session-tally';
export * from './solve-stats';
export * from './stage-tally';
export * from './stage-verdict';
export * from './weakest-stage';
