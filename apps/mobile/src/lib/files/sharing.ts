import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { exportsFolder } from './user-files';

/** The controls' labels, and what to say afterwards. The system's sheet speaks for itself. */
export const SHARE_WORDS: Record<'picture' | 'text', { label: string; done?: string }> = {
  picture: { label: 'Share picture' },
  text: { label: 'Share text' },
};

export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}

/** `png` is a data address. */
export async function sharePicture(name: string, png: string): Promise<void> {
  const file = new File(exportsFolder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(png.slice(png.indexOf(',') + 1), { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
}
