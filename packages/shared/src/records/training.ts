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

/** Stage practice is stored as attempts too, under a `caseId` that names no case. */
export const drillAttemptSchema = recordBaseSchema.extend({
  caseId: recordIdSchema,
  correct: z.boolean(),
  timeMs: durationSchema.nullable(),
  at: datetimeSchema,
  day: localDaySchema,
  /** In cross practice, the length of the best cross. */
  turns: z.int().min(0).optional(),
});

const routineBlockSchema = openObject({
  /** The first release refuses an export with any other type, so a new kind of block is a new field. */
  type: z.enum(['lesson', 'learn', 'review', 'cross', 'warmUp', 'solves', 'slowSolves']),
  caseIds: z.array(recordIdSchema),
  lessonId: recordIdSchema.nullable(),
  minutes: z.int().min(1),
  /** How many attempts, crosses or solves fill those minutes. */
  target: z.int().min(1),
  /** When the user last opened it from the routine. */
  openedAt: datetimeSchema.nullable(),
  /** Makes a 'cross' block the practice of another stage. */
  stage: z.enum(['f2l', 'lastLayer']).optional(),
  /** Makes a review a timed one: of the slowest cases, or a sweep to find them. */
  timed: z.enum(['slowest', 'sweep']).optional(),
  /** Only voice solves with splits count towards it. */
  byVoice: z.boolean().optional(),
});

/** Its id is its date. */
export const routinePlanSchema = recordBaseSchema.extend({
  date: localDaySchema,
  goalMs: durationSchema,
  weakestStage: z.enum(['cross', 'f2l', 'oll', 'pll', 'none']),
  blocks: z.array(routineBlockSchema),
  completedBlocks: z.int().min(0),
  /** What its blocks were planned from. When that changes, the unstarted ones are planned again. */
  basis: z.string().optional(),
});

export type AlgProgress = z.infer<typeof algProgressSchema>;
export type CaseStatus = AlgProgress['status'];
export type DrillAttempt = z.infer<typeof drillAttemptSchema>;
export type RoutinePlan = z.infer<typeof routinePlanSchema>;
export type RoutineBlock = RoutinePlan['blocks'][number];
