export { remainderOf } from './block-progress';
export * from './case-progress-index';
export * from './drill';
export * from './drill-clock';
export * from './reason';
export * from './recent-average';
export * from './routine';
export * from './spacing';
export * from './training-day';
