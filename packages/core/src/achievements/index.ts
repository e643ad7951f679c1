export * from './active-days';
export * from './badges';
