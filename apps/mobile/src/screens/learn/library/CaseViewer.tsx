import { setupsOf, solvedStickersFor, viewerGroups, type AlgCase } from '@cube-timer/core/cases';
import { applyMoves } from '@cube-timer/core/cube';
import { useMemo, useState, type ReactElement } from 'react';
import { MoveViewer } from '../../../components/viewer/MoveViewer';
import { AppText } from '../../../ui/AppText';
import { Column } from '../../../ui/layout';
import { Selector } from '../../../ui/Selector';

const SHOWS = [
  { value: 'algorithm', label: 'Algorithm' },
  { value: 'setup', label: 'Setup' },
] as const;

interface CaseViewerProps {
  algCase: AlgCase;
  algorithm: string;
}

/** One 3D cube, which plays the algorithm or the moves that make its case. */
export function CaseViewer({ algCase, algorithm }: CaseViewerProps): ReactElement {
  const [shown, setShown] = useState<(typeof SHOWS)[number]['value']>('algorithm');
  const [setup] = setupsOf(algCase);
  const playing = useMemo(() => {
    const solved = solvedStickersFor(algCase.set);
    return shown === 'setup'
      ? { stickers: solved, moves: setup }
      : { stickers: applyMoves(solved, setup), moves: viewerGroups(algorithm) };
  }, [algCase, algorithm, setup, shown]);
  const intro = (
    <Column gap="sm">
      <Selector label="Moves to watch" choices={SHOWS} value={shown} onChange={setShown} />
      {shown === 'setup' && (
        <Column gap="xs">
          <AppText variant="label" tone="muted">
            To make this case, hold a solved cube with yellow on top and green in front.
          </AppText>
          <AppText testID="case-setup" variant="heading">
            {setup}
          </AppText>
        </Column>
      )}
    </Column>
  );
  return <MoveViewer {...playing} intro={intro} />;
}
