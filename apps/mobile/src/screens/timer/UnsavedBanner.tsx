import { formatResult } from '@cube-timer/core/results';
import type { ReactElement } from 'react';
import { writeUnsavedSolves } from '../../flows/timer/save-solve';
import { useLastSolve } from '../../store/last-solve';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';

/** Keeps every solve whose write failed on screen, until a retry or a later save stores it. */
export function UnsavedBanner(): ReactElement | null {
  const { unsaved, failure } = useLastSolve();
  if (failure === null || unsaved.length === 0) return null;
  return (
    <Banner tone="danger" text={`Not saved: ${unsaved.map(formatResult).join(', ')}. ${failure}`}>
      <Button kind="primary" label="Retry" onPress={writeUnsavedSolves} />
    </Banner>
  );
}
