import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { run } from './run.js';

const [folder, ...filters] = process.argv.slice(2);
const data = resolve(process.env.INIT_CWD ?? '.', folder ?? '');
if (!folder || !existsSync(join(data, 'moves.json'))) {
  console.error(
    'Usage: pnpm test:reference DIR, where DIR holds moves.json and the other reference data.',
  );
  process.exit(2);
}
run(
  process.execPath,
  ['node_modules/vitest/vitest.mjs', 'run', '--project', 'reference', ...filters],
  { env: { REFERENCE_DIR: data } },
);
