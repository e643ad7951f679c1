import {
  ApiError,
  parseBody,
  passwordProofSchema,
  signInSchema,
  signUpSchema,
  syncRequestSchema,
} from '@cube-timer/shared/contract';
import { normalizeIP, type CreateRateLimitOptions } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { AccountStore } from '../accounts/account-store';
import { SlowDown } from '../accounts/failures';
import { TokenStore, type Bearer } from '../accounts/token-store';
import type { ServerSettings } from '../settings';
import type { Store } from '../storage/tables';
import { exchangeRecords } from '../sync/exchange';

const DONE = { ok: true };

interface ApiParts {
  database: Store;
  settings: ServerSettings;
  nowMs: () => number;
}

type Guard = (request: FastifyRequest) => Promise<void>;

const bearerOf = (request: FastifyRequest): Bearer => request.getDecorator('bearer');

export function addApiRoutes(app: FastifyInstance, { database, settings, nowMs }: ApiParts): void {
  const tokens = new TokenStore(database, nowMs);
  const accounts = new AccountStore(database, tokens, nowMs);

  // The plugin's own hook runs once a request, and these routes have two limits.
  const perMinute = (max: number, options: CreateRateLimitOptions = {}): Guard => {
    const count = app.createRateLimit({ max, timeWindow: 60_000, ...options });
    return async (request) => {
      const usage = await count(request);
      if (!usage.isAllowed && usage.isExceeded) throw new SlowDown(usage.ttl);
    };
  };
  const passwordLimit = perMinute(settings.AUTH_PER_MINUTE);
  const addressLimit = perMinute(settings.ADDRESS_PER_MINUTE);

  // These run before the body is read, so that a stranger can't make the server parse a megabyte.
  app.decorateRequest('bearer');
  const signedIn: Guard[] = [
    addressLimit,
    async (request) => {
      const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
      request.setDecorator('bearer', await tokens.identify(token ?? ''));
    },
    perMinute(settings.ACCOUNT_PER_MINUTE, {
      keyGenerator: (request) => bearerOf(request).accountId,
    }),
  ];

  app.get('/health', { onRequest: addressLimit }, async () => {
    await database.selectFrom('accounts').select('id').limit(1).execute();
    return DONE;
  });

  app.post('/auth/signup', { onRequest: passwordLimit }, ({ body }) => {
    if (settings.SIGNUPS === 'closed') throw new ApiError('signups_closed');
    return accounts.signUp(parseBody(signUpSchema, body));
  });

  app.post('/auth/signin', { onRequest: passwordLimit }, ({ body, ip }) =>
    accounts.signIn(parseBody(signInSchema, body), normalizeIP(ip)),
  );

  app.post('/auth/signout', { onRequest: signedIn }, async (request) => {
    await tokens.revoke(bearerOf(request));
    return DONE;
  });

  app.delete('/account', { onRequest: [passwordLimit, ...signedIn] }, async (request) => {
    const { password } = parseBody(passwordProofSchema, request.body);
    await accounts.remove(bearerOf(request).accountId, password, normalizeIP(request.ip));
    return DONE;
  });

  app.post('/sync', { onRequest: signedIn }, async (request, reply) => {
    const json = await exchangeRecords(database, {
      accountId: bearerOf(request).accountId,
      request: parseBody(syncRequestSchema, request.body),
      maxRecords: settings.MAX_RECORDS,
      nowMs: nowMs(),
    });
    return reply.type('application/json').send(json);
  });
}
