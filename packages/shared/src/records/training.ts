import { z } from 'zod';
import { USER_ALG_MAX_CHARS } from '../limits';
import {
  datetimeSchema,
  durationSchema,
  localDaySchema,
  recordBaseSchema,
  recordIdSchema,
} from './fields';

/** Its id is its case id. The counts and dates are derived from the case's drill attempts. */
export const algProgressSchema = recordBaseSchema.extend({
  caseId: recordIdSchema,
  status: z.enum(['new', 'learning', 'known']),
  /** When the user last set the status by hand, which holds until a later attempt changes it. */
  statusSetAt: datetimeSchema.nullable(),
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

/** Its id is its date. */
export const routinePlanSchema = recordBaseSchema.extend({
  date: localDaySchema,
  goalMs: durationSchema,
  weakestStage: z.enum(['cross', 'f2l', 'oll', 'pll', 'none']),
  blocks: z.array(
    z.object({ type: z.string(), caseIds: z.array(recordIdSchema), minutes: z.int().min(1) }),
  ),
  completedBlocks: z.int().min(0),
});

export type AlgProgress = z.infer<typeof algProgressSchema>;
export type CaseStatus = AlgProgress['status'];
export type DrillAttempt = z.infer<typeof drillAttemptSchema>;
export type RoutinePlan = z.infer<typeof routinePlanSchema>;
