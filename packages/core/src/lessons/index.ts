export * from './basics';
export * from './exercise';
export * from './lesson';
export * from './next-up';
export * from './plain-words';
export * from './playback';
export * from './simulation';
