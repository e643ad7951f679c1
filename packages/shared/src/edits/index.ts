// The Timer loads this folder, so it imports no schema.
export * from './fields';
export * from './merge';
