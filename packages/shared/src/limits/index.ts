// Kept apart from the schemas so that a screen can read a limit without loading zod.
export const SESSION_NAME_MAX_CHARS = 40;
export const NOTE_MAX_CHARS = 200;
export const SCRAMBLE_MAX_CHARS = 1000;
/** Past this many, a solve keeps only the marks that decide its times. */
export const SOLVE_MAX_MARKS = 50;
export const USER_ALG_MAX_CHARS = 300;
export const GOAL_MIN_MS = 5_000;
export const GOAL_MAX_MS = 300_000;
