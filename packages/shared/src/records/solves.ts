import { z } from 'zod';
import { NOTE_MAX_CHARS, SCRAMBLE_MAX_CHARS, SESSION_NAME_MAX_CHARS } from '../limits';
import {
  datetimeSchema,
  durationSchema,
  localDaySchema,
  recordBaseSchema,
  recordIdSchema,
} from './fields';

export const sessionSchema = recordBaseSchema.extend({
  name: z.string().min(1).max(SESSION_NAME_MAX_CHARS),
  createdAt: datetimeSchema,
  /** It keeps its own figures, and gives no personal best, badge or pace. */
  practice: z.boolean().optional(),
});

export const solveSchema = recordBaseSchema.extend({
  sessionId: recordIdSchema,
  mode: z.enum(['voice', 'tap', 'tournament', 'beginner']),
  scramble: z.string().max(SCRAMBLE_MAX_CHARS),
  timeMs: durationSchema,
  penalty: z.enum(['none', 'plus2', 'dnf']),
  splitsMs: z.tuple([durationSchema, durationSchema, durationSchema, durationSchema]).nullable(),
  inspectionMs: durationSchema.nullable(),
  note: z.string().max(NOTE_MAX_CHARS),
  createdAt: datetimeSchema,
  day: localDaySchema,
  /** Its place in its session: `createdAt`, pushed past the solve before if a clock ran back. */
  order: datetimeSchema,
  voiceLost: z.boolean(),
  /** Where each mark of a voice solve got its time, from the start to the stop. */
  markSources: z
    .array(z.enum(['word', 'burst', 'delay', 'touch']))
    .max(5)
    .nullable(),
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
export type TimeSource = NonNullable<Solve['markSources']>[number];
