export * from './catalogue';
export * from './diagram';
export * from './own-algorithm';
export * from './patterns';
export * from './search';
export * from './setups';
export * from './triggers';
