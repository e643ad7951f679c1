export * from './solve-timing';
export * from './splits';
export * from './tap';
export * from './tournament';
export * from './unbroken-clock';
