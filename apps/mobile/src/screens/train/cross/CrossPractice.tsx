import {
  CROSS_LENGTHS,
  bestWhiteCross,
  crossScramble,
  type CrossLength,
} from '@cube-timer/core/cross';
import { SOLVED_FACELETS, WHITE_ON_TOP, applyMoves, paintFacelets } from '@cube-timer/core/cube';
import { crossLengthFor, paceOf, recentAverage } from '@cube-timer/core/training';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../../flows/app-navigation';
import { reportingFailure } from '../../../flows/report-failure';
import { useScreenAwake } from '../../../lib/device/keep-awake';
import { solveStats } from '../../../store/solve-stats';
import { chosenCrossLength, countCross } from '../../../store/training';
import { userProfile } from '../../../store/user-profile';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { CubeNet } from '../../../ui/cube/CubeNet';
import { Column, Inline, TwoPanes, useIsTablet } from '../../../ui/layout';
import { Page } from '../../../ui/Page';
import { Selector } from '../../../ui/Selector';
import { TargetProgress } from '../TargetProgress';
import { CrossSolution } from './CrossSolution';

const LENGTH_CHOICES = CROSS_LENGTHS.map((value) => ({ value, label: String(value) }));
const NET_WIDTHS = { phone: 220, tablet: 340 };

interface Exercise {
  length: CrossLength;
  scramble: string;
  revealed: boolean;
}

function deal(length: CrossLength): Exercise {
  return { length, scramble: crossScramble(length, Math.random), revealed: false };
}

function startingLength(): CrossLength {
  const averageMs = recentAverage(solveStats)?.ms ?? null;
  return chosenCrossLength.get() ?? crossLengthFor(paceOf(userProfile().level, averageMs));
}

function Task({
  exercise: { length, scramble },
  onLength,
}: {
  exercise: Exercise;
  onLength: (length: CrossLength) => void;
}): ReactElement {
  const stickers = paintFacelets(applyMoves(SOLVED_FACELETS, scramble), WHITE_ON_TOP);
  const netWidth = NET_WIDTHS[useIsTablet() ? 'tablet' : 'phone'];
  return (
    <TwoPanes
      first={
        <>
          <Column gap="xs">
            <AppText variant="caption" tone="muted">
              Turns in the best cross
            </AppText>
            <Selector
              label="Turns in the best cross"
              choices={LENGTH_CHOICES}
              value={length}
              onChange={onLength}
            />
          </Column>
          <Column gap="xs">
            <AppText variant="caption" tone="muted">
              Scramble, from solved, with white on top and green in front
            </AppText>
            <AppText variant="title" testID="cross-scramble">
              {scramble}
            </AppText>
          </Column>
          <AppText>
            {`Turn the cube over (z2). Plan as much of the white cross as you can, then solve it on the bottom. It can be done in ${length} turns.`}
          </AppText>
        </>
      }
      second={
        <View style={styles.net}>
          <CubeNet stickers={stickers} width={netWidth} />
        </View>
      }
    />
  );
}

export function CrossPractice({ target }: { target: number | null }): ReactElement {
  const navigation = useAppNavigation();
  const [exercise, setExercise] = useState(() => deal(startingLength()));
  const [done, setDone] = useState(0);
  const { length, scramble, revealed } = exercise;
  useScreenAwake(useIsFocused());

  const finishCross = (next: Exercise): void => {
    setExercise(next);
    setDone(done + 1);
    void reportingFailure(countCross());
  };
  const chooseLength = (chosen: CrossLength): void => {
    setExercise(deal(chosen));
    void reportingFailure(chosenCrossLength.set(chosen));
  };
  const finished = target !== null && done >= target;

  return (
    <Page
      title="Cross practice"
      actions={finished && <Button label="Done" onPress={() => navigation.goBack()} />}
      footer={
        revealed ? (
          <Button kind="primary" label="Next scramble" onPress={() => setExercise(deal(length))} />
        ) : (
          <Inline>
            <Button grow label="Solved, next" onPress={() => finishCross(deal(length))} />
            <Button
              grow
              kind="primary"
              label="Show solution"
              onPress={() => finishCross({ ...exercise, revealed: true })}
            />
          </Inline>
        )
      }
    >
      {target !== null && <TargetProgress done={done} target={target} />}
      {revealed ? (
        <CrossSolution scramble={scramble} cross={bestWhiteCross(scramble)} />
      ) : (
        <Task exercise={exercise} onLength={chooseLength} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  net: { alignItems: 'center' },
});
