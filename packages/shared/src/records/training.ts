import { z } from 'zod';
import { USER_ALG_MAX_CHARS } from '../limits';
import {
  datetimeSchema,
  durationSchema,
  localDaySchema,
  openObject,
  recordBaseSchema,
  recordIdSchema,
} from './fields';

const caseStatusSchema = z.enum(['new', 'learning', 'known']);

/**
 * Its id is its case id. Only `setByHand` and `userAlg` are the user's edits. The rest is derived
 * from them and the case's drill attempts, and is rewritten under the same `updatedAt`.
 */
export const algProgressSchema = recordBaseSchema.extend({
  caseId: recordIdSchema,
  status: caseStatusSchema,
  /** The status that the user last chose, which holds until a later attempt changes it. */
  setByHand: openObject({ status: caseStatusSchema, at: datetimeSchema }).nullable().default(null),
  userAlg: z.string().max(USER_ALG_MAX_CHARS).nullable(),
  attempts: z.int().min(0),
  successes: z.int().min(0),
  lastDrilledAt: datetimeSchema.nullable(),
  nextDueAt: localDaySchema.nullable(),
});

export const drillAttemptSchema = recordBaseSchema.extend({
  caseId: recordIdSchema,
  correct: z.boolean(),
  timeMs: durationSchema.nullable(),
  at: datetimeSchema,
  day: localDaySchema,
});

const routineBlockSchema = openObject({
  type: z.enum(['lesson', 'learn', 'review', 'cross', 'warmUp', 'solves', 'slowSolves']),
  caseIds: z.array(recordIdSchema),
  lessonId: recordIdSchema.nullable(),
  minutes: z.int().min(1),
  /** How many attempts, crosses or solves fill those minutes. */
  target: z.int().min(1),
  /** When the user last opened it from the routine. */
  openedAt: datetimeSchema.nullable(),
});

/** Its id is its date. */
export const routinePlanSchema = recordBaseSchema.extend({
  date: localDaySchema,
  goalMs: durationSchema,
  weakestStage: z.enum(['cross', 'f2l', 'oll', 'pll', 'none']),
  blocks: z.array(routineBlockSchema),
  completedBlocks: z.int().min(0),
});

export type AlgProgress = z.infer<typeof algProgressSchema>;
export type CaseStatus = AlgProgress['status'];
export type DrillAttempt = z.infer<typeof drillAttemptSchema>;
export type RoutinePlan = z.infer<typeof routinePlanSchema>;
export type RoutineBlock = RoutinePlan['blocks'][number];
