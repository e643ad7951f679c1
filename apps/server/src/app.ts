import { BODY_MAX_BYTES, ApiError } from '@cube-timer/shared/contract';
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
import type { Store } from './storage/tables';
import { sweepExpired } from './storage/sweep';

const SWEEP_EVERY_MS = 3_600_000;
const SLOW_REQUEST_MS = 60_000;

export interface AppParts {
  database: Store;
  settings: ServerSettings;
  webRoot: string;
  nowMs?: () => number;
}

function apiErrorFor(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  const status = error.statusCode ?? 500;
  if (status === 413)
    return new ApiError(
      'too_large',
      `The body is over ${BODY_MAX_BYTES} bytes. Send less at once.`,
    );
  if (status === 415) return new ApiError('not_json');
  if (status === 403 || status === 404) return new ApiError('not_found');
  return status < 500 ? new ApiError('malformed', error.message) : new ApiError('server_fault');
}

function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const apiError = apiErrorFor(error);
  // Only the stack: a database error's other fields can quote the row, with its hashes.
  if (apiError.status >= 500) request.log.error(error.stack);
  if (apiError instanceof SlowDown) reply.header('retry-after', apiError.waitSeconds);
  reply.code(apiError.status).send(apiError.body);
}

export async function assembleApp({
  database,
  settings,
  webRoot,
  nowMs = Date.now,
}: AppParts): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: BODY_MAX_BYTES,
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

  await sweepExpired(database, nowMs());
  const sweeper = setInterval(
    () => sweepExpired(database, nowMs()).catch((error: Error) => app.log.error(error.stack)),
    SWEEP_EVERY_MS,
  ).unref();
  app.addHook('onClose', async () => clearInterval(sweeper));
  return app;
}
