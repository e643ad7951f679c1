import { startFromScramble, startFromStickers } from '@cube-timer/core/coach/cfop';
import { STAGES } from '@cube-timer/core/results';
import { useMemo, type ReactElement } from 'react';
import type { ScreenProps } from '../../../types/routes';
import { CfopSolve } from './CfopSolve';
import { ChooseCfopCube } from './ChooseCfopCube';

export function CfopCoachScreen({ route, navigation }: ScreenProps<'CfopCoach'>): ReactElement {
  const { scramble, stickers, stage } = route.params ?? {};
  const start = useMemo(() => {
    if (stickers !== undefined) return startFromStickers(stickers);
    return scramble === undefined ? undefined : startFromScramble(scramble);
  }, [scramble, stickers]);
  const open = (chosen?: string): void =>
    navigation.setParams({ scramble: chosen, stickers: undefined, stage: undefined });

  if (!start || start.error !== undefined) {
    return <ChooseCfopCube problem={start?.error} onScramble={open} />;
  }
  return (
    <CfopSolve
      key={`${start.stickers} ${stage}`}
      {...start}
      opensAt={STAGES.find((name) => name === stage) ?? 'cross'}
      onNewCube={() => open()}
    />
  );
}
