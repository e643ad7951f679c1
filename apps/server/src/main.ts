import { fileURLToPath } from 'node:url';
import { runCommand } from './command';

await runCommand({
  webRoot: fileURLToPath(new URL('../../mobile/dist', import.meta.url)),
  env: process.env,
  args: process.argv.slice(2),
});
