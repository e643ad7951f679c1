export * from './device-values';
export * as parse from './parse';
export type { Parser } from './parse';
export * from './first-records';
export * from './record-store';
export * from './rows';
export * from './session-solves';
export { STORAGE_FORMAT_VERSION } from './migrations';
export { NewerFormatError, type Recovery } from './chunk-store';
