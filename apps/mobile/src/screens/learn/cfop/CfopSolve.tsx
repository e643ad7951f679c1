import { crossColourOf, pagesInto, placeWords, solverWith } from '@cube-timer/core/coach/cfop';
import type { Colour } from '@cube-timer/core/cube';
import type { Stage } from '@cube-timer/core/results';
import { useMemo, useState, type ReactElement } from 'react';
import { CoachPlayer } from '../../../components/coach/CoachPlayer';
import { useRepertoire } from '../../../flows/cfop-solver';
import { reportingFailure } from '../../../flows/report-failure';
import { crossColour, tryFirst } from '../../../store/cfop-coach-options';
import { BottomSheet } from '../../../ui/BottomSheet';
import { Column } from '../../../ui/layout';
import { LinkRow, SwitchRow } from '../../../ui/rows';
import { CaseLinks } from './CaseLinks';
import { CrossColourPicker } from './CrossColourPicker';
import { SolveInFull } from './SolveInFull';
import { SolveMoves } from './SolveMoves';
import { StageBar } from './StageBar';
import { useCfopPlan } from './use-cfop-plan';

interface CfopSolveProps {
  stickers: string;
  /** A scanned cube has none. */
  scramble?: string;
  opensAt: Stage;
  onNewCube: () => void;
}

export function CfopSolve({
  stickers,
  scramble,
  opensAt,
  onNewCube,
}: CfopSolveProps): ReactElement {
  const { knownIds, ownAlgorithms } = useRepertoire();
  const [oneLook, setOneLook] = useState(false);
  const solver = useMemo(
    () => solverWith(oneLook ? undefined : knownIds, ownAlgorithms),
    [oneLook, knownIds, ownAlgorithms],
  );
  const [cross, setCross] = useState(() =>
    scramble === undefined ? crossColourOf(stickers, crossColour.get()) : crossColour.get(),
  );
  const pages = useCfopPlan(stickers, cross, solver, opensAt);
  const [place, setPlace] = useState({ index: pages.length - 1, move: 0, jumped: true });
  const [listing, setListing] = useState(false);
  const asks = tryFirst.useValue();

  const { index, move, jumped } = place;
  const step = (to: number): void => setPlace({ index: Math.max(0, to), move: 0, jumped: false });
  const jump = (to: number): void => {
    setPlace({ index: to, move: 0, jumped: true });
    setListing(false);
  };
  const jumpToStage = (stage: Stage): void => jump(pagesInto(stage, pages).length - 1);
  const changeCross = (colour: Colour): void => {
    setCross(colour);
    step(0);
    void reportingFailure(crossColour.set(colour));
  };
  const changeLooks = (wanted: boolean): void => {
    setOneLook(wanted);
    // The last layer is planned afresh, so a later page of the old plan would not follow on.
    const lastLayerIndex = pagesInto('oll', pages).length - 1;
    if (index >= lastLayerIndex) setPlace({ ...place, index: lastLayerIndex, move: 0 });
  };

  const page = pages.at(index);
  if (!page) {
    return <SolveInFull scramble={scramble} pages={pages} onOpen={jump} onNewCube={onNewCube} />;
  }
  const { title, news } = placeWords(pages, index);
  const catchUp = jumped && index > 0 && 'To follow on your cube, see “Moves so far”.';
  const before = pages.slice(0, index);
  return (
    <>
      <CoachPlayer
        title={title}
        page={page}
        index={index}
        total={pages.length}
        prompts={asks ? page.prompts : []}
        news={catchUp || news}
        move={move}
        onMove={(made) => setPlace({ ...place, move: made })}
        onNext={() => step(index + 1)}
        onPrevious={() => step(index - 1)}
        other={{ label: 'Moves so far', onPress: () => setListing(true) }}
        progress={<StageBar pages={pages} stage={page.stage} onStage={jumpToStage} />}
      >
        {(asking) => (
          <Column gap="xs">
            {!asking && <CaseLinks page={page} ownAlgorithms={ownAlgorithms} />}
            {(oneLook || pages.some(({ oneLookId }) => oneLookId)) && (
              <SwitchRow
                label="One-look OLL and PLL"
                help="Also use the cases that you haven’t marked as known."
                value={oneLook}
                onChange={changeLooks}
              />
            )}
            {index === 0 && <CrossColourPicker value={cross} onChange={changeCross} />}
            <LinkRow label="See the whole solve" onPress={() => step(pages.length)} />
            <LinkRow label="Start with another cube" onPress={onNewCube} />
          </Column>
        )}
      </CoachPlayer>
      {listing && (
        <BottomSheet title="Moves so far" onClose={() => setListing(false)}>
          <SolveMoves scramble={scramble} first={pages[0]} pages={before} onOpen={jump} />
        </BottomSheet>
      )}
    </>
  );
}
