import { z } from 'zod';

/** Every way in which the server says no: its status, and what it says unless it can say more. */
const API_ERRORS = {
  malformed: [400, 'The request is malformed.'],
  wrong_credentials: [401, 'Wrong username or password.'],
  signed_out: [401, 'Sign in again to sync.'],
  // Not 401, which would sign the device out for a typing mistake.
  wrong_password: [403, 'Wrong password.'],
  signups_closed: [403, 'This server takes no new accounts.'],
  account_full: [403, 'This account is full. New records stay on this device.'],
  not_found: [404, 'There is nothing at this address.'],
  username_taken: [409, 'That username is taken.'],
  unknown_mark: [409, 'The mark is not one of this account’s. Sync again from cursor 0.'],
  too_large: [413, 'The request is too large.'],
  not_json: [415, 'Send the body as application/json.'],
  slow_down: [429, 'Too many attempts. Try again soon.'],
  server_fault: [500, 'The server had an error. Try again soon.'],
  busy: [503, 'The server is busy. Try again soon.'],
} as const;

export type ApiErrorCode = keyof typeof API_ERRORS;

export const apiErrorSchema = z.object({
  code: z.enum(Object.keys(API_ERRORS) as ApiErrorCode[]),
  message: z.string().max(1000),
});

export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ApiErrorCode,
    message: string = API_ERRORS[code][1],
  ) {
    super(message);
    this.status = API_ERRORS[code][0];
  }

  get body(): z.infer<typeof apiErrorSchema> {
    return { code: this.code, message: this.message };
  }
}

/** The body as the schema reads it, or an error that names the first bad field. */
export function parseBody<T>(schema: z.ZodType<T>, body: unknown): T {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  const { path, message } = result.error.issues[0];
  throw new ApiError('malformed', `${path.join('.') || 'body'}: ${message}`);
}
