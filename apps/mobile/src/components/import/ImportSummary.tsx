import { formatCount } from '@cube-timer/core/results';
import { NOTE_MAX_CHARS } from '@cube-timer/shared/limits';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  bringBackDeleted,
  closeImport,
  headlineOf,
  type ImportReport,
} from '../../flows/file-import';
import { useCurrentSession } from '../../store/current-session';
import { records } from '../../store/records';
import { useOnboarded } from '../../store/user-profile';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { LinkRow, RowGroup } from '../../ui/rows';
import { SomeOf } from './SomeOf';

const solves = (count: number): string => formatCount(count, 'solve');

export function ImportSummary({
  report,
  onOpenSession,
}: {
  report: ImportReport;
  onOpenSession?: (sessionId: string) => void;
}): ReactElement {
  const { addedBySession } = report;
  const onboarded = useOnboarded();
  const current = useCurrentSession();
  const deleted = report.deletedHere.solves.length;
  const remarks: [count: number, text: string][] = [
    [report.broughtBack, `Brought back ${solves(report.broughtBack)}.`],
    [report.updatedSolves, `Updated ${solves(report.updatedSolves)}.`],
    [report.knownSolves, `Skipped ${solves(report.knownSolves)} that you already have.`],
    [
      report.otherRecords,
      `Added or updated ${formatCount(report.otherRecords, 'record')} of progress and settings.`,
    ],
    [
      report.cutNotes,
      `Cut ${formatCount(report.cutNotes, 'comment')} to ${NOTE_MAX_CHARS} characters.`,
    ],
  ];

  return (
    <>
      <AppText bold>{headlineOf(report)}</AppText>
      {remarks.map(([count, text]) => count > 0 && <AppText key={text}>{text}</AppText>)}
      {!onboarded && current && (
        <AppText>{`Now choose your level, and you carry on in “${current.name}”.`}</AppText>
      )}
      {deleted > 0 && (
        <Banner text={`The file holds ${solves(deleted)} that you deleted here.`}>
          <Button label="Bring them back" onPress={() => bringBackDeleted(report)} />
        </Banner>
      )}
      {onOpenSession && addedBySession.size > 0 ? (
        <RowGroup label="Where they went">
          <View>
            <SomeOf items={[...addedBySession]}>
              {([id, count]) => {
                const session = records.get('session', id);
                return (
                  <LinkRow
                    key={id}
                    label={session?.name ?? 'Recovered'}
                    help={session?.practice ? `${solves(count)} · practice` : solves(count)}
                    onPress={() => {
                      closeImport();
                      onOpenSession(id);
                    }}
                  />
                );
              }}
            </SomeOf>
          </View>
        </RowGroup>
      ) : (
        <Button kind="primary" label="OK" onPress={closeImport} />
      )}
    </>
  );
}
