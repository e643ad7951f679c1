// Vectors here are plain arrays, which Hermes reads much faster than typed ones.

export const zeros = (length: number): number[] => new Array<number>(length).fill(0);

export const mean = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

/** 0 at `from`, 1 at `to`, straight between them and flat beyond. */
export const ramp = (value: number, from: number, to: number): number =>
  Math.min(1, Math.max(0, (value - from) / (to - from)));

export function dot(a: readonly number[], b: readonly number[]): number {
  let sum = 0;
  for (let index = 0; index < a.length; index++) sum += a[index] * b[index];
  return sum;
}

export function unit(vector: readonly number[]): number[] {
  const length = Math.sqrt(dot(vector, vector)) || 1;
  return vector.map((value) => value / length);
}

/** Weights and taught words are whole numbers within this of zero, so each is one character. */
export const LEVELS = 45;
const ZERO_CODE = 80;

/** The vector as whole numbers, and the size of one. */
export function quantise(vector: readonly number[]): { levels: number[]; step: number } {
  const step = Math.max(...vector.map(Math.abs)) / LEVELS || 1;
  return { levels: vector.map((value) => Math.round(value / step)), step };
}

export const levelsToText = (levels: readonly number[]): string =>
  String.fromCharCode(...levels.map((level) => level + ZERO_CODE));

export const levelAt = (text: string, index: number): number => text.charCodeAt(index) - ZERO_CODE;
