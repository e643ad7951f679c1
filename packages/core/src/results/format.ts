import { effectiveMs, type TimedSolve } from './results';

export const NO_TIME = '—';

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** Cuts and never rounds, so 59,997 ms is 59.99. Infinity is a DNF, and null is no time yet. */
export function formatTime(ms: number | null, decimals: 1 | 2 = 2): string {
  if (ms === null) return NO_TIME;
  if (ms === Infinity) return 'DNF';
  const whole = Math.max(0, Math.floor(ms));
  const fraction = String(whole % 1000)
    .padStart(3, '0')
    .slice(0, decimals);
  const seconds = Math.floor(whole / 1000) % 60;
  const minutes = Math.floor(whole / 60_000) % 60;
  const hours = Math.floor(whole / 3_600_000);
  if (hours > 0) return `${hours}:${twoDigits(minutes)}:${twoDigits(seconds)}.${fraction}`;
  return minutes > 0 ? `${minutes}:${twoDigits(seconds)}.${fraction}` : `${seconds}.${fraction}`;
}

/** A solve as every screen shows it: "12.34", "14.34" with its +2, or "DNF (6.12)". */
export function formatResult(solve: TimedSolve): string {
  return solve.penalty === 'dnf'
    ? `DNF (${formatTime(solve.timeMs)})`
    : formatTime(effectiveMs(solve));
}

/** A difference between two times: "+0.42", or "−1.20" with a true minus sign. */
export function formatChange(ms: number): string {
  return `${ms < 0 ? '−' : ms > 0 ? '+' : ''}${formatTime(Math.abs(ms))}`;
}

/** "1,000". */
export function formatWhole(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 solve", "1,000 solves". */
export function formatCount(count: number, one: string, many = `${one}s`): string {
  return `${formatWhole(count)} ${count === 1 ? one : many}`;
}
