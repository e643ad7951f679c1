import { startFromScramble, startFromStickers, type CfopPlace } from '@cube-timer/core/coach/cfop';
import { STAGES } from '@cube-timer/core/results';
import { useEffect, useState, type ReactElement } from 'react';
import { cfopPlace } from '../../../store/cfop-place';
import type { ScreenProps } from '../../../types/routes';
import { CfopSolve, type Opening } from './CfopSolve';
import { ChooseCfopCube } from './ChooseCfopCube';
import { ReplaceSolve } from './ReplaceSolve';

type Link = NonNullable<ScreenProps<'CfopCoach'>['route']['params']>;
type Showing = Opening | { wanted: Opening; unfinished: CfopPlace } | { error?: string };

function opening({ scramble = '', stickers, stage }: Link): Showing {
  const start = stickers === undefined ? startFromScramble(scramble) : startFromStickers(stickers);
  if (start.error !== undefined) return start;
  return { ...start, opensAt: STAGES.find((name) => name === stage) ?? 'cross' };
}

/** A scan shows the cube in the user's hands, so it leaves no other solve to go back to. */
function linkedOpening(link: Link): Showing {
  const wanted = opening(link);
  const unfinished = cfopPlace.get();
  const asks = 'opensAt' in wanted && link.stickers === undefined;
  return asks && unfinished && !unfinished.untouched ? { wanted, unfinished } : wanted;
}

function resumed(): Showing {
  const kept = cfopPlace.get();
  if (!kept) return {};
  return { stickers: kept.stickers, scramble: kept.scramble, opensAt: kept.stage, kept };
}

/** Opens the cube in the address. Without one, the unfinished solve carries on. */
export function CfopCoachScreen({ route, navigation }: ScreenProps<'CfopCoach'>): ReactElement {
  const link = route.params ?? {};
  const linked = link.stickers ?? link.scramble;
  const [{ showing, opened }, setState] = useState(() => ({ showing: resumed(), opened: 0 }));
  const show = (next: Showing): void => setState({ showing: next, opened: opened + 1 });

  const [lastLinked, setLastLinked] = useState<string>();
  if (linked !== lastLinked) {
    setLastLinked(linked);
    if (linked !== undefined) show(linkedOpening(link));
  }
  // Left in the address, the cube would start its solve again on every reload.
  useEffect(() => {
    if (linked === undefined) return;
    navigation.setParams({ scramble: undefined, stickers: undefined, stage: undefined });
  }, [linked, navigation]);

  if ('opensAt' in showing) {
    return <CfopSolve key={opened} {...showing} onNewCube={() => show({})} />;
  }
  if ('wanted' in showing) {
    return (
      <ReplaceSolve
        place={showing.unfinished}
        onResume={() => show(resumed())}
        onReplace={() => show(showing.wanted)}
      />
    );
  }
  return (
    <ChooseCfopCube
      problem={showing.error}
      onResume={() => show(resumed())}
      onScramble={(scramble) => show(opening({ scramble }))}
    />
  );
}
