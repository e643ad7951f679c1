import { readFile, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';
import { generateSW } from 'workbox-build';

/** Turns the bundle into an app that works offline, with compressed copies for the server. */
export async function finishWeb(folder) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,png,wav,woff2,webmanifest}'],
    // Their names hold a hash, so what the page has already downloaded is not downloaded again.
    dontCacheBustURLsMatching: /^assets\//,
    swDest: join(folder, 'sw.js'),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/health$/, /^\/[^?]*\.\w+$/],
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));

  const files = (await readdir(folder, { recursive: true })).filter((name) => name.endsWith('.js'));
  await Promise.all(
    files.map(async (name) => {
      const path = join(folder, name);
      await writeFile(`${path}.br`, await promisify(brotliCompress)(await readFile(path)));
    }),
  );
}
