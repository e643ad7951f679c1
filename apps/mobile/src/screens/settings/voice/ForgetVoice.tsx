import { useState, type ReactElement } from 'react';
import { reportingFailure } from '../../../flows/report-failure';
import { forgetVoice, taught } from '../../../store/voice-taught';
import { ConfirmSheet } from '../../../ui/BottomSheet';
import { Button } from '../../../ui/Button';

export function ForgetVoice({ onForgotten }: { onForgotten: () => void }): ReactElement | null {
  const [asking, setAsking] = useState(false);
  if (Object.keys(taught.useValue().voice.words).length === 0) return null;

  async function forget(): Promise<void> {
    setAsking(false);
    if (await reportingFailure(forgetVoice(), 'Not forgotten.')) onForgotten();
  }

  return (
    <>
      <Button kind="danger" label="Forget my voice" onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title="Forget my voice?"
          detail="Every word that you taught is removed from this device. Your solves stay."
          confirmLabel="Forget"
          onConfirm={() => void forget()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
