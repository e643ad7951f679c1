import { installPackages, run } from './run.js';

installPackages();
run(process.execPath, ['scripts/build.js']);
// In this process, so that a signal sent to it stops the server.
const { register } = await import('tsx/esm/api');
register();
await import('../apps/server/src/main.ts');
