export type * from './clock';
export type * from './key-value-store';
export type * from './keyword-listener';
