import { Share } from 'react-native';

export const SHARE_WORDS = { text: 'Share text' };

export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}
