import { parseJson } from './checked';
import { isOurExport, readExport } from './export-file';
import { ImportError, refuseOversized, type ImportFile } from './import-file';
import { isCsTimerJson, readCsTimerJson } from './readers/cstimer-json';
import { isCubeDeskJson, readCubeDeskJson } from './readers/cubedesk-json';
import { isSessionCsv, readSessionCsv } from './readers/session-csv';
import { isTwistyBackup, readTwistyBackup } from './readers/twisty-backup';
import { finishSteps, type Steps } from './steps';

/** Files that people try by mistake, by how they begin. */
const WRONG_FILES: [start: RegExp, message: string][] = [
  [/^$/, 'The file is empty.'],
  [/^PK\W/, 'This is a zip archive or a spreadsheet. Import the exported file itself.'],
  [
    /^.{0,3}[^\0]\0[^\0]\0[^\0]\0/s,
    'The file was saved as UTF-16. Save it as UTF-8, or export it again.',
  ],
  [
    /^[^{[\n]*csTimer/i,
    'This is csTimer’s summary of a session, not its export. In csTimer, choose Export, then “Export to file”, and import that file.',
  ],
  [
    /^"\w+";"[^"]*";"\d+";"\d+";/,
    'This Twisty Timer backup has lost its first line. In Twisty Timer, choose Export, then “For backup”, and import that file.',
  ],
];

const UNKNOWN_FILE =
  'This is not an export from Voice Cube Timer, csTimer, Twisty Timer, CubeTime or CubeDesk.';

function* readJson(text: string): Steps<ImportFile> {
  const json = parseJson(text, 'The file') as Record<string, unknown>;
  yield 0;
  if (isOurExport(json)) return yield* readExport(json);
  if (isCsTimerJson(json)) return yield* readCsTimerJson(json);
  if (isCubeDeskJson(json)) return yield* readCubeDeskJson(json);
  throw new ImportError(UNKNOWN_FILE);
}

/** `fileName` names the session of a file that doesn't. */
export function* readImportInSteps(saved: string, fileName = ''): Steps<ImportFile> {
  refuseOversized(saved.length);
  const text = saved.replace(/^\ufeff/, '');
  const trimmed = text.trim();
  if (trimmed.startsWith('{')) return yield* readJson(trimmed);
  if (isTwistyBackup(trimmed)) return yield* readTwistyBackup(text);
  if (isSessionCsv(text)) return yield* readSessionCsv(text, fileName);
  const wrong = WRONG_FILES.find(([start]) => start.test(trimmed.slice(0, 2000)));
  throw new ImportError(wrong?.[1] ?? UNKNOWN_FILE);
}

/** Reads our own export or another timer's. Throws an `ImportError`. */
export function readImport(text: string): ImportFile {
  return finishSteps(readImportInSteps(text));
}
