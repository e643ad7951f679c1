import { casesWithIds } from '@cube-timer/core/cases';
import {
  findRung,
  ladderRungs,
  nextRungCases,
  rungProgress,
  rungTimes,
  type Rung,
} from '@cube-timer/core/lessons/ladder';
import { formatCount, formatTime } from '@cube-timer/core/results';
import { stepId } from '@cube-timer/core/training';
import type { ReactElement } from 'react';
import { NoSuchPage } from '../../../components/NoSuchPage';
import { openTab, useAppNavigation } from '../../../flows/app-navigation';
import { usePath } from '../../../flows/path';
import { markKnown } from '../../../flows/train/mark-known';
import { PRACTICE_WORDS, openDrill, openPractice, openSweep } from '../../../flows/train/open';
import type { AppNavigation, ScreenProps } from '../../../types/routes';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Chip } from '../../../ui/Chip';
import { Column, Inline, TwoPanes } from '../../../ui/layout';
import { NumberedList } from '../../../ui/NumberedList';
import { Page } from '../../../ui/Page';
import { ProgressBar } from '../../../ui/ProgressBar';
import { LinkRow, RowGroup } from '../../../ui/rows';
import { CaseGroup } from '../library/CaseGroup';
import { RungLessonRows } from './RungLessonRows';

function practiceOf(
  rung: Rung,
  knownCaseIds: ReadonlySet<string>,
  navigation: AppNavigation,
): { label: string; onPress: () => void } {
  const { practice, title } = rung;
  if (practice === 'cross' || practice === 'slow') {
    return {
      label: PRACTICE_WORDS[practice].title,
      onPress: () => openPractice(navigation, practice),
    };
  }
  if (practice === 'solves') {
    return {
      label: 'Time by voice',
      onPress: () => openTab(navigation, 'Timer', { mode: 'voice' }),
    };
  }
  const caseIds = nextRungCases(rung, knownCaseIds);
  const request = { caseIds, title, firstLook: true };
  if (knownCaseIds.has(caseIds[0]))
    return { label: 'Timed sweep', onPress: () => openSweep(navigation, request) };
  return {
    label: `Learn ${formatCount(caseIds.length, 'case')}`,
    onPress: () => openDrill(navigation, { ...request, mode: 'teach' }),
  };
}

function RungPage({ rung }: { rung: Rung }): ReactElement {
  const navigation = useAppNavigation();
  const { position, now, average } = usePath();
  const { done, total, finished } = rungProgress(rung, position);
  const taught = position.completedLessonIds.has(rung.lessonId);
  const place = ladderRungs.indexOf(rung);
  const following = ladderRungs.at(place + 1);
  const openLesson = (): void => navigation.navigate('RungLesson', { rungId: rung.id });
  return (
    <Page
      title={rung.title}
      footer={
        <Inline>
          <Button
            grow
            kind={taught ? 'outline' : 'primary'}
            label={taught ? 'Lesson again' : 'Open lesson'}
            onPress={openLesson}
          />
          <Button
            grow
            kind={taught ? 'primary' : 'outline'}
            {...practiceOf(rung, position.knownCaseIds, navigation)}
          />
        </Inline>
      }
    >
      <TwoPanes
        first={
          <>
            <Inline wrap>
              <AppText variant="label" tone="muted">
                Rung {place + 1} of {ladderRungs.length} · {rungTimes(rung)}
                {average && ` · You average ${formatTime(average.ms)}`}
              </AppText>
              {rung.id === stepId(now) && <Chip label="Now" inverted />}
            </Inline>
            <AppText variant="heading">{rung.summary}</AppText>
            {rung.caseIds.length > 0 && (
              <Column gap="xs">
                <ProgressBar label="Cases known" done={done} total={total} />
                <AppText
                  testID="rung-progress"
                  variant="label"
                  tone={finished ? 'success' : 'muted'}
                >
                  {done} of {total} cases known
                </AppText>
                {!finished && (
                  <Button
                    kind="quiet"
                    icon="checkmark-done"
                    label={`I know all ${total}`}
                    onPress={() => markKnown(rung.caseIds)}
                  />
                )}
              </Column>
            )}
            <RungLessonRows rung={rung} done={taught} onOpen={openLesson} />
          </>
        }
        second={
          <Card title="When you practise">
            <NumberedList items={rung.tips} />
          </Card>
        }
      />
      {rung.batches.map(({ title, caseIds, edgesOnly }) => (
        <CaseGroup key={title} title={title} cases={casesWithIds(caseIds)} byEdges={edgesOnly} />
      ))}
      {following && (
        <RowGroup label="After this">
          <LinkRow
            label={following.title}
            help={following.summary}
            onPress={() => navigation.setParams({ rungId: following.id })}
          />
        </RowGroup>
      )}
    </Page>
  );
}

export function RungScreen({ route }: ScreenProps<'Rung'>): ReactElement {
  const rung = findRung(route.params.rungId);
  return rung ? <RungPage key={rung.id} rung={rung} /> : <NoSuchPage thing="Rung" />;
}
