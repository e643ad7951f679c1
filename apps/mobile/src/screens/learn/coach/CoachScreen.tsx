import { useEffect, type ReactElement } from 'react';
import { HandsFreeScope } from '../../../components/viewer/hands-free';
import type { ScreenProps } from '../../../types/routes';
import { ChooseCube } from './ChooseCube';
import { CoachedSolve } from './CoachedSolve';
import { PracticeScramble } from './PracticeScramble';
import { beginning, useCoach } from './use-coach';

export function CoachScreen({ route, navigation }: ScreenProps<'Coach'>): ReactElement {
  const { stickers, scramble } = route.params ?? {};
  const [state, setState] = useCoach(stickers);
  // Left in the address, the scanned cube would start the solve again on every reload.
  useEffect(() => {
    if (stickers !== undefined) navigation.setParams({ stickers: undefined });
  }, [stickers, navigation]);

  if (scramble !== undefined) {
    return (
      <PracticeScramble
        typed={scramble}
        onLeave={(scrambled) => {
          setState(scrambled ? beginning(scrambled, 'practice') : { phase: 'choosing' });
          navigation.setParams({ scramble: undefined });
        }}
      />
    );
  }
  if (state.phase === 'choosing') {
    return (
      <ChooseCube
        problem={state.problem}
        onResume={(place) => setState({ phase: 'coaching', place })}
        onScramble={(chosen) => navigation.setParams({ scramble: chosen })}
      />
    );
  }
  return (
    <HandsFreeScope>
      <CoachedSolve
        place={state.place}
        onPlace={(place) => setState({ phase: 'coaching', place })}
        onNewCube={() => setState({ phase: 'choosing' })}
      />
    </HandsFreeScope>
  );
}
