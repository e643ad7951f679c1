import { formatCount } from '@cube-timer/core/results';
import type { JoinQuestion } from '@cube-timer/core/sync';
import type { ReactElement } from 'react';
import { BackupWarning } from './BackupWarning';
import { AppText } from '../../ui/AppText';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';

interface JoinSheetProps {
  username: string;
  question: JoinQuestion;
  onAdd: () => void;
  onCancel: () => void;
}

export function JoinSheet({ username, question, onAdd, onCancel }: JoinSheetProps): ReactElement {
  const { solves, otherOwner } = question;
  const contents = solves > 0 ? formatCount(solves, 'solve') : 'progress';
  const origin = otherOwner
    ? `last synced with a different account, ${otherOwner}`
    : 'has never synced';
  return (
    <BottomSheet title={`Add this device’s data to ${username}?`} onClose={onCancel}>
      <AppText>{`This device has ${contents}, and ${origin}. Notes and progress are added too. Nothing in ${username} is removed or replaced.`}</AppText>
      {otherOwner !== null && <BackupWarning />}
      <AppText variant="label" tone="muted">
        {`If you keep them out, you stay signed out and nothing here changes. To use ${username} here without them, go to Settings: Export them, Erase all data, then sign in.`}
      </AppText>
      <Button kind="primary" label="Add and sync" onPress={onAdd} />
      <Button label="Cancel and keep them out" onPress={onCancel} />
    </BottomSheet>
  );
}
