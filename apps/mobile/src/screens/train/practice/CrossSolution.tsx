import type { WhiteCross } from '@cube-timer/core/cross';
import { formatCount } from '@cube-timer/core/results';
import type { ComponentProps, ReactElement } from 'react';
import { MoveViewer } from '../../../components/viewer/MoveViewer';
import { AppText, LimitedText } from '../../../ui/AppText';
import { Column } from '../../../ui/layout';

export function CrossSolution({
  scramble,
  cross: { stickers, rotation, solution, turns },
  pinned,
}: Pick<ComponentProps<typeof MoveViewer>, 'pinned'> & {
  scramble: string;
  cross: WhiteCross;
}): ReactElement {
  const groups = [
    { name: 'White down', moves: rotation },
    { name: 'Cross', moves: solution },
  ].filter(({ moves }) => moves !== '');
  return (
    <MoveViewer
      pinned={pinned}
      stickers={stickers}
      moves={groups}
      view="bottom"
      intro={
        <LimitedText>
          <Column gap="xs">
            <AppText variant="heading" testID="cross-solution">
              {turns > 0
                ? `${formatCount(turns, 'turn')}: ${rotation} ${solution}`
                : 'The white cross is already solved'}
            </AppText>
            <AppText variant="label" tone="muted">
              {`Start as you scrambled, with white on top and green in front.${rotation === 'z2' ? ' z2 turns the cube over, keeping green in front.' : ''}`}
            </AppText>
          </Column>
        </LimitedText>
      }
    >
      <Column gap="xs">
        <AppText variant="caption" tone="muted">
          Scramble
        </AppText>
        <AppText>{scramble}</AppText>
      </Column>
    </MoveViewer>
  );
}
