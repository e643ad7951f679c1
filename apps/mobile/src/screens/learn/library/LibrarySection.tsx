import { CASE_SETS, casesOfSet, type CaseSet } from '@cube-timer/core/cases';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../../flows/app-navigation';
import { useCaseProgress } from '../../../store/case-progress';
import { AppText } from '../../../ui/AppText';
import { LinkRow } from '../../../ui/rows';

const PURPOSES: Record<CaseSet, string> = {
  F2L: 'Pair a corner with its edge',
  OLL: 'Make the top yellow',
  PLL: 'Move the last pieces home',
};

/** The Learn page's way into the library. It draws no diagram, so that Learn never loads Skia. */
export function LibrarySection(): ReactElement {
  const navigation = useAppNavigation();
  const progressOf = useCaseProgress();
  return (
    <View>
      <LinkRow
        label="CFOP coach"
        help="A good solve of your own scramble, explained"
        onPress={() => navigation.navigate('CfopCoach')}
      />
      {CASE_SETS.map((set) => {
        const cases = casesOfSet(set);
        const known = cases.filter(({ id }) => progressOf(id).status === 'known').length;
        return (
          <LinkRow
            key={set}
            label={set}
            help={PURPOSES[set]}
            trailing={
              <AppText variant="label" tone="muted" tabular>
                {known > 0 ? `${known} of ${cases.length} known` : `${cases.length} cases`}
              </AppText>
            }
            onPress={() => navigation.navigate('Library', { set })}
          />
        );
      })}
    </View>
  );
}
