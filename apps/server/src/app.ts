import { ApiError } from '@cube-timer/shared/contract';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify, {
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { SlowDown } from './accounts/failures';
import { addApiRoutes } from './routes/api';
import { CONTENT_POLICY, addWebApp } from './routes/web-app';
import type { ServerSettings } from './settings';
import { emptySqliteLog, isLockError } from './storage/database';
import type { Store } from './storage/tables';
import { sweepExpired } from './storage/sweep';
import { blankTombstones } from './sync/tombstones';

const SWEEP_EVERY_MS = 3_600_000;
const SCRUB_EVERY_MS = 60_000;
const SLOW_REQUEST_MS = 60_000;
// Only a signed-in sync may send more.
const SMALL_BODY_BYTES = 16_384;

export interface AppParts {
  database: Store;
  settings: ServerSettings;
  webRoot: string;
  nowMs?: () => number;
}

function apiErrorFor(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (isLockError(error)) return new ApiError('busy');
  const status = error.statusCode ?? 500;
  if (status === 413)
    return new ApiError(
      'too_large',
      `The body is over ${request.routeOptions.bodyLimit} bytes. Send less at once.`,
    );
  if (status === 415) return new ApiError('not_json');
  if (status === 403 || status === 404) return new ApiError('not_found');
  return status < 500 ? new ApiError('malformed', error.message) : new ApiError('server_fault');
}

function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const apiError = apiErrorFor(error, request);
  // Only the stack: a database error's other fields can quote the row, with its hashes.
  if (apiError.status >= 500) request.log.error(error.stack);
  if (apiError instanceof SlowDown) reply.header('retry-after', apiError.waitSeconds);
  reply.code(apiError.status).send(apiError.body);
}

/** Runs `work` now, and then every so often until the app closes. A failure waits for the next time. */
async function repeat(
  app: FastifyInstance,
  everyMs: number,
  work: () => Promise<void>,
): Promise<void> {
  const attempt = (): Promise<void> => work().catch((error: Error) => app.log.error(error.stack));
  await attempt();
  const timer = setInterval(attempt, everyMs).unref();
  app.addHook('onClose', async () => clearInterval(timer));
}

export async function assembleApp({
  database,
  settings,
  webRoot,
  nowMs = Date.now,
}: AppParts): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: SMALL_BODY_BYTES,
    requestTimeout: SLOW_REQUEST_MS,
    trustProxy: settings.TRUST_PROXY ?? false,
    logger: { level: settings.LOG_LEVEL, stream: process.stderr },
    frameworkErrors: answerError,
  });
  app.setErrorHandler(answerError);
  app.removeContentTypeParser('text/plain');
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    strictTransportSecurity: { includeSubDomains: false },
  });
  // Tokens travel in a header and never in a cookie, so another origin gains nothing by calling.
  await app.register(cors, {
    origin: settings.CORS_ORIGINS ?? '*',
    methods: ['GET', 'POST', 'DELETE'],
    allowedHeaders: ['authorization', 'content-type'],
    maxAge: 7200,
  });
  await app.register(rateLimit, { global: false });
  addApiRoutes(app, { database, settings, nowMs });
  await addWebApp(app, webRoot);

  await repeat(app, SWEEP_EVERY_MS, () => sweepExpired(database, nowMs()));
  await repeat(app, SCRUB_EVERY_MS, async () => {
    await blankTombstones(database, nowMs());
    await emptySqliteLog(database);
  });
  return app;
}
