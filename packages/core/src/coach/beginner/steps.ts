import daisy from '../../content/first-solve/1-daisy.json' with { type: 'json' };
import whiteCross from '../../content/first-solve/2-white-cross.json' with { type: 'json' };
import whiteCorners from '../../content/first-solve/3-white-corners.json' with { type: 'json' };
import middleEdges from '../../content/first-solve/4-middle-edges.json' with { type: 'json' };
import yellowCross from '../../content/first-solve/5-yellow-cross.json' with { type: 'json' };
import placeCorners from '../../content/first-solve/6-place-corners.json' with { type: 'json' };
import twistCorners from '../../content/first-solve/7-twist-corners.json' with { type: 'json' };
import type { Claim, LessonCube } from '../../lessons';
import type { MoveGroup } from '../../playback';
import type { StepNumber } from './find-step';
import { STEP_NUMBERS, stepLessonId } from './help';
import { doSequence, groupsOfActions, type SequenceName } from './sequences';

/** One entry of a "mine looks like this" picker. */
export interface StepCase {
  id: string;
  title: string;
  /** How to tell it from the others. */
  look: string;
  text: string;
  after: string;
  cube: LessonCube;
  do: readonly ({ label: string; moves: string } | { sequence: SequenceName; times?: number })[];
  ends: Claim;
}

interface StepContent {
  title: string;
  goal: { text: string; cube: LessonCube };
  hold: string;
  warning?: string;
  /** The primers that it relies on, by id. */
  needs: readonly string[];
  /** The whole step in a line, for someone who has learnt it. */
  reminder: string;
  /** Asked before a piece's moves are shown. Each choice is right for the cases that it lists. */
  question: { text: string; choices: readonly { label: string; cases: readonly string[] }[] };
  /** What is said when the step is finished. */
  won: { title: string; text: string };
  method: readonly string[];
  sequences?: readonly SequenceName[];
  /** Each asks one question about the learner's cube, and its cases are the answers. */
  sections: readonly { title: string; cases: readonly StepCase[] }[];
  done: string;
  mistakes: readonly { title: string; text: string }[];
}

export interface BeginnerStep extends StepContent {
  number: StepNumber;
  lessonId: string;
}

export const beginnerSteps: readonly BeginnerStep[] = [
  daisy,
  whiteCross,
  whiteCorners,
  middleEdges,
  yellowCross,
  placeCorners,
  twistCorners,
].map((content, index) => ({
  // TypeScript reads a JSON string as any string. The tests simulate every value.
  ...(content as StepContent),
  number: STEP_NUMBERS[index],
  lessonId: stepLessonId(STEP_NUMBERS[index]),
}));

export function casesOfStep({ sections }: BeginnerStep): StepCase[] {
  return sections.flatMap(({ cases }) => cases);
}

export function demonstrationOf(stepCase: StepCase): MoveGroup[] {
  return groupsOfActions(
    stepCase.do.map((entry) =>
      'sequence' in entry ? doSequence(entry.sequence, entry.times) : { ...entry, times: 1 },
    ),
  );
}

/** The step that a link names, if there is one. */
export function stepNumbered(text: string): BeginnerStep | undefined {
  return beginnerSteps.find(({ number }) => String(number) === text);
}

export function stepHeading({ number, title }: BeginnerStep): string {
  return `Step ${number} of ${beginnerSteps.length}: ${title}`;
}
