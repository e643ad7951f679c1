import type { ReactNode } from 'react';

/** What the player says about the learner's last answer. */
export interface Verdict {
  right: boolean;
  text: string;
}

export interface ExerciseProps<Page> {
  page: Page;
  intro: ReactNode;
  /** Goes below the exercise's own controls. */
  children: ReactNode;
  onVerdict: (verdict: Verdict | null) => void;
}
