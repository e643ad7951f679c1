import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './picked-file';

let offeredUrl: string | undefined;

/** Downloads the text as a file. */
export async function offerFile(
  name: string,
  pieces: readonly string[],
  pause: () => Promise<void>,
): Promise<void> {
  const parts: Blob[] = [];
  for (const piece of pieces) {
    parts.push(new Blob([piece]));
    await pause();
  }
  discardOfferedFiles();
  offeredUrl = URL.createObjectURL(new Blob(parts, { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href: offeredUrl, download: name }).click();
}

export function discardOfferedFiles(): void {
  if (offeredUrl) URL.revokeObjectURL(offeredUrl);
}

export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets?.[0]?.file) return null;
  const [{ file, uri }] = assets;
  return { size: file.size, text: () => file.text(), discard: () => URL.revokeObjectURL(uri) };
}
