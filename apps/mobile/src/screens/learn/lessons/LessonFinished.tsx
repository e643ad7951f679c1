import { basicsLessons, type Lesson } from '@cube-timer/core/lessons';
import { SIZES } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCompletedLessons } from '../../../store/lesson-progress';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Column } from '../../../ui/layout';
import { Page } from '../../../ui/Page';
import { ProgressBar } from '../../../ui/ProgressBar';

interface LessonFinishedProps {
  lesson: Lesson;
  next: { title: string; open: () => void };
  onLeave: () => void;
}

export function LessonFinished({ lesson, next, onLeave }: LessonFinishedProps): ReactElement {
  const completed = useCompletedLessons();
  const done = basicsLessons.filter(({ id }) => completed.has(id)).length;
  const total = basicsLessons.length;
  return (
    <Page
      title={lesson.title}
      footer={
        <>
          <Button label={`Next: ${next.title}`} kind="primary" onPress={next.open} />
          <Button label="Stop for now" kind="quiet" onPress={onLeave} />
        </>
      }
    >
      <Column style={styles.centre}>
        <Icon name="checkmark-circle" size={72} tone="success" />
        <AppText role="heading" aria-level={2} variant="title" centred>
          {done === total ? 'You know the basics' : 'Lesson done'}
        </AppText>
        <AppText tone="muted" centred>
          {done === total
            ? 'Now solve your own cube, in seven steps.'
            : `That is ${done} of the ${total} lessons in Cube Basics.`}
        </AppText>
        <View style={styles.bar}>
          <ProgressBar label="Cube Basics" done={done} total={total} />
        </View>
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  bar: { width: '100%', maxWidth: SIZES.emptyState },
});
