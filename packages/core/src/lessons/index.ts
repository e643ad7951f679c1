export * from './basics';
export * from './exercise';
export * from './lesson';
export * from './next-up';
export * from './parts';
export * from './simulation';
