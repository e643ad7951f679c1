import {
  ApiError,
  BODY_MAX_BYTES,
  accountQuerySchema,
  parseBody,
  passwordProofSchema,
  signInSchema,
  signUpSchema,
  syncRequestSchema,
} from '@cube-timer/shared/contract';
import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { AccountStore } from '../accounts/account-store';
import { TokenStore, type Bearer } from '../accounts/token-store';
import type { ServerSettings } from '../settings';
import type { Store } from '../storage/tables';
import { exchangeRecords } from '../sync/exchange';
import { atOnce, perMinute, type Guard } from './limits';

const DONE = { ok: true };
const ACCOUNT_REQUESTS_AT_ONCE = 16;

interface ApiParts {
  database: Store;
  settings: ServerSettings;
  nowMs: () => number;
}

const bearerOf = (request: FastifyRequest): Bearer => request.getDecorator('bearer');
const accountOf = (request: FastifyRequest): string => bearerOf(request).accountId;

export function addApiRoutes(app: FastifyInstance, { database, settings, nowMs }: ApiParts): void {
  const tokens = new TokenStore(database, nowMs);
  const accounts = new AccountStore(database, tokens, nowMs);

  const passwordLimit = perMinute(app, settings.AUTH_PER_MINUTE);
  const addressLimit = perMinute(app, settings.ADDRESS_PER_MINUTE);

  // These run before the body is read, so that a stranger can't make the server parse a megabyte.
  app.decorateRequest('bearer');
  const signedIn: Guard[] = [
    addressLimit,
    async (request) => {
      const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
      request.setDecorator('bearer', await tokens.identify(token ?? ''));
    },
    perMinute(app, settings.ACCOUNT_PER_MINUTE, { keyGenerator: accountOf }),
    atOnce(ACCOUNT_REQUESTS_AT_ONCE, accountOf),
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

  // An id is random and known only to the account's devices, which ask why their token was refused.
  app.post('/auth/status', { onRequest: addressLimit }, async ({ body }) => ({
    exists: await accounts.exists(parseBody(accountQuerySchema, body).accountId),
  }));

  app.post('/auth/signout', { onRequest: signedIn }, async (request) => {
    await tokens.revoke(bearerOf(request));
    return DONE;
  });

  app.delete('/account', { onRequest: [passwordLimit, ...signedIn] }, async (request) => {
    const { password } = parseBody(passwordProofSchema, request.body);
    await accounts.remove(accountOf(request), password, normalizeIP(request.ip));
    return DONE;
  });

  app.post('/sync', { onRequest: signedIn, bodyLimit: BODY_MAX_BYTES }, async (request, reply) => {
    const json = await exchangeRecords(database, {
      accountId: accountOf(request),
      request: parseBody(syncRequestSchema, request.body),
      maxRecords: settings.MAX_RECORDS,
      maxBytes: settings.MAX_MEGABYTES * 1_000_000,
      nowMs: nowMs(),
    });
    return reply.type('application/json').send(json);
  });
}
