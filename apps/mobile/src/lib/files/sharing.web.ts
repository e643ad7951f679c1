export const SHARE_WORDS = {
  picture: { label: 'Save picture', done: 'The picture is in your downloads.' },
  text: { label: 'Copy text', done: 'Copied. Paste it anywhere.' },
};

export async function shareText(message: string): Promise<void> {
  if (!isSecureContext) throw new Error('A browser copies only from an https address.');
  await navigator.clipboard.writeText(message);
}

export async function sharePicture(name: string, png: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: png, download: name }).click();
}
