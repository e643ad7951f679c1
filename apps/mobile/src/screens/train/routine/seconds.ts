/** Rounded before any subtraction, so that the figures on screen add up. */
export const tenths = (ms: number): number => Math.round(ms / 100);

export const seconds = (inTenths: number): string =>
  `${(Math.abs(inTenths) / 10).toFixed(1)}\u00A0s`;

export const goalSeconds = (ms: number): string => `${ms / 1000}\u00A0s`;
