import { formatCount } from '@cube-timer/core/results';
import type { JoinQuestion } from '@cube-timer/core/sync';
import { useState, type ReactElement } from 'react';
import { AppText } from '../../ui/AppText';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { ExportButton } from '../import/ExportButton';
import { BackupWarning } from './BackupWarning';

interface JoinSheetProps {
  username: string;
  question: JoinQuestion;
  onAdd: () => void;
  onErase: () => void;
  onCancel: () => void;
}

/** One sheet for both questions, since iOS can't open one while another is closing. */
export function JoinSheet({
  username,
  question: { solves, otherOwner },
  onAdd,
  onErase,
  onCancel,
}: JoinSheetProps): ReactElement {
  const [keepingOut, setKeepingOut] = useState(false);
  const contents = solves > 0 ? formatCount(solves, 'solve') : 'progress';
  const origin = otherOwner
    ? `last synced with a different account, ${otherOwner}`
    : 'has never synced';
  return (
    <BottomSheet
      title={keepingOut ? 'Sign in without them?' : `Add this device’s data to ${username}?`}
      onClose={onCancel}
    >
      {keepingOut ? (
        <>
          <BackupWarning />
          <AppText>{`A signed-in device syncs all that it holds, so this one is erased first: its ${contents}, its settings and any taught voice. Export saves a file that Import can bring back.`}</AppText>
          <ExportButton label="Export" />
          <Button kind="danger" label="Erase and sign in" onPress={onErase} />
          <Button label="Stay signed out" onPress={onCancel} />
        </>
      ) : (
        <>
          <AppText>{`This device has ${contents}, and ${origin}. Notes and progress are added too. Nothing in ${username} is removed or replaced.`}</AppText>
          {otherOwner !== null && <BackupWarning />}
          <Button kind="primary" label="Add and sync" onPress={onAdd} />
          <Button label="Keep them out" onPress={() => setKeepingOut(true)} />
        </>
      )}
    </BottomSheet>
  );
}
