import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { bundleWeb } from './bundle-web.js';
import { finishWeb } from './finish-web.js';
import { ROOT } from './run.js';

const APP = join(ROOT, 'apps/mobile');
const DIST = join(APP, 'dist');
const STAMP = join(DIST, '.inputs');
const NOT_INPUTS = /^(node_modules|dist|ios|android|\.expo)$|\.test\.|\.tsbuildinfo$/;

function filesUnder(folder) {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_INPUTS.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? filesUnder(join(folder, entry.name)) : join(folder, entry.name),
    );
}

function inputsDigest() {
  const hash = createHash('sha256').update(process.env.EXPO_PUBLIC_SERVER_URL ?? '');
  const folders = ['apps/mobile', 'packages', 'scripts'].map((folder) => join(ROOT, folder));
  for (const file of [join(ROOT, 'pnpm-lock.yaml'), ...folders.flatMap(filesUnder)]) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

const digest = inputsDigest();
if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== digest) {
  await bundleWeb(APP);
  await finishWeb(DIST);
  writeFileSync(STAMP, digest);
}
