import { parseArgs } from 'node:util';
import manifest from '../../../package.json' with { type: 'json' };
import { serve, type ServeOptions } from './serve';
import { SETTING_NAMES, describeSettings, readSettings } from './settings';
import { backUpSqlite } from './storage/database';

const HELP = `Serves Voice Cube Timer and its sync API.

Options:
  --backup FILE  Copy the SQLite database to a new file, even while a server is running, and exit
  --version      Show the version
  --help         Show this

Settings, from the environment:
${describeSettings()}`;

const OPTIONS = {
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean', short: 'v' },
  backup: { type: 'string' },
} as const;

const STOP_GRACE_MS = 5000;

function fail(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

/** Someone who tries `--port` is looking for `PORT`. */
function refuseUnknownOptions(args: string[]): void {
  for (const token of parseArgs({ args, options: OPTIONS, strict: false, tokens: true }).tokens) {
    if (token.kind !== 'option' || Object.hasOwn(OPTIONS, token.name)) continue;
    const setting = token.name.toUpperCase().replaceAll('-', '_');
    const advice = SETTING_NAMES.includes(setting)
      ? `Set the environment variable ${setting} instead.`
      : 'Settings are environment variables, which --help lists.';
    throw new Error(`There is no option ${token.rawName}. ${advice}`);
  }
}

/** Whatever is cut off has had no reply, so its device sends it again. */
function stop(close: () => Promise<void>): void {
  close().catch(fail);
  setTimeout(() => {
    console.error(`Cut off the requests that were unfinished after ${STOP_GRACE_MS / 1000} s.`);
    process.exit();
  }, STOP_GRACE_MS).unref();
}

/** The command line. A failure is one line on stderr, and exit code 1. */
export async function runCommand({
  args,
  ...options
}: ServeOptions & { args: string[] }): Promise<void> {
  try {
    refuseUnknownOptions(args);
    const { help, version, backup } = parseArgs({ args, options: OPTIONS }).values;
    if (help) return console.log(HELP);
    if (version) return console.log(manifest.version);
    if (backup !== undefined) {
      await backUpSqlite(readSettings(options.env), backup);
      return console.log(`Backed up to ${backup}`);
    }
    const { url, dataPlace, close } = await serve(options);
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stop(close));
    console.log(`Voice Cube Timer is at ${url}\nAccounts are kept in ${dataPlace}`);
  } catch (error) {
    fail(error);
  }
}
