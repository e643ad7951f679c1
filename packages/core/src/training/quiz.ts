import { caseSetup, casesOfSet, type AlgCase } from '../cases';
import { applyMoves, pickOne } from '../cube';
import type { Random } from '../interfaces';

export const QUIZ_SETS = ['PLL', 'OLL'] as const;
export type QuizSet = (typeof QUIZ_SETS)[number];

export const QUIZ_CHOICES = 4;
/** A case is dealt half as often for each right answer in a row, up to this many. */
const MOST_HALVINGS = 3;
const SIDES = ['', 'y', "y'", 'y2'];

/** Right answers in a row, by case id. They are kept apart from drills, and change no status. */
export type QuizRuns = Readonly<Record<string, number>>;

export interface QuizQuestion {
  answer: AlgCase;
  /** The case at any angle and, for a PLL, in any colours. */
  stickers: string;
  /** In the library's order, which gives nothing away. */
  choices: AlgCase[];
}

function pickCase(cases: readonly AlgCase[], runs: QuizRuns, random: Random): AlgCase {
  const tickets = cases.flatMap((algCase) =>
    Array<AlgCase>(2 ** Math.max(0, MOST_HALVINGS - (runs[algCase.id] ?? 0))).fill(algCase),
  );
  return pickOne(tickets, random);
}

/** Takes at least four cases of one set. The wrong choices are the answer's look-alikes first. */
export function quizQuestion(
  cases: readonly AlgCase[],
  runs: QuizRuns,
  random: Random,
  last?: AlgCase,
): QuizQuestion {
  const answer = pickCase(
    cases.filter((algCase) => algCase !== last),
    runs,
    random,
  );
  const wrong = cases
    .filter((algCase) => algCase !== answer)
    .map((algCase) => ({ algCase, distance: +(algCase.group !== answer.group) + random() }))
    .sort((a, b) => a.distance - b.distance)
    .slice(0, QUIZ_CHOICES - 1)
    .map(({ algCase }) => algCase);
  return {
    answer,
    stickers: applyMoves(caseSetup(answer, random).stickers, pickOne(SIDES, random)),
    choices: casesOfSet(answer.set).filter((each) => each === answer || wrong.includes(each)),
  };
}

export function afterQuizAnswer(runs: QuizRuns, caseId: string, right: boolean): QuizRuns {
  return { ...runs, [caseId]: right ? Math.min(MOST_HALVINGS, (runs[caseId] ?? 0) + 1) : 0 };
}
