export * from './case-ledger';
export * from './recent-average';
export * from './spacing';
