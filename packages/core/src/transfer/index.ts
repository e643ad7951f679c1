export * from './export-file';
export * from './import-file';
export * from './merge-import';
export * from './preview-import';
export * from './read-import';
export * from './steps';
