import type { Recap } from '@cube-timer/core/stats/recap.ts';
import { recapAsText, resultAsText } from '@cube-timer/core/stats/solve-text.ts';
import type { Solve } from '@cube-timer/shared/records';

/** One solve, the solves of an average, or a day. */
export type ShareSubject = { solves: readonly Solve[] } | { recap: Recap };

export function textOf(subject: ShareSubject): string {
  return 'recap' in subject ? recapAsText(subject.recap) : resultAsText(subject.solves);
}
