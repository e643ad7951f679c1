import type { z } from 'zod';
import type { UserRecordType } from '../record-types';
import { badgeSchema, lessonProgressSchema, profileSchema } from './profile';
import { sessionSchema, solveSchema } from './solves';
import { algProgressSchema, drillAttemptSchema, routinePlanSchema } from './training';

export * from './fields';
export * from './profile';
export * from './solves';
export * from './training';

export const RECORD_SCHEMAS = {
  session: sessionSchema,
  solve: solveSchema,
  algProgress: algProgressSchema,
  drillAttempt: drillAttemptSchema,
  lessonProgress: lessonProgressSchema,
  badge: badgeSchema,
  profile: profileSchema,
  routinePlan: routinePlanSchema,
} satisfies Record<UserRecordType, z.ZodType>;

export type UserRecords = {
  [T in keyof typeof RECORD_SCHEMAS]: z.infer<(typeof RECORD_SCHEMAS)[T]>;
};
