export * from './cross-scramble';
export * from './solve-cross';
