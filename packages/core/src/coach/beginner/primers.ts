import fromMemory from '../../content/first-solve/from-memory.json' with { type: 'json' };
import content from '../../content/first-solve/primers.json' with { type: 'json' };
import type { Lesson, LessonPage } from '../../lessons';
import type { Action, SequenceName } from './sequences';
import type { BeginnerStep } from './steps';

/** A basic, or a rehearsal, taught just before a step first needs it. None turns the learner's own cube. */
export interface Primer {
  id: string;
  /** The lesson of Cube Basics that makes it needless. */
  coveredBy?: string;
  /** The sequence that it rehearses. */
  sequence?: SequenceName;
  pages: readonly LessonPage[];
}

// JSON has no literal types, so tests vouch for the casts.
export const PRIMERS = content as readonly Primer[];
export const FROM_MEMORY = fromMemory as Lesson;

/**
 * What to teach before a step. `learnt` holds the ids of primers and of finished lessons. With
 * `actions`, a sequence waits until they use it.
 */
export function primersDue(
  { needs }: BeginnerStep,
  learnt: ReadonlySet<string>,
  actions?: readonly Action[],
): Primer[] {
  return PRIMERS.filter(
    ({ id, coveredBy = id, sequence }) =>
      needs.includes(id) &&
      !learnt.has(id) &&
      !learnt.has(coveredBy) &&
      (!sequence || !actions || actions.some(({ label }) => label === sequence)),
  );
}

export function primerLesson({ number }: BeginnerStep, primers: readonly Primer[]): Lesson {
  return {
    id: `primer-${primers.map(({ id }) => id).join('-')}`,
    title: `Get ready for step ${number}`,
    summary: '',
    pages: primers.flatMap(({ pages }) => pages),
  };
}
