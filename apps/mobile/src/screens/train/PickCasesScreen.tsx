import {
  CASE_SETS,
  caseTitle,
  casesOfSet,
  groupByShape,
  type AlgCase,
} from '@cube-timer/core/cases';
import { formatCount } from '@cube-timer/core/results';
import { RADII, SPACE } from '@cube-timer/shared/tokens';
import { useState, type ReactElement } from 'react';
import { reportingFailure } from '../../flows/report-failure';
import { pickedCaseIds } from '../../store/training';
import type { ScreenProps } from '../../types/routes';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { CaseDiagram } from '../../ui/cases/CaseDiagram';
import { Column, Inline } from '../../ui/layout';
import { Page } from '../../ui/Page';
import { themedStyles } from '../../ui/palette';
import { Selector } from '../../ui/Selector';
import { Touchable } from '../../ui/Touchable';

const DIAGRAM_SIZE = 60;

interface ShapeProps {
  shape: string;
  cases: AlgCase[];
  picked: readonly string[];
  onPick: (caseIds: string[], wanted: boolean) => void;
}

function Shape({ shape, cases, picked, onPick }: ShapeProps): ReactElement {
  const styles = useStyles();
  const caseIds = cases.map(({ id }) => id);
  const whole = caseIds.every((id) => picked.includes(id));
  return (
    <Column gap="xs">
      <Inline>
        <AppText role="heading" aria-level={2} bold style={styles.shape}>
          {shape}
        </AppText>
        <Button
          kind="quiet"
          label={whole ? 'None' : 'All'}
          aria-label={`${whole ? 'None' : 'All'} of ${shape}`}
          onPress={() => onPick(caseIds, !whole)}
        />
      </Inline>
      <Inline wrap>
        {cases.map((algCase) => {
          const chosen = picked.includes(algCase.id);
          return (
            <Touchable
              key={algCase.id}
              role="checkbox"
              aria-label={caseTitle(algCase)}
              aria-checked={chosen}
              onPress={() => onPick([algCase.id], !chosen)}
              style={[styles.tile, chosen && styles.chosenTile]}
            >
              <CaseDiagram decorative algCase={algCase} size={DIAGRAM_SIZE} />
              <AppText
                variant="caption"
                bold
                centred
                tone={chosen ? 'onPrimary' : 'text'}
                style={[styles.name, chosen && styles.chosenName]}
              >
                {caseTitle(algCase)}
              </AppText>
            </Touchable>
          );
        })}
      </Inline>
    </Column>
  );
}

export function PickCasesScreen({ navigation }: ScreenProps<'PickCases'>): ReactElement {
  const [picked, setPicked] = useState(pickedCaseIds.get);
  const [set, setSet] = useState(
    CASE_SETS.find((each) => picked[0]?.startsWith(each)) ?? CASE_SETS[0],
  );
  const choose = (caseIds: string[]): void => {
    setPicked(caseIds);
    void reportingFailure(pickedCaseIds.set(caseIds));
  };
  const pick = (caseIds: string[], wanted: boolean): void =>
    choose([...picked.filter((id) => !caseIds.includes(id)), ...(wanted ? caseIds : [])]);

  return (
    <Page
      title="Pick cases"
      actions={
        picked.length > 0 && <Button kind="quiet" label="Clear" onPress={() => choose([])} />
      }
      footer={
        <Button
          kind="primary"
          label={picked.length > 0 ? `Drill ${formatCount(picked.length, 'case')}` : 'Drill'}
          disabled={picked.length === 0}
          onPress={() =>
            navigation.replace('Drill', { caseIds: picked.join(), title: 'Picked cases' })
          }
        />
      }
    >
      <Selector
        label="Category"
        choices={CASE_SETS.map((value) => ({ value, label: value }))}
        value={set}
        onChange={setSet}
      />
      {groupByShape(casesOfSet(set)).map(({ name, cases }) => (
        <Shape key={name} shape={name} cases={cases} picked={picked} onPick={pick} />
      ))}
    </Page>
  );
}

const useStyles = themedStyles((palette) => ({
  shape: { flex: 1 },
  tile: {
    minWidth: 76,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingTop: SPACE.xs,
    borderWidth: 2,
    borderColor: palette.border,
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
  chosenTile: { borderColor: palette.primary },
  name: { alignSelf: 'stretch', padding: SPACE.xs },
  chosenName: { backgroundColor: palette.primary },
}));
