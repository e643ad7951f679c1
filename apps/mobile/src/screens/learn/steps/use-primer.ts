import {
  helpWith,
  retold,
  type BeginnerStep,
  type CoachPage,
} from '@cube-timer/core/coach/beginner';
import { primerLesson, primersDue } from '@cube-timer/core/coach/beginner/primers.ts';
import type { Lesson } from '@cube-timer/core/lessons';
import { useState } from 'react';
import { reportingFailure } from '../../../flows/report-failure';
import { lastLayerColour } from '../../../store/cube-colours';
import { primersShown } from '../../../store/lesson-place';
import { useCompletedLessons } from '../../../store/lesson-progress';
import { useUserProfile } from '../../../store/user-profile';

interface PrimerPlayerProps {
  lesson: Lesson;
  doneLabel: string;
  onDone: () => void;
}

/** The lesson, if any, that a first-timer needs before this step, or before this page of it. */
export function usePrimer(step: BeginnerStep, page?: CoachPage): PrimerPlayerProps | undefined {
  const { level } = useUserProfile();
  const completed = useCompletedLessons();
  const lastLayer = lastLayerColour.useValue();
  const stored = primersShown.useValue();
  // Kept here too, so that a full disk can't hold anyone in a primer.
  const [shown, setShown] = useState<readonly string[]>([]);
  if (level !== 'never' || helpWith(step.number, completed) !== 'told') return undefined;

  const due = primersDue(step, new Set([...completed, ...stored, ...shown]), page?.actions);
  if (due.length === 0) return undefined;
  const ids = due.map(({ id }) => id);
  return {
    lesson: retold(primerLesson(step, due), lastLayer),
    doneLabel: 'I’m ready',
    onDone() {
      setShown([...shown, ...ids]);
      void reportingFailure(primersShown.update((before) => [...before, ...ids]));
    },
  };
}
