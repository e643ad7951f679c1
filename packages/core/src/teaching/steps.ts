import titles from '../content/first-solve/titles.json';
import type { StepNumber } from './find-step';

export interface BeginnerStep {
  number: StepNumber;
  title: string;
  lessonId: string;
}

export const beginnerSteps: readonly BeginnerStep[] = titles.map((title, index) => ({
  number: (index + 1) as StepNumber,
  title,
  lessonId: `step-${index + 1}`,
}));
