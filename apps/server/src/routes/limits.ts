import { finished } from 'node:stream';
import type { CreateRateLimitOptions } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { SlowDown } from '../accounts/failures';

export type Guard = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

/** The plugin's own hook runs once a request, and some routes have two limits. */
export function perMinute(
  app: FastifyInstance,
  max: number,
  options: CreateRateLimitOptions = {},
): Guard {
  const count = app.createRateLimit({ max, timeWindow: 60_000, ...options });
  return async (request) => {
    const usage = await count(request);
    if (!usage.isAllowed && usage.isExceeded) throw new SlowDown(usage.ttl);
  };
}

/** Bounds the memory that unfinished bodies and unread replies can hold. */
export function atOnce(max: number, keyOf: (request: FastifyRequest) => string): Guard {
  const open = new Map<string, number>();
  const count = (key: string, change: number): void => {
    const total = (open.get(key) ?? 0) + change;
    if (total > 0) open.set(key, total);
    else open.delete(key);
  };
  return async (request, reply) => {
    const key = keyOf(request);
    if (open.get(key) === max) throw new SlowDown(0);
    count(key, 1);
    finished(reply.raw, () => count(key, -1));
  };
}
