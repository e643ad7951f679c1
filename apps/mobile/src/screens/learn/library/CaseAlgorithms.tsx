import { checkOwnAlgorithm, type AlgCase } from '@cube-timer/core/cases';
import { useMemo, useState, type ReactElement } from 'react';
import { reportingFailure } from '../../../flows/report-failure';
import { offerUndo } from '../../../flows/undo';
import { caseProgressIndex, setUserAlg } from '../../../store/case-progress';
import { AppText } from '../../../ui/AppText';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { AlgorithmText } from '../../../ui/cases/AlgorithmText';
import { Inline } from '../../../ui/layout';
import { RowGroup } from '../../../ui/rows';
import { OwnAlgorithmSheet } from './OwnAlgorithmSheet';

interface CaseAlgorithmsProps {
  algCase: AlgCase;
  userAlg: string | null;
}

/** The main algorithm, and the user's own. */
export function CaseAlgorithms({ algCase, userAlg }: CaseAlgorithmsProps): ReactElement {
  const [editing, setEditing] = useState(false);
  const own = useMemo(
    () => (userAlg === null ? null : checkOwnAlgorithm(algCase, userAlg)),
    [algCase, userAlg],
  );
  const remove = async (): Promise<void> => {
    if (!(await reportingFailure(setUserAlg(algCase.id, null)))) return;
    offerUndo(
      'Your algorithm was removed',
      () => caseProgressIndex.progressOf(algCase.id).userAlg === null,
      () => void reportingFailure(setUserAlg(algCase.id, userAlg)),
    );
  };
  return (
    <>
      <RowGroup label="Main algorithm">
        <AlgorithmText alg={algCase.groupedAlg} />
      </RowGroup>
      {own ? (
        <RowGroup label="Your algorithm">
          {own.ok ? (
            <>
              <AlgorithmText alg={own.algorithm} />
              <AppText variant="caption" tone="muted">
                Drills and the cube below use yours.
              </AppText>
            </>
          ) : (
            <Banner tone="warning" text={`“${userAlg}” is not used. ${own.reason}`} />
          )}
          <Inline>
            <Button grow label="Edit" onPress={() => setEditing(true)} />
            <Button grow label="Remove" onPress={() => void remove()} />
          </Inline>
        </RowGroup>
      ) : (
        <Button
          icon="create-outline"
          label="Use my own algorithm"
          onPress={() => setEditing(true)}
        />
      )}
      {editing && (
        <OwnAlgorithmSheet
          algCase={algCase}
          saved={userAlg ?? ''}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
