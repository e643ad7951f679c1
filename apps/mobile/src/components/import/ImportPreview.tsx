import { formatCount, formatTime, formatWhole } from '@cube-timer/core/results';
import {
  totalsOf,
  type ImportFile,
  type SessionPreview,
  type SessionRole,
} from '@cube-timer/core/transfer';
import { useState, type ReactElement } from 'react';
import { closeImport, saveImport } from '../../flows/file-import';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { RowGroup } from '../../ui/rows';
import { Selector, type Choice } from '../../ui/Selector';
import { SomeOf } from './SomeOf';

const ROLES: Choice<SessionRole>[] = [
  { value: 'counted', label: 'Counted' },
  { value: 'practice', label: 'Practice' },
  { value: 'leftOut', label: 'Left out' },
];

function figuresOf({ solveCount, newCount, bestMs, doubtfulCount }: SessionPreview): string {
  return [
    formatCount(solveCount, 'solve'),
    newCount < solveCount && `${formatWhole(newCount)} new`,
    bestMs !== null && `best ${formatTime(bestMs)}`,
    doubtfulCount > 0 && `${formatWhole(doubtfulCount)} doubtful`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function SessionChoice({
  session,
  onChange,
}: {
  session: SessionPreview;
  onChange: (role: SessionRole) => void;
}): ReactElement {
  return (
    <Column gap="xs">
      <AppText variant="label" bold>
        {session.name}
      </AppText>
      <AppText variant="caption" tone="muted" tabular>
        {figuresOf(session)}
      </AppText>
      <Selector label={session.name} choices={ROLES} value={session.role} onChange={onChange} />
    </Column>
  );
}

export function ImportPreview({
  file,
  initial,
}: {
  file: ImportFile;
  initial: SessionPreview[];
}): ReactElement {
  const [sessions, setSessions] = useState(initial);
  const { newCount, best } = totalsOf(sessions);
  const hasNothing = sessions.length === 0 && file.otherRows.length === 0;
  const choose = (id: string, role: SessionRole): void =>
    setSessions((all) => all.map((each) => (each.id === id ? { ...each, role } : each)));

  return (
    <>
      {best && (
        <AppText bold testID="import-best">
          {`Best single: ${formatTime(best.bestMs)}, in “${best.name}”`}
        </AppText>
      )}
      <AppText variant="label" tone="muted">
        {hasNothing
          ? 'This file has no 3×3 solves.'
          : 'Practice sessions and doubtful times give no personal bests. You can change both later.'}
      </AppText>
      {hasNothing ? (
        <Button kind="primary" label="OK" onPress={closeImport} />
      ) : (
        <Button
          kind="primary"
          testID="import-confirm"
          label={newCount > 0 ? `Import ${formatCount(newCount, 'solve')}` : 'Continue'}
          onPress={() => saveImport(file, sessions)}
        />
      )}
      {sessions.length > 0 && (
        <RowGroup label={formatCount(sessions.length, 'session')}>
          <Column gap="lg">
            <SomeOf items={sessions}>
              {(session) => (
                <SessionChoice
                  key={session.id}
                  session={session}
                  onChange={(role) => choose(session.id, role)}
                />
              )}
            </SomeOf>
          </Column>
        </RowGroup>
      )}
      {file.leftOut.length > 0 && (
        <RowGroup label="Other puzzles, left out">
          <SomeOf items={file.leftOut}>
            {({ name, solveCount }, index) => (
              <AppText key={index} variant="label" tone="muted">
                {`${name}: ${formatCount(solveCount, 'solve')}`}
              </AppText>
            )}
          </SomeOf>
        </RowGroup>
      )}
    </>
  );
}
