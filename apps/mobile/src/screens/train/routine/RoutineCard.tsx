import { STAGE_NAMES, formatCount } from '@cube-timer/core/results';
import { ROUTINE_MINUTES, type TrainingDay } from '@cube-timer/core/training';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../../flows/app-navigation';
import { reportingFailure } from '../../../flows/report-failure';
import { routineMinutes } from '../../../store/training';
import { AppText } from '../../../ui/AppText';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Column } from '../../../ui/layout';
import { LinkRow, RowGroup } from '../../../ui/rows';
import { Selector } from '../../../ui/Selector';
import { blockWords, namedCases, openBlock } from './blocks';
import { goalSeconds, seconds, tenths } from './seconds';

const MINUTE_CHOICES = ROUTINE_MINUTES.map((value) => ({ value, label: String(value) }));

function headline({ plan }: TrainingDay): string {
  if (plan.weakestStage !== 'none')
    return `${STAGE_NAMES[plan.weakestStage]} is your weakest stage`;
  return plan.blocks[0].type === 'lesson' ? 'Towards your first solve' : 'General routine';
}

function reasonInBrief({ plan, reason }: TrainingDay): string | null {
  const weak = reason.stages.find(({ stage }) => stage === plan.weakestStage);
  if (!weak || reason.weakest === 'none') return null;
  const [mean, target] = [weak.meanMs, weak.targetMs].map((ms) => seconds(tenths(ms)));
  return `It takes you ${mean}. To solve in ${goalSeconds(plan.goalMs)}, aim for ${target}.`;
}

function BlockRow({ day, index }: { day: TrainingDay; index: number }): ReactElement {
  const navigation = useAppNavigation();
  const block = day.plan.blocks[index];
  const done = day.done[index];
  const finished = done >= block.target;
  const { title, detail } = blockWords(block, day);
  return (
    <LinkRow
      testID="routine-block"
      label={title}
      help={detail}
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

export function RoutineCard({ day }: { day: TrainingDay }): ReactElement {
  const navigation = useAppNavigation();
  const { plan, done, reviewCaseIds } = day;
  const brief = reasonInBrief(day);
  const next = plan.blocks.findIndex(({ target }, index) => done[index] < target);
  return (
    <RowGroup label="Today’s routine">
      <View>
        <AppText variant="heading">{headline(day)}</AppText>
        {brief !== null && (
          <AppText variant="label" tone="muted">
            {brief}
          </AppText>
        )}
        {plan.blocks.map(({ type, lessonId }, index) => (
          <BlockRow key={`${type}${lessonId}${index}`} day={day} index={index} />
        ))}
      </View>
      {next >= 0 ? (
        <Button
          kind="primary"
          label={done.some((count) => count > 0) ? 'Continue' : 'Start'}
          onPress={() => openBlock(navigation, day, next)}
        />
      ) : (
        <Banner tone="success" text="Today’s routine is done. There is a new one tomorrow." />
      )}
      {reviewCaseIds.length > 0 && (
        <LinkRow
          label={`Optional review: ${formatCount(reviewCaseIds.length, 'case')} due`}
          help={namedCases(reviewCaseIds)}
          onPress={() =>
            navigation.navigate('Drill', {
              caseIds: reviewCaseIds.join(),
              title: 'Optional review',
              target: String(reviewCaseIds.length),
            })
          }
        />
      )}
    </RowGroup>
  );
}

export function MinutesSetting(): ReactElement {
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
    </Column>
  );
}

const styles = StyleSheet.create({
  amounts: { alignItems: 'flex-end' },
});
