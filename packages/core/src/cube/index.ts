export * from './colours';
export * from './geometry';
export * from './moves';
export * from './notation';
export * from './pieces';
export * from './scramble';
export * from './turn-count';
export * from './validity';
