export { remainderOf } from './block-progress';
export * from './case-ledger';
export * from './drill';
export * from './drill-clock';
export * from './reason';
export * from './recent-average';
export * from './routine';
export * from './spacing';
export * from './training-day';
