export * from './fingers';
export * from './plain-words';
export * from './playback';
export * from './sequence';
