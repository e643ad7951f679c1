import { stepLessonId } from '@cube-timer/core/coach/beginner/help.ts';
import { STAGE_NAMES, formatCount } from '@cube-timer/core/results';
import { ROUTINE_MINUTES, type TrainingDay } from '@cube-timer/core/training';
import { SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../../flows/app-navigation';
import { nowItem } from '../../../flows/path';
import { reportingFailure } from '../../../flows/report-failure';
import { routineByVoice, routineMinutes } from '../../../store/training';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { CaseDiagram } from '../../../ui/cases/CaseDiagram';
import { Chip } from '../../../ui/Chip';
import { Icon } from '../../../ui/Icon';
import { Column, Inline } from '../../../ui/layout';
import { LinkRow, RowGroup, SwitchRow } from '../../../ui/rows';
import { Selector } from '../../../ui/Selector';
import { CASES_SHOWN, blockWords, cardsOf, namedCases, openBlock, openReview } from './blocks';
import { goalSeconds, seconds, tenths } from './seconds';

const MINUTE_CHOICES = ROUTINE_MINUTES.map((value) => ({ value, label: String(value) }));

const PICTURE_SIZE = 40;

function headline({ path: { now, weakest, position } }: TrainingDay): string {
  if (now.kind === 'course' && now.task.kind !== 'timer') {
    const hasSolved = now.task.kind === 'alone' || position.completedLessonIds.has(stepLessonId(7));
    return hasSolved ? 'Towards solving alone' : 'Towards your first solve';
  }
  return weakest === 'none' ? 'General routine' : `${STAGE_NAMES[weakest]} is your weakest stage`;
}

function reasonInBrief({ plan, reason, path }: TrainingDay): string | null {
  const weak = reason.stages.find(({ stage }) => stage === plan.weakestStage);
  if (!weak || weak.meanMs <= weak.targetMs || path.tasks.length > 0) return null;
  const [mean, target] = [weak.meanMs, weak.targetMs].map((ms) => seconds(tenths(ms)));
  return `It takes you ${mean}. To solve in ${goalSeconds(plan.goalMs)}, aim for ${target}.`;
}

function CasePictures({ caseIds }: { caseIds: readonly string[] }): ReactElement | null {
  if (caseIds.length === 0) return null;
  return (
    <Inline gap="xs" wrap>
      {cardsOf(caseIds.slice(0, CASES_SHOWN)).map(({ algCase, byEdges }) => (
        <CaseDiagram
          key={algCase.id}
          decorative
          algCase={algCase}
          byEdges={byEdges}
          size={PICTURE_SIZE}
        />
      ))}
    </Inline>
  );
}

function Now({ day }: { day: TrainingDay }): ReactElement {
  const { title, detail } = nowItem(day.path);
  return (
    <Column gap="xs" accessible testID="routine-now" style={styles.step}>
      <Inline>
        <Chip label="Now" inverted />
        <AppText variant="label" bold style={styles.now}>
          {title}
        </AppText>
      </Inline>
      {!day.plan.blocks.some((block) => blockWords(block).detail.startsWith(detail)) && (
        <AppText variant="label" tone="muted">
          {detail}
        </AppText>
      )}
    </Column>
  );
}

function BlockRow({ day, index }: { day: TrainingDay; index: number }): ReactElement {
  const navigation = useAppNavigation();
  const block = day.plan.blocks[index];
  const done = day.done[index];
  const finished = done >= block.target;
  const { title, detail } = blockWords(block);
  return (
    <LinkRow
      testID="routine-block"
      label={title}
      help={detail}
      below={<CasePictures caseIds={block.caseIds} />}
      onPress={() => openBlock(navigation, day, index)}
      leading={
        <Icon
          name={finished ? 'checkmark-circle' : 'ellipse-outline'}
          tone={finished ? 'success' : 'muted'}
          size={24}
        />
      }
      trailing={
        <View style={styles.amounts}>
          <AppText variant="label" tabular>{`${block.minutes} min`}</AppText>
          {done > 0 && (
            <AppText variant="caption" tone={finished ? 'success' : 'muted'} tabular>
              {finished ? 'Done' : `${done} of ${block.target}`}
            </AppText>
          )}
        </View>
      }
    />
  );
}

/** Opens the first block that is not finished. */
export function StartButton({ day }: { day: TrainingDay }): ReactElement {
  const navigation = useAppNavigation();
  const { plan, done } = day;
  const next = plan.blocks.findIndex(({ target }, index) => done[index] < target);
  return (
    <Button
      kind="primary"
      label={done.some((count) => count > 0) ? 'Continue' : 'Start'}
      onPress={() => openBlock(navigation, day, next)}
    />
  );
}

/** `children` go under the blocks. */
export function RoutineCard({
  day,
  children,
}: {
  day: TrainingDay;
  children: ReactNode;
}): ReactElement {
  const navigation = useAppNavigation();
  const { plan, reviewCaseIds } = day;
  const brief = reasonInBrief(day);
  return (
    <RowGroup label="Today’s routine">
      <View>
        <AppText variant="heading">{headline(day)}</AppText>
        {brief !== null && (
          <AppText variant="label" tone="muted">
            {brief}
          </AppText>
        )}
      </View>
      <Now day={day} />
      <View>
        {plan.blocks.map(({ type, lessonId }, index) => (
          <BlockRow key={`${type}${lessonId}${index}`} day={day} index={index} />
        ))}
      </View>
      {children}
      {reviewCaseIds.length > 0 && (
        <LinkRow
          label={`Optional review: ${formatCount(reviewCaseIds.length, 'case')} due`}
          help={namedCases(reviewCaseIds)}
          below={<CasePictures caseIds={reviewCaseIds} />}
          onPress={() => openReview(navigation, reviewCaseIds)}
        />
      )}
    </RowGroup>
  );
}

export function RoutineSettings({ onCourse }: { onCourse: boolean }): ReactElement {
  const byVoice = routineByVoice.useValue();
  return (
    <Column gap="xs">
      <AppText variant="label" tone="muted">
        Minutes a day
      </AppText>
      <Selector<number>
        label="Minutes a day"
        choices={MINUTE_CHOICES}
        value={routineMinutes.useValue()}
        onChange={(minutes) => void reportingFailure(routineMinutes.set(minutes))}
      />
      {!onCourse && (
        <SwitchRow
          label="Timed solves by voice"
          help={
            byVoice
              ? 'Only voice solves with splits count for that block'
              : 'Any solve counts, but only splits find your weakest stage'
          }
          value={byVoice}
          onChange={(wanted) => void reportingFailure(routineByVoice.set(wanted))}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  step: { paddingTop: SPACE.xs },
  now: { flex: 1 },
  amounts: { alignItems: 'flex-end' },
});
