import { z } from 'zod';

export const PASSWORD_MIN_CHARS = 10;
export const PASSWORD_MAX_CHARS = 128;

const usernameSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9_]{3,20}$/, 'Use 3 to 20 letters (a–z), digits or underscores.');

const charsIn = (text: string): number => Array.from(text).length;

const anyPasswordSchema = z.string().refine((text) => charsIn(text) <= PASSWORD_MAX_CHARS, {
  error: `Use at most ${PASSWORD_MAX_CHARS} characters.`,
});

export const passwordProofSchema = z.object({
  password: anyPasswordSchema.min(1, 'Enter your password.'),
});

export const signInSchema = passwordProofSchema.extend({ username: usernameSchema });

export const signUpSchema = z.object({
  username: usernameSchema,
  password: anyPasswordSchema.refine((text) => charsIn(text) >= PASSWORD_MIN_CHARS, {
    error: `Use at least ${PASSWORD_MIN_CHARS} characters.`,
  }),
});

export const grantSchema = z.object({ token: z.string().min(1), accountId: z.string().min(1) });

export const accountQuerySchema = z.object({
  accountId: z.string().regex(/^[\w-]{1,64}$/, 'must be an id from an earlier reply'),
});

export const accountStatusSchema = z.object({ exists: z.boolean() });

export type PasswordProof = z.infer<typeof passwordProofSchema>;
export type AccountCredentials = z.infer<typeof signUpSchema>;
export type Grant = z.infer<typeof grantSchema>;
