export * from './placement';
export * from './progress';
export * from './rungs';
