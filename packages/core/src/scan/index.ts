export { COLOURS, nameColours } from './colour-names';
export * from './draft';
export * from './photo-warning';
export * from './picture';
export * from './read-stickers';
export * from './repair';
export * from './sample-face';
export * from './scan-order';
export type { Rgb } from './shades';
export * from './stages';
export {
  judgeStickers,
  squaresOf,
  type PhysicalFault,
  type ScanMistake,
  type ScanVerdict,
} from './verdict';
