import { CASE_SETS, casesOfSet } from '@cube-timer/core/cases';
import { caseRungs, ladderCaseIds } from '@cube-timer/core/lessons/ladder';
import { formatCount } from '@cube-timer/core/results';
import { PRACTICES, dueCaseIds } from '@cube-timer/core/training';
import { usesFirstLook } from '@cube-timer/core/training/drill-card.ts';
import type { CaseStatus } from '@cube-timer/shared/records';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../flows/app-navigation';
import { PRACTICE_WORDS, openDrill, openPractice, openSweep } from '../../flows/train/open';
import { useCaseProgress } from '../../store/case-progress';
import { AppText } from '../../ui/AppText';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { LinkRow, RowGroup } from '../../ui/rows';

interface CaseChoice {
  title: string;
  caseIds: readonly string[];
  firstLook?: boolean;
  sweep?: boolean;
}

type Sheet = { title: string } & ({ choices: readonly CaseChoice[] } | { whyEmpty: string });

const CATEGORIES: Sheet = {
  title: 'A category',
  choices: CASE_SETS.map((set) => ({
    title: set,
    caseIds: casesOfSet(set).map(({ id }) => id),
  })),
};

const RUNGS: Sheet = {
  title: 'A rung of the ladder',
  choices: caseRungs.map(({ title, caseIds }) => ({ title, caseIds, firstLook: true })),
};

export function DrillSetup({ today }: { today: string }): ReactElement {
  const navigation = useAppNavigation();
  const progressOf = useCaseProgress();
  const [sheet, setSheet] = useState<Sheet | null>(null);
  const withStatus = (status: CaseStatus): string[] =>
    ladderCaseIds.filter((caseId) => progressOf(caseId).status === status);
  const firstLook = usesFirstLook(progressOf);
  const byProgress = [
    {
      title: 'Learning cases',
      caseIds: withStatus('learning'),
      whyEmpty: 'You are not learning any. A case joins them when you first drill it, or miss it.',
    },
    {
      title: 'Known cases',
      caseIds: withStatus('known'),
      whyEmpty: 'None is known yet. Three correct answers in a row make a case known.',
    },
    {
      title: 'Due cases',
      caseIds: dueCaseIds(progressOf, today),
      whyEmpty:
        'Nothing is due. A case comes back 1, 3, 7 and then 14 days after you get it right.',
    },
  ].map((choice) => ({ ...choice, firstLook }));
  const known = withStatus('known');
  const knownSets = CASE_SETS.map((title) => ({
    title,
    caseIds: known.filter((caseId) => caseId.startsWith(title)),
    firstLook,
    sweep: true,
  })).filter(({ caseIds }) => caseIds.length > 0);
  const sweeps: Sheet = {
    title: 'Timed sweep',
    ...(known.length > 0
      ? { choices: knownSets }
      : { whyEmpty: 'A sweep times the cases that you know, and none is known yet.' }),
  };

  const start = (choice: CaseChoice): void => {
    setSheet(null);
    (choice.sweep ? openSweep : openDrill)(navigation, choice);
  };
  const pickCases = (): void => {
    setSheet(null);
    navigation.navigate('PickCases');
  };
  const choiceRow = (choice: CaseChoice, onPress: () => void): ReactElement => (
    <LinkRow
      key={choice.title}
      label={choice.title}
      onPress={onPress}
      trailing={
        <AppText variant="label" tone="muted" tabular>
          {choice.caseIds.length > 0 ? formatCount(choice.caseIds.length, 'case') : 'None'}
        </AppText>
      }
    />
  );

  return (
    <RowGroup label="Drills">
      <View>
        {byProgress.map((choice) =>
          choiceRow(choice, () => (choice.caseIds.length > 0 ? start(choice) : setSheet(choice))),
        )}
        <LinkRow
          label={CATEGORIES.title}
          help="F2L, OLL or PLL"
          onPress={() => setSheet(CATEGORIES)}
        />
        <LinkRow
          label={RUNGS.title}
          help="From two-look OLL to full OLL"
          onPress={() => setSheet(RUNGS)}
        />
        <LinkRow label="Pick cases" help="One by one, or by shape" onPress={pickCases} />
        <LinkRow
          label={sweeps.title}
          help="Each known case once, to find the slow ones"
          onPress={() => setSheet(sweeps)}
        />
        <LinkRow
          label="Recognition quiz"
          help="Name the PLL or OLL, with no cube"
          onPress={() => navigation.navigate('Quiz')}
        />
      </View>
      {sheet && (
        <BottomSheet title={sheet.title} onClose={() => setSheet(null)}>
          {'choices' in sheet ? (
            <View>{sheet.choices.map((choice) => choiceRow(choice, () => start(choice)))}</View>
          ) : (
            <>
              <AppText>{sheet.whyEmpty}</AppText>
              <Button kind="primary" label="Pick cases" onPress={pickCases} />
            </>
          )}
        </BottomSheet>
      )}
    </RowGroup>
  );
}

export function PracticeList(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <RowGroup label="Stage practice">
      <View>
        {PRACTICES.map((practice) => (
          <LinkRow
            key={practice}
            label={PRACTICE_WORDS[practice].title}
            help={PRACTICE_WORDS[practice].help}
            onPress={() => openPractice(navigation, practice)}
          />
        ))}
      </View>
    </RowGroup>
  );
}
