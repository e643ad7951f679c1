import {
  STAGES,
  formatCount,
  formatResult,
  formatTime,
  hasDate,
  shownSplitMs,
} from '@cube-timer/core/results';
import { averageOf, trimmedFlags } from '@cube-timer/core/stats';
import type { Recap } from '@cube-timer/core/stats/recap.ts';
import { listedResult, recapAsText, resultAsText } from '@cube-timer/core/stats/solve-text.ts';
import type { Solve } from '@cube-timer/shared/records';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** One solve, the solves of an average, or a day. */
export type ShareSubject = { solves: readonly Solve[] } | { recap: Recap };

export interface ShareContent {
  heading: string;
  time: string;
  splitsMs: number[] | null;
  /** The scramble, the times or the day's figures. */
  detail: string;
  text: string;
}

const dateOf = (day: string): string => format(parseISO(day), 'd MMMM y');

function recapContent(recap: Recap): ShareContent {
  const { day, solves, meanMs, bestMs, stages } = recap;
  return {
    heading: `Mean · ${dateOf(day)}`,
    time: formatTime(meanMs),
    splitsMs: stages && STAGES.map((stage) => stages[stage].ms),
    detail: `${formatCount(solves.length, 'solve')} · Best ${formatTime(bestMs)}`,
    text: recapAsText(recap),
  };
}

function resultContent(solves: readonly Solve[]): ShareContent {
  const last = solves[solves.length - 1];
  const dated = (name: string): string => (hasDate(last) ? `${name} · ${dateOf(last.day)}` : name);
  const text = resultAsText(solves);
  if (solves.length === 1) {
    const { splitsMs, splitsDoubtful } = last;
    return {
      heading: dated(last.retry ? 'Retry' : 'Single'),
      time: formatResult(last) + (last.penalty === 'plus2' ? '+' : ''),
      splitsMs:
        splitsMs && !splitsDoubtful
          ? STAGES.map((_, index) => shownSplitMs(splitsMs, index))
          : null,
      detail: last.scramble,
      text,
    };
  }
  const trimmed = trimmedFlags(solves);
  return {
    heading: dated(`Ao${solves.length}`),
    time: formatTime(averageOf(solves)),
    splitsMs: null,
    detail: solves.map((solve, index) => listedResult(solve, trimmed[index])).join(', '),
    text,
  };
}

export function contentOf(subject: ShareSubject): ShareContent {
  return 'recap' in subject ? recapContent(subject.recap) : resultContent(subject.solves);
}
