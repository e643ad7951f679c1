export * from './method';
export * from './overview';
export { turnsInWords, type CfopPage } from './page';
export * from './place';
export * from './plan';
export * from './solver';
export * from './start';
