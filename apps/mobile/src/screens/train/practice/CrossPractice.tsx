import {
  CROSS_LENGTHS,
  bestWhiteCross,
  crossScramble,
  type CrossLength,
} from '@cube-timer/core/cross';
import { SOLVED_FACELETS, WHITE_ON_TOP, applyMoves, paintFacelets } from '@cube-timer/core/cube';
import { crossLengthFor, paceOf, recentAverage } from '@cube-timer/core/training';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { reportingFailure } from '../../../flows/report-failure';
import { solveStats } from '../../../store/solve-stats';
import { chosenCrossLength } from '../../../store/training';
import { userProfile } from '../../../store/user-profile';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { CubeNet } from '../../../ui/cube/CubeNet';
import { Column, useIsTablet } from '../../../ui/layout';
import { Page } from '../../../ui/Page';
import { Selector } from '../../../ui/Selector';
import { CrossSolution } from './CrossSolution';
import { DoneButton, PracticePage } from './PracticePage';
import { usePractice, type Exercise } from './use-practice';

const LENGTH_CHOICES = CROSS_LENGTHS.map((value) => ({ value, label: String(value) }));
/** Shorter crosses go to solvers who have yet to learn to plan one. */
const PLANNED_FROM_TURNS = 5;
const NET_WIDTHS = { phone: 220, tablet: 340 };

function deal(turns: CrossLength): Exercise {
  return { turns, scramble: crossScramble(turns, Math.random) };
}

function startingLength(): CrossLength {
  const averageMs = recentAverage(solveStats)?.ms ?? null;
  return chosenCrossLength.get() ?? crossLengthFor(paceOf(userProfile().level, averageMs));
}

export function CrossPractice({ target }: { target: number | undefined }): ReactElement {
  const [length, setLength] = useState(startingLength);
  /** The scramble whose solution is on show. */
  const [revealed, setRevealed] = useState<string | null>(null);
  const run = usePractice('cross', () => deal(length), revealed !== null);
  const { scramble, turns } = run.turn.task;
  const netWidth = NET_WIDTHS[useIsTablet() ? 'tablet' : 'phone'];

  const chooseLength = (chosen: CrossLength): void => {
    setLength(chosen);
    run.replace(deal(chosen));
    run.controls.reset();
    void reportingFailure(chosenCrossLength.set(chosen));
  };
  const showSolution = async (): Promise<void> => {
    if (await run.controls.answer(true)) setRevealed(scramble);
  };

  if (revealed !== null) {
    return (
      <Page
        title="Cross practice"
        actions={<DoneButton run={run} target={target} />}
        footer={<Button kind="primary" label="Next scramble" onPress={() => setRevealed(null)} />}
      >
        <CrossSolution pinned scramble={revealed} cross={bestWhiteCross(revealed)} />
      </Page>
    );
  }
  const { last } = run.turn;
  return (
    <PracticePage
      run={run}
      target={target}
      hold="Scramble, from solved, with white on top and green in front"
      task={`Turn the cube over (z2). ${length < PLANNED_FROM_TURNS ? 'Find the four white edges, then solve the cross' : 'Plan the whole white cross, then solve it'} on the bottom. It can be done in ${turns} turns.`}
      buttons={
        <>
          <Button grow label="Solved, next" onPress={() => run.controls.answer(true)} />
          <Button grow kind="primary" label="Show solution" onPress={showSolution} />
        </>
      }
      setting={
        <Column gap="xs">
          <AppText variant="caption" tone="muted">
            Turns in the best cross
          </AppText>
          <Selector
            label="Turns in the best cross"
            choices={LENGTH_CHOICES}
            value={length}
            onChange={chooseLength}
          />
        </Column>
      }
    >
      {last && (
        <Button
          kind="quiet"
          label="See the last one’s best cross"
          onPress={() => setRevealed(last.turn.task.scramble)}
        />
      )}
      <View style={styles.net}>
        <CubeNet
          stickers={paintFacelets(applyMoves(SOLVED_FACELETS, scramble), WHITE_ON_TOP)}
          width={netWidth}
        />
      </View>
    </PracticePage>
  );
}

const styles = StyleSheet.create({
  net: { alignItems: 'center' },
});
