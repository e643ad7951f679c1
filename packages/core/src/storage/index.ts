export * from './first-records';
export * from './record-store';
export * from './rows';
export * from './session-solves';
export { NewerFormatError, STORAGE_FORMAT_VERSION, type Recovery } from './chunk-store';
