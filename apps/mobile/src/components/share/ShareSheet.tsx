import { useState, type ReactElement } from 'react';
import { causeOf } from '../../lib/device/errors';
import { SHARE_WORDS, shareText } from '../../lib/files/sharing';
import { Banner } from '../../ui/Banner';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { textOf, type ShareSubject } from './share-content';

export function ShareSheet({
  subject,
  onClose,
}: {
  subject: ShareSubject;
  onClose: () => void;
}): ReactElement {
  const [error, setError] = useState<string>();
  const share = (): void =>
    void shareText(textOf(subject)).then(onClose, (cause) => setError(causeOf(cause)));
  return (
    <BottomSheet title="Share" onClose={onClose}>
      {error !== undefined && <Banner tone="danger" text={`Not shared. ${error}`} />}
      <Button label={SHARE_WORDS.text} onPress={share} />
    </BottomSheet>
  );
}
