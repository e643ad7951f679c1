import { SIZES } from '@cube-timer/shared/tokens';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Column } from '../../../ui/layout';
import { Page } from '../../../ui/Page';
import { ProgressBar } from '../../../ui/ProgressBar';

interface LessonFinishedProps {
  /** For the top bar. */
  title: string;
  heading: string;
  detail: string;
  progress: ComponentProps<typeof ProgressBar>;
  next: { title: string; open: () => void };
  onLeave: () => void;
}

/** A place to stop, after a lesson or one part of a long one. */
export function LessonFinished({
  title,
  heading,
  detail,
  progress,
  next,
  onLeave,
}: LessonFinishedProps): ReactElement {
  return (
    <Page
      title={title}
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
          {heading}
        </AppText>
        <AppText tone="muted" centred>
          {detail}
        </AppText>
        <View style={styles.bar}>
          <ProgressBar {...progress} />
        </View>
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  bar: { width: '100%', maxWidth: SIZES.emptyState },
});
