import { z } from 'zod';
import { GOAL_MAX_MS, GOAL_MIN_MS } from '../limits';
import { datetimeSchema, recordBaseSchema, recordIdSchema } from './fields';

/** `username` and `lastSyncAt` belong to the device, so they are device values and not here. */
export const profileSchema = recordBaseSchema.extend({
  level: z.enum(['never', 'can', 'subGoal']),
  goalMs: z.int().min(GOAL_MIN_MS).max(GOAL_MAX_MS).nullable(),
  theme: z.enum(['system', 'light', 'dark']),
  inspection: z.boolean(),
  voiceLocale: z.string().min(2).max(35),
});

/** Its id is its lesson id. */
export const lessonProgressSchema = recordBaseSchema.extend({
  lessonId: recordIdSchema,
  completed: z.boolean(),
});

export const badgeSchema = recordBaseSchema.extend({ earnedAt: datetimeSchema });

export type Profile = z.infer<typeof profileSchema>;
export type SolverLevel = Profile['level'];
export type LessonProgress = z.infer<typeof lessonProgressSchema>;
