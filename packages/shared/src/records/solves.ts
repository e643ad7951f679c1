import { z } from 'zod';
import {
  NOTE_MAX_CHARS,
  SCRAMBLE_MAX_CHARS,
  SESSION_NAME_MAX_CHARS,
  SOLVE_MAX_MARKS,
} from '../limits';
import { PENALTIES, SOLVE_MODES, TIME_SOURCES } from '../record-types';
import {
  datetimeSchema,
  durationSchema,
  localDaySchema,
  openObject,
  recordBaseSchema,
  recordIdSchema,
} from './fields';

export const sessionSchema = recordBaseSchema.extend({
  name: z.string().min(1).max(SESSION_NAME_MAX_CHARS),
  createdAt: datetimeSchema,
  /** It keeps its own figures, and gives no personal best, badge or pace. */
  practice: z.boolean().optional(),
});

const timeSourceSchema = z.enum(TIME_SOURCES);

const solveMarkSchema = openObject({
  /** A touch that starts the clock is a `go`, and one that stops it a `stop`. */
  word: z.enum(['go', 'check', 'stop', 'done', 'cancel']),
  /** From the start. */
  atMs: durationSchema,
  source: timeSourceSchema,
});

export const solveSchema = recordBaseSchema.extend({
  sessionId: recordIdSchema,
  mode: z.enum(SOLVE_MODES),
  scramble: z.string().max(SCRAMBLE_MAX_CHARS),
  timeMs: durationSchema,
  penalty: z.enum(PENALTIES),
  splitsMs: z.tuple([durationSchema, durationSchema, durationSchema, durationSchema]).nullable(),
  inspectionMs: durationSchema.nullable(),
  note: z.string().max(NOTE_MAX_CHARS),
  createdAt: datetimeSchema,
  day: localDaySchema,
  /** Its place in its session: `createdAt`, pushed past the solve before if a clock ran back. */
  order: datetimeSchema,
  voiceLost: z.boolean(),
  /** Where each mark of a voice solve got its time, from the start to the stop. */
  markSources: z.array(timeSourceSchema).max(5).nullable(),
  /** Every mark of a voice solve in order, from the start to the stop, whether or not it counted. */
  marks: z.array(solveMarkSchema).max(SOLVE_MAX_MARKS).optional(),
  /** The time to an earlier Stop or Done, which may have been the real end. Null once answered. */
  earlierMs: durationSchema.nullish(),
  /** Why the app, and not the user, made it a DNF. */
  dnfReason: z.enum(['undated-start', 'cancelled', 'inspection']).nullish(),
  /** The time is in question until the user confirms it. */
  doubtful: z.boolean().optional(),
  /** The splits are in question until the user confirms or re-picks them. */
  splitsDoubtful: z.boolean().optional(),
  /** Its scramble had been solved before. */
  retry: z.boolean().optional(),
});

export type Session = z.infer<typeof sessionSchema>;
export type Solve = z.infer<typeof solveSchema>;
export type SolveMode = Solve['mode'];
export type Penalty = Solve['penalty'];
export type Splits = NonNullable<Solve['splitsMs']>;
export type TimeSource = z.infer<typeof timeSourceSchema>;
export type SolveMark = z.infer<typeof solveMarkSchema>;
