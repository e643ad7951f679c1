import {
  crossColourOf,
  placeOn,
  placeWords,
  positionOf,
  solverWith,
  startOfStage,
  type CfopPlace,
} from '@cube-timer/core/coach/cfop';
import type { Colour } from '@cube-timer/core/cube';
import { movesOf } from '@cube-timer/core/playback';
import type { Stage } from '@cube-timer/core/results';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { CoachPlayer } from '../../../components/coach/CoachPlayer';
import { useAppNavigation } from '../../../flows/app-navigation';
import { useRepertoire } from '../../../flows/cfop-solver';
import { reportingFailure } from '../../../flows/report-failure';
import { crossColour, tryFirst } from '../../../store/cfop-coach-options';
import { cfopPlace } from '../../../store/cfop-place';
import { BottomSheet } from '../../../ui/BottomSheet';
import { useIsCramped } from '../../../ui/cube/stage-room';
import { Column } from '../../../ui/layout';
import { LinkRow, SwitchRow } from '../../../ui/rows';
import { CaseLinks } from './CaseLinks';
import { CrossColourPicker } from './CrossColourPicker';
import { SolveInFull } from './SolveInFull';
import { SolveMoves } from './SolveMoves';
import { StageBar } from './StageBar';
import { useCfopPlan } from './use-cfop-plan';

export interface Opening {
  stickers: string;
  /** A scanned cube has none. */
  scramble?: string;
  opensAt: Stage;
  /** Where this solve was left. */
  kept?: CfopPlace;
}

function keepPlace(place: CfopPlace | null): void {
  void reportingFailure(cfopPlace.set(place), 'Your place was not saved.');
}

export function CfopSolve({
  stickers,
  scramble,
  opensAt,
  kept,
  onNewCube,
}: Opening & { onNewCube: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const { knownIds, ownAlgorithms, placed } = useRepertoire();
  const [oneLook, setOneLook] = useState(kept?.oneLook ?? false);
  const solver = useMemo(
    () => solverWith(oneLook ? undefined : knownIds, ownAlgorithms),
    [oneLook, knownIds, ownAlgorithms],
  );
  const [cross, setCross] = useState(
    () =>
      kept?.cross ??
      (scramble === undefined ? crossColourOf(stickers, crossColour.get()) : crossColour.get()),
  );
  const pages = useCfopPlan(stickers, cross, solver, kept ? undefined : opensAt);
  // The real cube may have been mixed up since the solve was left.
  const [position, setPosition] = useState(() =>
    kept ? { ...positionOf(kept, pages), jumped: true } : startOfStage(opensAt, pages),
  );
  const [openedAt] = useState(position);
  const [listing, setListing] = useState(false);
  const cramped = useIsCramped();
  const asks = tryFirst.useValue();

  const { index, move, jumped } = position;
  const page = pages.at(index);
  // Another solver's last layer is planned afresh, so the same page number would not follow on.
  const [planned, setPlanned] = useState({ solver, pages });
  if (planned.pages !== pages) {
    setPlanned({ solver, pages });
    const left = planned.pages.at(index);
    if (planned.solver !== solver && left) {
      const found = positionOf(placeOn(left, move), pages);
      setPosition({ ...found, jumped: jumped || found.jumped });
    }
  }
  const untouched = position === openedAt && (!kept || kept.untouched);
  useEffect(() => {
    if (page) keepPlace({ stickers, scramble, cross, oneLook, untouched, ...placeOn(page, move) });
  }, [stickers, scramble, cross, oneLook, untouched, page, move]);

  const step = (to: number): void =>
    setPosition({ index: Math.max(0, to), move: 0, jumped: false });
  const backOne = (): void => {
    if (index === 0) return;
    setPosition({ index: index - 1, move: movesOf(pages[index - 1].groups).length, jumped: false });
  };
  const next = (): void => {
    step(index + 1);
    if (index + 1 === pages.length) keepPlace(null);
  };
  const jump = (to: number): void => {
    setPosition({ index: to, move: 0, jumped: true });
    setListing(false);
  };
  const jumpToStage = (stage: Stage): void => setPosition(startOfStage(stage, pages));
  const changeCross = (colour: Colour): void => {
    setCross(colour);
    step(0);
    void reportingFailure(crossColour.set(colour));
  };

  if (!page) {
    return <SolveInFull scramble={scramble} pages={pages} onOpen={jump} onNewCube={onNewCube} />;
  }
  const { title, news } = placeWords(pages, index);
  const catchUp = jumped && index > 0 && 'To follow on your cube, see “Moves so far”.';
  const takesTwoLooks = pages.some(({ oneLookId }) => oneLookId);
  const stageBar = <StageBar pages={pages} stage={page.stage} onStage={jumpToStage} />;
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
        onMove={(made) => setPosition({ ...position, move: made })}
        onNext={next}
        onPrevious={() => step(index - 1)}
        onBackOne={backOne}
        other={{ label: 'Moves so far', onPress: () => setListing(true) }}
        progress={!cramped && stageBar}
      >
        {(asking) => (
          <Column gap="xs">
            {cramped && stageBar}
            {!asking && <CaseLinks page={page} ownAlgorithms={ownAlgorithms} />}
            {takesTwoLooks && !placed && (
              <LinkRow
                label="Say what I know"
                help="This solve takes two looks at a case that you may know."
                onPress={() => navigation.navigate('Placement')}
              />
            )}
            {(oneLook || takesTwoLooks) && (
              <SwitchRow
                label="One-look OLL and PLL"
                help="Also use the cases that you haven’t marked as known."
                value={oneLook}
                onChange={setOneLook}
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
