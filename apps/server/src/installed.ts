import { fileURLToPath } from 'node:url';
import { runCommand } from './command';

// The `voice-cube-timer` command. It is bundled into the package, with the web app beside it.
await runCommand({
  webRoot: fileURLToPath(new URL('web', import.meta.url)),
  env: process.env,
  args: process.argv.slice(2),
});
