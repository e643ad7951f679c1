import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { PickedFile } from './picked-file';

/** Hands the text to the system's share sheet, where the user can save or send it. */
export async function offerFile(
  name: string,
  pieces: readonly string[],
  pause: () => Promise<void>,
): Promise<void> {
  // The file must outlive the sheet, since Android's target reads it later. The next export clears it.
  discardOfferedFiles();
  const file = new File(exportsFolder(), name);
  file.create({ intermediates: true });
  for (const piece of pieces) {
    file.write(piece, { append: true });
    await pause();
  }
  await shareAsync(file.uri, {
    mimeType: 'application/json',
    UTI: 'public.json',
    dialogTitle: 'Save your export',
  });
}

function exportsFolder(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export function discardOfferedFiles(): void {
  const folder = exportsFolder();
  if (folder.exists) folder.delete();
}

/** Null if the user cancels. Any type can be picked: file managers label these files unreliably. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets) return null;
  const copy = new File(assets[0].uri);
  return { size: copy.size, text: () => copy.text(), discard: () => copy.delete() };
}
