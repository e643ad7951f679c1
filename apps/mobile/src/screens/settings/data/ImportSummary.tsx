import { formatCount } from '@cube-timer/core/results';
import { NOTE_MAX_CHARS } from '@cube-timer/shared/limits';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openTab, useAppNavigation } from '../../../flows/app-navigation';
import { bringBackDeleted, closeTransfer, type ImportReport } from '../../../flows/file-transfer';
import { reportingFailure } from '../../../flows/report-failure';
import { chosenSessionId } from '../../../store/current-session';
import { records } from '../../../store/records';
import { AppText } from '../../../ui/AppText';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { LinkRow, RowGroup } from '../../../ui/rows';

const solves = (count: number): string => formatCount(count, 'solve');

export function ImportSummary({ report }: { report: ImportReport }): ReactElement {
  const navigation = useAppNavigation();
  const { source, addedBySession, deletedHere, leftOut } = report;
  const added = [...addedBySession.values()].reduce((sum, count) => sum + count, 0);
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

  const openSession = async (id: string): Promise<void> => {
    closeTransfer();
    if (await reportingFailure(chosenSessionId.set(id))) openTab(navigation, 'Stats');
  };

  return (
    <>
      <AppText bold>{`Added ${solves(added)} from ${source}.`}</AppText>
      {remarks.map(([count, text]) => count > 0 && <AppText key={text}>{text}</AppText>)}
      {deletedHere.length > 0 && (
        <Banner text={`The file holds ${solves(deletedHere.length)} that you deleted here.`}>
          <Button label="Bring them back" onPress={() => bringBackDeleted(report)} />
        </Banner>
      )}
      {added > 0 && (
        <RowGroup label="Where they went">
          <View>
            {[...addedBySession].map(([id, count]) => (
              <LinkRow
                key={id}
                label={records.get('session', id)?.name ?? 'Recovered'}
                help={solves(count)}
                onPress={() => openSession(id)}
              />
            ))}
          </View>
        </RowGroup>
      )}
      {leftOut.length > 0 && (
        <RowGroup label="Left out: not ordinary 3×3">
          {leftOut.map(({ name, puzzle, solveCount }, index) => (
            <AppText
              key={index}
              variant="label"
              tone="muted"
            >{`${name} (${puzzle}): ${solves(solveCount)}`}</AppText>
          ))}
        </RowGroup>
      )}
    </>
  );
}
