export * from './accounts';
export * from './merge';
export * from './api-errors';
export * from './sync';
