import { parseArgs } from 'node:util';
import { serve, type ServeOptions } from './serve';
import { describeSettings, readSettings } from './settings';
import { backUpSqlite } from './storage/database';

const HELP = `Serves Voice Cube Timer and its sync API.

Options:
  --backup FILE  Copy the SQLite database to a new file, even while a server is running, and exit
  --help         Show this

Settings, from the environment:
${describeSettings()}`;

const OPTIONS = { help: { type: 'boolean', short: 'h' }, backup: { type: 'string' } } as const;

function fail(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

/** The command line. A failure is one line on stderr, and exit code 1. */
export async function runCommand({
  args,
  ...options
}: ServeOptions & { args: string[] }): Promise<void> {
  try {
    const { help, backup } = parseArgs({ args, options: OPTIONS }).values;
    if (help) return console.log(HELP);
    if (backup !== undefined) {
      await backUpSqlite(readSettings(options.env), backup);
      return console.log(`Backed up to ${backup}`);
    }
    const { url, dataPlace, close } = await serve(options);
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => close().catch(fail));
    console.log(`Voice Cube Timer is at ${url}\nAccounts are kept in ${dataPlace}`);
  } catch (error) {
    fail(error);
  }
}
