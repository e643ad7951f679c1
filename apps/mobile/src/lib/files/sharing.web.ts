export const SHARE_WORDS = { text: 'Copy text' };

export async function shareText(message: string): Promise<void> {
  await navigator.clipboard.writeText(message);
}
