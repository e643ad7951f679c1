// The analyser is left out, since it brings the network's weights.
export * from './built-in-listener';
export type * from './microphone';
export * from './teaching';
export * from './trial-solve';
