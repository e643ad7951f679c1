import { byLastUse, strandedSessionIds } from '@cube-timer/core/sessions';
import { formatCount } from '@cube-timer/core/results';
import type { Session } from '@cube-timer/shared/records';
import { SPACE } from '@cube-timer/shared/tokens';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { startSession } from '../../flows/active-session';
import { reportingFailure } from '../../flows/report-failure';
import { deleteSessionWithSolves, nameSession } from '../../flows/sessions';
import { chosenSessionId, useCurrentSession } from '../../store/current-session';
import { records, sessionSolves, useFromRecords, useHistoryLoaded } from '../../store/records';
import type { ScreenProps } from '../../types/routes';
import { AppText } from '../../ui/AppText';
import { ConfirmSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { Page } from '../../ui/Page';
import { RowGroup } from '../../ui/rows';
import { SessionKindSheet } from './SessionKindSheet';
import { SessionNameSheet } from './SessionNameSheet';
import { SessionRow } from './SessionRow';

type Dialog =
  { kind: 'create' } | { kind: 'rename' | 'delete' | 'practice'; id: string; name: string };

interface Entry extends Pick<Session, 'id' | 'name' | 'practice'> {
  recovered?: boolean;
}

export function SessionsScreen({ navigation }: ScreenProps<'Sessions'>): ReactElement {
  const sessions = useFromRecords(
    useShallow(() => byLastUse(records.list('session'), sessionSolves)),
  );
  const stranded = useFromRecords(useShallow(() => strandedSessionIds(records, sessionSolves)));
  const entries = useMemo(
    (): Entry[] => [
      ...sessions,
      ...stranded.map((id) => ({
        id,
        name: 'Recovered',
        practice: records.find('session', id)?.practice,
        recovered: true,
      })),
    ],
    [sessions, stranded],
  );
  const current = useCurrentSession();
  const loaded = useHistoryLoaded();
  const [dialog, setDialog] = useState<Dialog | null>(null);
  const close = (): void => setDialog(null);

  const switchTo = async (id: string): Promise<void> => {
    if (await reportingFailure(chosenSessionId.set(id))) navigation.goBack();
  };

  const row = ({ id, name, practice, recovered }: Entry): ReactElement => (
    <SessionRow
      id={id}
      name={name}
      practice={practice}
      current={id === current?.id}
      onOpen={() =>
        recovered ? navigation.navigate('SolveList', { sessionId: id }) : void switchTo(id)
      }
      onChooseKind={recovered ? undefined : () => setDialog({ kind: 'practice', id, name })}
      onRename={() => setDialog({ kind: 'rename', id, name })}
      onDelete={() => setDialog({ kind: 'delete', id, name })}
    />
  );

  return (
    <Page
      scroll={false}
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
      <FlatList
        data={entries}
        extraData={current?.id}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) =>
          item.id === stranded[0] ? (
            <RowGroup label="Recovered">
              <AppText variant="label" tone="muted">
                The session that held these solves was deleted or hasn’t arrived yet. Rename them to
                make a session of them again.
              </AppText>
              {row(item)}
            </RowGroup>
          ) : (
            row(item)
          )
        }
        initialNumToRender={12}
        windowSize={3}
        contentContainerStyle={styles.list}
      />
      {dialog?.kind === 'practice' && (
        <SessionKindSheet id={dialog.id} name={dialog.name} onClose={close} />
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

const styles = StyleSheet.create({ list: { gap: SPACE.md } });
