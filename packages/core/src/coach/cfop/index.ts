export * from './method';
export { turnsInWords, type CfopPage } from './page';
export * from './plan';
export * from './solver';
