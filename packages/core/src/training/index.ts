export * from './case-ledger';
export * from './spacing';
