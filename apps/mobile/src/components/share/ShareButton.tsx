import { useState, type ReactElement } from 'react';
import { IconButton } from '../../ui/Button';
import { lazyPart } from '../../ui/lazy-part';
import type { ShareSubject } from './share-content';

const ShareSheet = lazyPart(async () => (await import('./ShareSheet')).ShareSheet);

interface ShareButtonProps {
  subject: ShareSubject;
  label?: string;
  kind?: 'quiet' | 'outline';
}

/** An icon that offers its subject as a picture or as text. The rest loads when it is pressed. */
export function ShareButton({ subject, label = 'Share', kind }: ShareButtonProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton label={label} kind={kind} icon="share-outline" onPress={() => setOpen(true)} />
      {open && <ShareSheet subject={subject} onClose={() => setOpen(false)} />}
    </>
  );
}
