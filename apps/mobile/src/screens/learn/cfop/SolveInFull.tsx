import { turnsInWords, turnsOfStage, type CfopPage } from '@cube-timer/core/coach/cfop';
import { STAGES, STAGE_NAMES } from '@cube-timer/core/results';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceOfWays } from '../../../components/coach/parts';
import { useAppNavigation } from '../../../flows/app-navigation';
import { tryScrambleAgain } from '../../../flows/timer/retry';
import { AppText } from '../../../ui/AppText';
import { Card } from '../../../ui/Card';
import { Inline, TwoPanes } from '../../../ui/layout';
import { Page } from '../../../ui/Page';
import { OneLookOffers } from './CaseLinks';
import { SolveMoves } from './SolveMoves';

interface SolveInFullProps {
  scramble?: string;
  pages: readonly CfopPage[];
  onOpen: (index: number) => void;
  onNewCube: () => void;
}

export function SolveInFull({
  scramble,
  pages,
  onOpen,
  onNewCube,
}: SolveInFullProps): ReactElement {
  const navigation = useAppNavigation();
  const other =
    scramble === undefined
      ? { label: 'Go through it again', onPress: () => onOpen(0) }
      : { label: 'Time this scramble', onPress: () => tryScrambleAgain(navigation, scramble) };
  const total = pages.reduce((sum, { turns }) => sum + turns, 0);
  return (
    <Page
      title={`Solved in ${turnsInWords(total)}`}
      footer={<ChoiceOfWays main={{ label: 'Another cube', onPress: onNewCube }} other={other} />}
    >
      <TwoPanes
        first={
          <>
            <Card>
              <Inline wrap style={styles.stages}>
                {STAGES.map((stage) => (
                  <View key={stage} accessible>
                    <AppText variant="title" centred tabular>
                      {turnsOfStage(pages, stage)}
                    </AppText>
                    <AppText variant="caption" tone="muted" centred>
                      {STAGE_NAMES[stage]}
                    </AppText>
                  </View>
                ))}
              </Inline>
            </Card>
            <OneLookOffers pages={pages} />
          </>
        }
        second={<SolveMoves scramble={scramble} first={pages[0]} pages={pages} onOpen={onOpen} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  stages: { justifyContent: 'space-around' },
});
