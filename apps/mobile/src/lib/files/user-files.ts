import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { OfferedFile, PickedFile } from './picked-file';

/** Hands each file to the system's share sheet, where the user can save or send it. */
export async function offerFiles(
  files: readonly OfferedFile[],
  pause: () => Promise<void>,
): Promise<void> {
  // A file must outlive the sheet, since Android's target reads it later. The next export clears it.
  discardOfferedFiles();
  for (const { name, pieces } of files) {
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
}

export function exportsFolder(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export function discardOfferedFiles(): void {
  const folder = exportsFolder();
  if (folder.exists) folder.delete();
}

/** Null if the user cancels. Any type can be picked: file managers label these files unreliably. */
export async function pickFile(): Promise<PickedFile | null> {
  // The picker would copy a file of any size before the app could refuse it.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  if (!assets) return null;
  const [{ uri, name, size }] = assets;
  const file = new File(uri);
  return {
    name,
    size: size ?? file.size,
    text: () => file.text(),
    discard() {
      // iOS always hands over a temporary copy. Android's address is the user's own file.
      if (Platform.OS === 'ios') file.delete();
    },
  };
}
