import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

const SCRIPT_PATH = '/test-setup.js';

export interface Front {
  url: string;
  /** Run at the start of every page of the app, which WebKit's driver has no command for. */
  scripts: string[];
  /** Takes the app off the network. */
  stop(): void;
}

/** Serves the app at a new address, where the browser has stored nothing. */
export async function startFront(serverUrl: string): Promise<Front> {
  const scripts: string[] = [];
  const front = createServer((asked, answer) => {
    if (asked.url === SCRIPT_PATH) {
      answer.writeHead(200, { 'content-type': 'text/javascript' }).end(scripts.join(';\n'));
      return;
    }
    const headers = { ...asked.headers, 'accept-encoding': 'identity' };
    const passed = request(
      serverUrl + asked.url,
      { method: asked.method, headers },
      async (reply) => {
        const isPage = reply.headers['content-type']?.startsWith('text/html');
        if (isPage) delete reply.headers['content-length'];
        answer.writeHead(reply.statusCode ?? 502, reply.headers);
        if (!isPage) reply.pipe(answer);
        else
          answer.end(
            (await text(reply)).replace('<head>', `<head><script src="${SCRIPT_PATH}"></script>`),
          );
      },
    );
    asked.pipe(passed.on('error', (error) => answer.destroy(error)));
  });
  await once(front.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(front.address() as AddressInfo).port}`,
    scripts,
    stop: () => front.close().closeAllConnections(),
  };
}
