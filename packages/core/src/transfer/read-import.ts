import { parseJson } from './checked';
import { isCsTimerExport, readCsTimer } from './cstimer';
import { isOurExport, readExport } from './export-file';
import { ImportError, refuseOversized, type ImportFile } from './import-file';
import { finishSteps, type Steps } from './steps';
import { isTwistyBackup, readTwisty } from './twisty';

const USE_CSTIMER_EXPORT =
  'In csTimer, choose Export, then “Export to file”, and import that file.';
const USE_TWISTY_BACKUP =
  'In Twisty Timer, choose Export, then “For backup”, and import that file.';

/** Files that people try by mistake, by how they begin. */
const WRONG_FILES: [start: RegExp, message: string][] = [
  [/^$/, 'The file is empty.'],
  [/^PK\W/, 'This is a zip archive or a spreadsheet. Import the exported file itself.'],
  [
    /^.{0,3}[^\0]\0[^\0]\0[^\0]\0/s,
    'The file was saved as UTF-16. Save it as UTF-8, or export it again.',
  ],
  [
    /^"?No\.\W+Time\W+Comment\W+Scramble/i,
    `This is csTimer’s CSV of one session, which doesn’t say which puzzle it is. ${USE_CSTIMER_EXPORT}`,
  ],
  [
    /^[^{[\n]*csTimer/i,
    `This is csTimer’s summary of a session, not its export. ${USE_CSTIMER_EXPORT}`,
  ],
  [
    /^"[\d:.]+";"[^"]*";"\d{4}-/,
    `This is Twisty Timer’s export for other timers, which doesn’t say which puzzle it is. ${USE_TWISTY_BACKUP}`,
  ],
  [
    /^"\w+";"[^"]*";"\d+";"\d+";/,
    `This Twisty Timer backup has lost its first line. ${USE_TWISTY_BACKUP}`,
  ],
];

const UNKNOWN_FILE =
  'This is not a Voice Cube Timer export, a csTimer export or a Twisty Timer backup.';

export function* readImportInSteps(saved: string): Steps<ImportFile> {
  refuseOversized(saved.length);
  // This also drops a byte-order mark.
  const text = saved.trim();
  const wrong = WRONG_FILES.find(([start]) => start.test(text.slice(0, 2000)));
  if (!text.startsWith('{') && isTwistyBackup(text))
    return yield* readTwisty(saved.replace(/^\ufeff/, ''));
  if (wrong || !text.startsWith('{')) throw new ImportError(wrong?.[1] ?? UNKNOWN_FILE);
  const json = parseJson(text, 'The file') as Record<string, unknown>;
  yield 0;
  if (isOurExport(json)) return yield* readExport(json);
  if (isCsTimerExport(json)) return yield* readCsTimer(json);
  throw new ImportError(UNKNOWN_FILE);
}

/** Reads our own export, a csTimer export or a Twisty Timer backup. Throws an `ImportError`. */
export function readImport(text: string): ImportFile {
  return finishSteps(readImportInSteps(text));
}
