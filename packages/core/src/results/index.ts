export * from './days';
export * from './doubt';
export * from './format';
export * from './results';
export * from './stages';
export * from './goal';
