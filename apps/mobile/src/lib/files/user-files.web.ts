import { getDocumentAsync } from 'expo-document-picker';
import type { OfferedFile, PickedFile } from './picked-file';

const offeredUrls: string[] = [];

/** Downloads each file. */
export async function offerFiles(
  files: readonly OfferedFile[],
  pause: () => Promise<void>,
): Promise<void> {
  discardOfferedFiles();
  for (const { name, pieces } of files) {
    const parts: Blob[] = [];
    for (const piece of pieces) {
      parts.push(new Blob([piece]));
      await pause();
    }
    const href = URL.createObjectURL(new Blob(parts, { type: 'application/json' }));
    offeredUrls.push(href);
    Object.assign(document.createElement('a'), { href, download: name }).click();
  }
}

export function discardOfferedFiles(): void {
  for (const url of offeredUrls.splice(0)) URL.revokeObjectURL(url);
}

export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets?.[0]?.file) return null;
  const [{ file, uri }] = assets;
  const { name, size } = file;
  return { name, size, text: () => file.text(), discard: () => URL.revokeObjectURL(uri) };
}
