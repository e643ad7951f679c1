export * from './fake-clock';
export * from './memory-key-value-store';
export * from './sample-solves';
export * from './scripted-listener';
export * from './seeded-random';
export * from './memory-device';
export * from './face-pictures';
export * from './lighting';
