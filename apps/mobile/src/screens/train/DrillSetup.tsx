import { CASE_SETS, casesOfSet } from '@cube-timer/core/cases';
import { ladderCaseIds, ladderRungs } from '@cube-timer/core/lessons/ladder';
import { formatCount } from '@cube-timer/core/results';
import { dueCaseIds } from '@cube-timer/core/training';
import type { CaseStatus } from '@cube-timer/shared/records';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../flows/app-navigation';
import { useCaseProgress } from '../../store/case-progress';
import { AppText } from '../../ui/AppText';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { LinkRow, RowGroup } from '../../ui/rows';

interface CaseChoice {
  title: string;
  caseIds: readonly string[];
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
  choices: ladderRungs.filter(({ caseIds }) => caseIds.length > 0),
};

export function DrillSetup({ today }: { today: string }): ReactElement {
  const navigation = useAppNavigation();
  const progressOf = useCaseProgress();
  const [sheet, setSheet] = useState<Sheet | null>(null);
  const withStatus = (status: CaseStatus): string[] =>
    ladderCaseIds.filter((caseId) => progressOf(caseId).status === status);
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
  ];

  const start = ({ title, caseIds }: CaseChoice): void => {
    setSheet(null);
    navigation.navigate('Drill', { caseIds: caseIds.join(), title });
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
          label="Cross practice"
          help="Plan it, solve it, then see a shortest way"
          onPress={() => navigation.navigate('CrossPractice')}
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
