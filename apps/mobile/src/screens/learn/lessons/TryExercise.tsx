import { applyMoves, formatMoves, invertMoves, parseMoves } from '@cube-timer/core/cube';
import { judgeAttempt, startingStickers, type TryPage } from '@cube-timer/core/lessons';
import { SIZES } from '@cube-timer/shared/tokens';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Pinned } from '../../../components/viewer/Pinned';
import { ViewerPanes } from '../../../components/viewer/ViewerPanes';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Cube3D } from '../../../ui/cube/Cube3D';
import { usePlayback } from '../../../ui/cube/use-playback';
import { Inline } from '../../../ui/layout';
import type { ExerciseProps, Verdict } from './exercise-props';

const SINGLE_MOVE_SPEED = 1.25;
const SEQUENCE_SPEED = 2.5;
/** How many of the latest presses fit beside Undo. More would push the buttons from under the thumb. */
const RECALLED = { letters: 8, names: 1 };

function verdictOn(page: TryPage, pressed: readonly string[]): Verdict | null {
  const { status } = judgeAttempt(page, pressed);
  if (status === 'going') return null;
  if (status === 'done') return { right: true, text: page.praise };
  return { right: false, text: 'Not that way. Tap Undo and try again.' };
}

export function TryExercise({
  page,
  intro,
  onVerdict,
  children,
}: ExerciseProps<TryPage>): ReactElement {
  const start = startingStickers(page.cube);
  const [pressed, setPressed] = useState<readonly string[]>([]);
  const [latest, setLatest] = useState({ from: start, moves: '' });
  const [hinting, setHinting] = useState(false);
  const speed = latest.moves.includes(' ') ? SEQUENCE_SPEED : SINGLE_MOVE_SPEED;
  const { cube, send } = usePlayback(latest.from, latest.moves, { speed });
  useEffect(() => send({ type: 'play' }), [latest, send]);

  const make = (moves: string, nowPressed: readonly string[]): void => {
    setLatest({ from: applyMoves(start, pressed.join(' ')), moves });
    setPressed(nowPressed);
    setHinting(false);
    onVerdict(verdictOn(page, nowPressed));
  };
  const undo = (): void =>
    make(formatMoves(invertMoves(parseMoves(pressed[pressed.length - 1]))), pressed.slice(0, -1));

  const attempt = judgeAttempt(page, pressed);
  const hint = hinting && attempt.status === 'going' ? attempt.next : undefined;
  const nameOf = (move: string): string =>
    page.buttons.find((button) => button.move === move)?.label ?? move;
  const named = page.buttons.some(({ label }) => label !== undefined);
  const recent = pressed.slice(-RECALLED[named ? 'names' : 'letters']).map(nameOf);
  const soFar = `${recent.length < pressed.length ? '…' : 'So far:'} ${recent.join(' ')}`;
  const { view, labels } = page.cube;
  return (
    <ViewerPanes
      intro={intro}
      turns={pressed.length + Number(hinting)}
      stage={
        <Cube3D
          large
          {...cube}
          arrow={cube.arrow ?? parseMoves(hint ?? '')[0]}
          subject={page.title}
          view={view}
          labels={labels}
        />
      }
    >
      <Pinned>
        <Inline wrap role="group" aria-label="Turns">
          {page.buttons.map(({ move }) => (
            <Button
              key={move}
              repeatable
              label={nameOf(move)}
              kind={move === hint ? 'primary' : 'outline'}
              onPress={() => make(move, [...pressed, move])}
              style={styles.turn}
            />
          ))}
        </Inline>
        <Inline wrap>
          <AppText
            variant="label"
            tone="muted"
            aria-live="polite"
            numberOfLines={2}
            style={styles.soFar}
          >
            {hint ? `Next: ${nameOf(hint)}` : pressed.length > 0 && soFar}
          </AppText>
          <Button
            label="Hint"
            icon="bulb-outline"
            kind="quiet"
            disabled={attempt.status !== 'going'}
            onPress={() => setHinting(true)}
          />
          <Button
            label="Undo"
            repeatable
            icon="arrow-undo-outline"
            kind={attempt.status === 'astray' ? 'primary' : 'quiet'}
            disabled={pressed.length === 0}
            onPress={undo}
          />
        </Inline>
      </Pinned>
      {children}
    </ViewerPanes>
  );
}

const styles = StyleSheet.create({
  turn: { flexGrow: 1 },
  soFar: { flex: 1, minWidth: 2 * SIZES.touchTarget },
});
