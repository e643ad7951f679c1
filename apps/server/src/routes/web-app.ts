import { existsSync } from 'node:fs';
import { join, sep } from 'node:path';
import { ApiError } from '@cube-timer/shared/contract';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

// There is no upgrade-insecure-requests, since a home network reaches the server by plain HTTP.
export const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'"],
  // react-native-web writes its styles into the page.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  mediaSrc: ["'self'", 'data:', 'blob:'],
  // The user may choose another sync server.
  connectSrc: ["'self'", 'data:', 'blob:', 'https:', 'http://localhost:*', 'http://127.0.0.1:*'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

const FILE_OR_API = /\.\w+$|^\/(auth|sync|health|assets)(\/|$)/;

/** Serves the built app, and its page at each of the app's own addresses. */
export async function addWebApp(app: FastifyInstance, root: string): Promise<void> {
  const built = existsSync(join(root, 'index.html'));
  const hashedFiles = join(root, 'assets', sep);
  await app.register(fastifyStatic, {
    root,
    dotfiles: 'ignore',
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders: (reply, path) =>
      reply.header(
        'cache-control',
        path.startsWith(hashedFiles) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
  app.setNotFoundHandler(({ method, url }, reply) => {
    const isPage = ['GET', 'HEAD'].includes(method) && !FILE_OR_API.test(url.split('?')[0]);
    if (!isPage) throw new ApiError('not_found');
    if (!built) throw new ApiError('not_found', 'The web app is not built. Run `pnpm build`.');
    return reply.sendFile('index.html');
  });
}
