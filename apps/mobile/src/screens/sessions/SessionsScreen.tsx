import { strandedSessionIds } from '@cube-timer/core/sessions';
import { formatCount } from '@cube-timer/core/results';
import { useState, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { startSession } from '../../flows/active-session';
import { reportingFailure } from '../../flows/report-failure';
import { deleteSessionWithSolves, nameSession } from '../../flows/sessions';
import { chosenSessionId, useCurrentSession } from '../../store/current-session';
import {
  records,
  sessionSolves,
  useFromRecords,
  useHistoryLoaded,
  useRecordList,
} from '../../store/records';
import type { ScreenProps } from '../../types/routes';
import { AppText } from '../../ui/AppText';
import { ConfirmSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { Page } from '../../ui/Page';
import { RowGroup } from '../../ui/rows';
import { SessionNameSheet } from './SessionNameSheet';
import { SessionRow } from './SessionRow';

type Dialog = { kind: 'create' } | { kind: 'rename' | 'delete'; id: string; name: string };

export function SessionsScreen({ navigation }: ScreenProps<'Sessions'>): ReactElement {
  const sessions = [...useRecordList('session')].sort((a, b) => b.createdAt - a.createdAt);
  const stranded = useFromRecords(useShallow(() => strandedSessionIds(records, sessionSolves)));
  const current = useCurrentSession();
  const loaded = useHistoryLoaded();
  const [dialog, setDialog] = useState<Dialog | null>(null);
  const close = (): void => setDialog(null);

  const switchTo = async (id: string): Promise<void> => {
    if (await reportingFailure(chosenSessionId.set(id))) navigation.goBack();
  };

  const row = (id: string, name: string, onOpen: () => void): ReactElement => (
    <SessionRow
      key={id}
      id={id}
      name={name}
      current={id === current?.id}
      onOpen={onOpen}
      onRename={() => setDialog({ kind: 'rename', id, name })}
      onDelete={() => setDialog({ kind: 'delete', id, name })}
    />
  );

  return (
    <Page
      title="Sessions"
      footer={
        <Button
          kind="primary"
          icon="add"
          label="New session"
          onPress={() => setDialog({ kind: 'create' })}
        />
      }
    >
      {sessions.map(({ id, name }) => row(id, name, () => void switchTo(id)))}
      {stranded.length > 0 && (
        <RowGroup label="Recovered">
          <AppText variant="label" tone="muted">
            The session that held these solves was deleted or hasn’t arrived yet. Rename them to
            make a session of them again.
          </AppText>
          {stranded.map((id) =>
            row(id, records.find('session', id)?.name ?? 'Recovered', () =>
              navigation.navigate('SolveList', { sessionId: id }),
            ),
          )}
        </RowGroup>
      )}
      {dialog?.kind === 'create' && (
        <SessionNameSheet
          title="New session"
          initialName=""
          onSave={startSession}
          onClose={close}
        />
      )}
      {dialog?.kind === 'rename' && (
        <SessionNameSheet
          title="Rename session"
          initialName={dialog.name}
          onSave={(name) => nameSession(dialog.id, name)}
          onClose={close}
        />
      )}
      {dialog?.kind === 'delete' && (
        <ConfirmSheet
          title={`Delete “${dialog.name}”?`}
          detail={`This deletes the session and ${loaded ? `its ${formatCount(sessionSolves.of(dialog.id).solves.length, 'solve')}` : 'all its solves'}. It can’t be undone.`}
          confirmLabel="Delete"
          onConfirm={() => {
            close();
            void reportingFailure(deleteSessionWithSolves(dialog.id), 'Not deleted.');
          }}
          onClose={close}
        />
      )}
    </Page>
  );
}
