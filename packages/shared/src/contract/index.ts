export * from './accounts';
export * from './merge';
export * from './refusals';
export * from './sync';
