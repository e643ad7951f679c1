export * from './progress';
export * from './rungs';
