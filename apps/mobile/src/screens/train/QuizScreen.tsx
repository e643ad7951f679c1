import { casesOfSet, type AlgCase } from '@cube-timer/core/cases';
import {
  cardName,
  drillCard,
  usesFirstLook,
  type DrillCard,
} from '@cube-timer/core/training/drill-card.ts';
import {
  QUIZ_CHOICES,
  QUIZ_SETS,
  afterQuizAnswer,
  quizQuestion,
  type QuizQuestion,
  type QuizSet,
} from '@cube-timer/core/training/quiz.ts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { reportingFailure } from '../../flows/report-failure';
import { useCaseProgress } from '../../store/case-progress';
import { quizRuns } from '../../store/training';
import type { ScreenProps } from '../../types/routes';
import { AppText, LimitedText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { CaseDiagram } from '../../ui/cases/CaseDiagram';
import { CubePicture } from '../../ui/cube/CubePicture';
import { Inline, TwoPanes, useIsSideways } from '../../ui/layout';
import { Page } from '../../ui/Page';
import { SwitchRow } from '../../ui/rows';
import { Selector } from '../../ui/Selector';

const SET_CHOICES = QUIZ_SETS.map((value) => ({ value, label: value }));
const PICTURE = { shareOfHeight: 0.27, least: 140, most: 300 };
const ANSWER_DIAGRAM_SIZE = 72;

function Picture({ card, stickers }: { card: DrillCard; stickers: string }): ReactElement {
  const { algCase, byEdges, recognition } = card;
  const wanted = Math.round(useWindowDimensions().height * PICTURE.shareOfHeight);
  const size = Math.min(PICTURE.most, Math.max(PICTURE.least, wanted));
  return (
    <View style={styles.picture}>
      {algCase.set === 'PLL' ? (
        <CubePicture stickers={stickers} size={size} />
      ) : (
        <View accessible role="img" aria-label={`Seen from any side: ${recognition}`}>
          <CaseDiagram
            decorative
            algCase={algCase}
            byEdges={byEdges}
            stickers={stickers}
            size={size}
          />
        </View>
      )}
    </View>
  );
}

function Verdict({ answer, chosen }: { answer: DrillCard; chosen: DrillCard }): ReactElement {
  return chosen.algCase === answer.algCase ? (
    <Banner tone="success" text={`Right: ${cardName(answer)}`} />
  ) : (
    <Banner tone="danger" text={`Not ${chosen.title}. It is ${cardName(answer)}.`} />
  );
}

function HowToTell({ card: { algCase, byEdges, recognition } }: { card: DrillCard }): ReactElement {
  return (
    <Inline gap="md">
      <CaseDiagram decorative algCase={algCase} byEdges={byEdges} size={ANSWER_DIAGRAM_SIZE} />
      <AppText variant="label" tone="muted" style={styles.words}>
        {`As the library holds it: ${recognition}`}
      </AppText>
    </Inline>
  );
}

function Choices({
  choices,
  onChoose,
}: {
  choices: DrillCard[];
  onChoose: (algCase: AlgCase) => void;
}): ReactElement {
  return (
    <Inline wrap>
      {choices.map((card) => (
        <Button
          key={card.algCase.id}
          testID="quiz-choice"
          label={cardName(card)}
          onPress={() => onChoose(card.algCase)}
          style={styles.choice}
        />
      ))}
    </Inline>
  );
}

function Quiz({ set, onSet }: { set: QuizSet; onSet: (set: QuizSet) => void }): ReactElement {
  const progressOf = useCaseProgress();
  const sideways = useIsSideways();
  const all = casesOfSet(set);
  const started = all.filter(({ id }) => progressOf(id).status !== 'new');
  const canNarrow = started.length >= QUIZ_CHOICES && started.length < all.length;
  const [narrowed, setNarrowed] = useState(true);
  const deal = (narrow: boolean, last?: AlgCase): QuizQuestion =>
    quizQuestion(narrow && canNarrow ? started : all, quizRuns.get(), Math.random, last);
  const [question, setQuestion] = useState(() => deal(narrowed));
  const [chosen, setChosen] = useState<AlgCase | null>(null);
  const [score, setScore] = useState({ right: 0, asked: 0 });
  const { answer, choices, stickers } = question;
  // Their own cases are asked as they learnt them: in two-look OLL, as a line, an L and a dot.
  const firstLook = narrowed && canNarrow && usesFirstLook(progressOf);
  const cardOf = (algCase: AlgCase): DrillCard => drillCard(algCase, firstLook);

  const choose = (algCase: AlgCase): void => {
    const right = algCase === answer;
    setChosen(algCase);
    setScore({ right: score.right + Number(right), asked: score.asked + 1 });
    void reportingFailure(quizRuns.update((runs) => afterQuizAnswer(runs, answer.id, right)));
  };
  const ask = (narrow: boolean): void => {
    setNarrowed(narrow);
    setQuestion(deal(narrow, answer));
    setChosen(null);
  };

  return (
    <Page
      title="Recognition quiz"
      scrollKey={question}
      actions={
        score.asked > 0 && (
          <AppText variant="label" tone="muted" tabular testID="quiz-score">
            {`${score.right} of ${score.asked}`}
          </AppText>
        )
      }
      footerBeside={sideways}
      footer={
        chosen ? (
          <>
            <Verdict answer={cardOf(answer)} chosen={cardOf(chosen)} />
            <Button kind="primary" label="Next" onPress={() => ask(narrowed)} />
          </>
        ) : (
          <Choices choices={choices.map(cardOf)} onChoose={choose} />
        )
      }
    >
      <TwoPanes
        stacked={sideways}
        first={
          <>
            <LimitedText>
              <AppText role="heading" aria-level={2} variant="heading" centred>
                {set === 'PLL' ? 'Which PLL, from these two sides?' : 'Which OLL is it?'}
              </AppText>
            </LimitedText>
            <Picture card={cardOf(answer)} stickers={stickers} />
          </>
        }
        second={
          <>
            {chosen && <HowToTell card={cardOf(answer)} />}
            <Selector label="Set" choices={SET_CHOICES} value={set} onChange={onSet} />
            {canNarrow && (
              <SwitchRow
                label="Only my cases"
                help={`The ${started.length} that you know or are learning`}
                value={narrowed}
                onChange={ask}
              />
            )}
            <AppText variant="caption" tone="muted">
              Cases that you miss come back more often. Only a drill, with a cube, makes one known.
            </AppText>
          </>
        }
      />
    </Page>
  );
}

export function QuizScreen({ route, navigation }: ScreenProps<'Quiz'>): ReactElement {
  const set = QUIZ_SETS.find((each) => each === route.params?.set) ?? QUIZ_SETS[0];
  return <Quiz key={set} set={set} onSet={(chosen) => navigation.setParams({ set: chosen })} />;
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center' },
  words: { flex: 1 },
  choice: { flexGrow: 1, flexBasis: '40%', alignSelf: 'stretch', minHeight: 56 },
});
