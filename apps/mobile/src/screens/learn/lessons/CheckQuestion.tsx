import { startingStickers, type CheckPage } from '@cube-timer/core/lessons';
import { describeMove } from '@cube-timer/core/playback';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Pinned } from '../../../components/viewer/Pinned';
import { ViewerPanes } from '../../../components/viewer/ViewerPanes';
import { Button } from '../../../ui/Button';
import { Cube3D } from '../../../ui/cube/Cube3D';
import { usePlayback } from '../../../ui/cube/use-playback';
import { Inline } from '../../../ui/layout';
import type { ExerciseProps } from './exercise-props';

const READING_TIME_MS = 1500;
const SPEED = 0.7;

export function CheckQuestion({
  page,
  intro,
  onVerdict,
  children,
}: ExerciseProps<CheckPage>): ReactElement {
  const [chosen, setChosen] = useState<string>();
  const { cube, moves, send } = usePlayback(startingStickers(page.cube), page.moves ?? '', {
    speed: SPEED,
  });
  useEffect(() => {
    const timer = setTimeout(() => send({ type: 'play' }), READING_TIME_MS);
    return () => clearTimeout(timer);
  }, [send]);
  const { view, labels } = page.cube;
  return (
    <ViewerPanes intro={intro} stage={<Cube3D large {...cube} view={view} labels={labels} />}>
      <Pinned>
        <Inline wrap role="radiogroup" aria-label="Answers">
          {page.choices.map(({ label, reply }) => (
            <Button
              key={label}
              label={label}
              role="radio"
              aria-checked={label === chosen}
              kind={label === chosen ? 'primary' : 'outline'}
              onPress={() => {
                setChosen(label);
                onVerdict({ right: label === page.answer, text: reply });
              }}
              style={styles.choice}
            />
          ))}
        </Inline>
      </Pinned>
      {moves.length > 0 && (
        <Button
          label="Watch again"
          icon="refresh"
          kind="quiet"
          accessibilityHint={moves.map(describeMove).join('. ')}
          onPress={() => send({ type: 'play' })}
        />
      )}
      {children}
    </ViewerPanes>
  );
}

const styles = StyleSheet.create({
  choice: { flexGrow: 1, maxWidth: '100%' },
});
