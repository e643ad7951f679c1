import {
  PLACEMENT_ID,
  caseRungs,
  isLearnt,
  likelyKnownSets,
  withAnswer,
  type Rung,
} from '@cube-timer/core/lessons/ladder';
import { formatCount, formatTime } from '@cube-timer/core/results';
import type { Path } from '@cube-timer/core/training';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../../flows/app-navigation';
import { nowItem, savePlacement, usePath } from '../../../flows/path';
import { reportingFailure } from '../../../flows/report-failure';
import { openSweep } from '../../../flows/train/open';
import { useHistoryLoaded } from '../../../store/records';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { EmptyNotice } from '../../../ui/EmptyNotice';
import { Page } from '../../../ui/Page';
import { LinkRow, RowGroup, SwitchRow } from '../../../ui/rows';

const TITLE = 'What you know';

const SET_WORDS: Record<string, string> = {
  'two-look-oll': 'A yellow cross, then seven corner cases such as Sune',
  'two-look-pll': 'The corners, then the edges, with six algorithms',
  f2l: 'Any pair, by algorithm or by working it out',
  'full-pll': 'All 21 cases, each in one look',
  'full-oll': 'All 57 cases, each in one look',
};

function Questions({ path, onSaved }: { path: Path; onSaved: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const { position, average } = path;
  // Only the changes are held, so that a set marked in the library meanwhile is not forgotten.
  const [answers, setAnswers] = useState<readonly { rung: Rung; known: boolean }[]>([]);
  const sets = answers.reduce(
    (before, { rung, known }) => withAnswer(before, rung, known),
    likelyKnownSets(position),
  );
  const suggested = average && !position.completedLessonIds.has(PLACEMENT_ID);
  const save = async (): Promise<void> => {
    if (await reportingFailure(savePlacement(sets))) onSaved();
  };
  return (
    <Page title={TITLE} footer={<Button kind="primary" label="Save" onPress={() => void save()} />}>
      <AppText variant="heading">Which sets do you know?</AppText>
      {suggested && (
        <AppText variant="label" tone="muted">
          These answers are suggested by your average of {formatTime(average.ms)}. Change any that
          are wrong.
        </AppText>
      )}
      <View>
        {caseRungs.map((rung) => (
          <SwitchRow
            key={rung.id}
            label={rung.title}
            help={SET_WORDS[rung.id]}
            value={sets.includes(rung)}
            onChange={(known) => setAnswers([...answers, { rung, known }])}
          />
        ))}
      </View>
      <LinkRow
        label="Know only part of a set?"
        help="Mark it shape by shape in the library"
        onPress={() => navigation.navigate('Library', { set: 'OLL' })}
      />
    </Page>
  );
}

function Outcome({ path }: { path: Path }): ReactElement {
  const navigation = useAppNavigation();
  const { title, detail } = nowItem(path);
  const known = caseRungs.filter((rung) => isLearnt(rung, path.position));
  return (
    <Page
      title={TITLE}
      footer={<Button kind="primary" label="Done" onPress={() => navigation.goBack()} />}
    >
      <Card title={`Now: ${title}`} detail={detail} />
      {known.length > 0 && (
        <RowGroup label="Find your slow cases">
          <AppText variant="label" tone="muted">
            A sweep times each case of a set once. The routine then gives you the slowest.
          </AppText>
          <View>
            {known.map(({ id, title: set, caseIds }) => (
              <LinkRow
                key={id}
                label={`Sweep ${set}`}
                help={formatCount(caseIds.length, 'case')}
                onPress={() => openSweep(navigation, { caseIds, title: set, firstLook: true })}
              />
            ))}
          </View>
        </RowGroup>
      )}
    </Page>
  );
}

export function PlacementScreen(): ReactElement {
  const path = usePath();
  const [saved, setSaved] = useState(false);
  if (!useHistoryLoaded()) {
    return (
      <Page title={TITLE}>
        <EmptyNotice title="Reading your history" detail="The questions follow in a moment." />
      </Page>
    );
  }
  return saved ? <Outcome path={path} /> : <Questions path={path} onSaved={() => setSaved(true)} />;
}
