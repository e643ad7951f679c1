import {
  ApiError,
  accountStatusSchema,
  grantSchema,
  apiErrorSchema,
  syncReplySchema,
  type AccountCredentials,
  type Grant,
  type PasswordProof,
  type SyncReply,
  type SyncRequest,
} from '@cube-timer/shared/contract';
import { z } from 'zod';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface WireRequest {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  token?: string;
  body?: unknown;
}

export interface WireReply {
  status: number;
  body: unknown;
}

/** Carries one request. It rejects only when no reply comes. */
export type HttpTransport = (request: WireRequest) => Promise<WireReply>;

/** No reply came, or none that a sync server would give. */
export class Unreachable extends Error {}

export type Entrance = 'signup' | 'signin';

/** The server's routes. Each call rejects with a `ApiError` or with `Unreachable`. */
export class Backend {
  constructor(private readonly transport: HttpTransport) {}

  enter(entrance: Entrance, body: AccountCredentials): Promise<Grant> {
    return this.ask({ method: 'POST', path: `/auth/${entrance}`, body }, grantSchema);
  }

  async signOut(token: string): Promise<void> {
    await this.ask({ method: 'POST', path: '/auth/signout', token, body: {} }, doneSchema);
  }

  async accountExists(accountId: string): Promise<boolean> {
    const body = { accountId };
    return (await this.ask({ method: 'POST', path: '/auth/status', body }, accountStatusSchema))
      .exists;
  }

  async deleteAccount(token: string, body: PasswordProof): Promise<void> {
    await this.ask({ method: 'DELETE', path: '/account', token, body }, doneSchema);
  }

  sync(token: string, body: SyncRequest): Promise<SyncReply> {
    return this.ask({ method: 'POST', path: '/sync', token, body }, syncReplySchema);
  }

  private async ask<T>(request: WireRequest, schema: z.ZodType<T>): Promise<T> {
    const { status, body } = await this.transport(request).catch((cause: unknown) => {
      throw new Unreachable('The server could not be reached. Check your connection.', { cause });
    });
    if (status === 200) {
      const reply = schema.safeParse(body);
      if (reply.success) return reply.data;
    }
    const apiError = apiErrorSchema.safeParse(body);
    if (apiError.success) throw new ApiError(apiError.data.code, apiError.data.message);
    if (status === 401) throw new ApiError('signed_out');
    throw new Unreachable(`No sync server answered at that address (HTTP ${status}).`);
  }
}

// A Wi-Fi login page also answers 200, and must not pass for "your account is deleted".
const doneSchema = z.object({ ok: z.literal(true) });

export function isApiError(error: unknown, code: ApiError['code']): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Whether the same request may succeed later, with nothing changed. */
export function isPassingFailure(error: unknown): boolean {
  return (
    error instanceof Unreachable ||
    isApiError(error, 'slow_down') ||
    isApiError(error, 'busy') ||
    isApiError(error, 'server_fault')
  );
}
