import { partAt, partsOf, startingStickers, type Lesson } from '@cube-timer/core/lessons';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { reportingFailure } from '../../../flows/report-failure';
import { HandsFreeScope } from '../../../components/viewer/hands-free';
import { MoveViewer } from '../../../components/viewer/MoveViewer';
import { useNarration } from '../../../components/viewer/narration';
import { SpokenPaging } from '../../../components/viewer/VoiceOptions';
import { lessonPlaces, setLessonPlace } from '../../../store/lesson-place';
import { AppText } from '../../../ui/AppText';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { useWindowShape } from '../../../ui/cube/stage-room';
import { Column, Inline, useHasWidthFor } from '../../../ui/layout';
import { Page } from '../../../ui/Page';
import { ProgressBar } from '../../../ui/ProgressBar';
import { CheckQuestion } from './CheckQuestion';
import type { Verdict } from './exercise-props';
import { FindExercise } from './FindExercise';
import { LessonFinished } from './LessonFinished';
import { TryExercise } from './TryExercise';

interface LessonPlayerProps {
  lesson: Lesson;
  /** The last page was passed. Recording that the lesson is complete is the caller's job. */
  onDone: () => void;
  /** For a lesson in parts, which offers to stop after each. */
  breaks?: { onPartDone: () => void; onStop: () => void };
  /** For the button that passes the last page. */
  doneLabel?: string;
  /** A small picture to stand beside a page's words. */
  figure?: (pageIndex: number) => ReactNode;
}

function keepPlace(lessonId: string, index: number): void {
  void reportingFailure(setLessonPlace(lessonId, index));
}

/** A whole screen that takes the learner through a lesson, from the page where they left it. */
export function LessonPlayer({
  lesson,
  onDone,
  breaks,
  doneLabel = 'Finish',
  figure,
}: LessonPlayerProps): ReactElement {
  const { id, title, pages } = lesson;
  const [index, setIndex] = useState(() => Math.min(lessonPlaces.get()[id] ?? 0, pages.length - 1));
  const [verdict, setVerdict] = useState<Verdict | null>(null);
  const [pausing, setPausing] = useState(false);
  const page = pages[index];
  const parts = partsOf(lesson);
  const part = partAt(parts, index);
  const pageOfPart = index - part.start + 1;
  const isLast = index === pages.length - 1;

  const open = (target: number): void => {
    setIndex(target);
    setVerdict(null);
    keepPlace(id, target);
  };
  const previous = (): void => open(Math.max(0, index - 1));
  const next = (): void => {
    if (breaks && !isLast && pageOfPart === part.length) {
      breaks.onPartDone();
      setPausing(true);
    }
    if (!isLast) return open(index + 1);
    keepPlace(id, 0);
    onDone();
  };

  const shape = useWindowShape();
  const figureBeside = useHasWidthFor('pictureBesideWords');

  const intro = (
    <Inline gap="md" wrap={!figureBeside}>
      <Column gap="xs" aria-live="polite" style={figureBeside ? styles.words : styles.allWidth}>
        <AppText role="heading" aria-level={2} variant="heading">
          {page.title}
        </AppText>
        <AppText>{page.text}</AppText>
      </Column>
      {figure?.(index)}
    </Inline>
  );
  const narration = `${page.title}. ${page.text}`;
  const isExercise = page.kind !== 'look' && page.kind !== 'watch';
  const exerciseWords = verdict?.text ?? narration;
  useNarration({ cue: isExercise && !pausing ? exerciseWords : null, words: () => exerciseWords });
  if (pausing && breaks) {
    const done = part.number - 1;
    return (
      <LessonFinished
        title={title}
        heading={`Part ${done} of ${parts.length} done`}
        detail="Try it on your own cube before you go on. Your place is kept."
        progress={{ label: 'Parts done', done, total: parts.length }}
        next={{ title: part.title, open: () => setPausing(false) }}
        onLeave={breaks.onStop}
      />
    );
  }

  const unanswered = isExercise && !verdict?.right;
  const banner = verdict && (
    <Banner text={verdict.text} tone={verdict.right ? 'success' : 'warning'} />
  );
  const exercise = {
    intro,
    onVerdict: setVerdict,
    children: (
      <>
        {shape === 'tablet' && banner}
        <SpokenPaging onNext={next} onPrevious={previous} />
      </>
    ),
  };
  return (
    <Page
      title={title}
      scrollKey={index}
      actions={
        <AppText variant="label" tone="muted" tabular>
          {parts.length > 1 && `Part ${part.number} · `}
          {pageOfPart} of {part.length}
        </AppText>
      }
      notice={shape === 'upright' && banner}
      footer={
        <Inline>
          {shape === 'sideways' && banner && <View style={styles.verdict}>{banner}</View>}
          {index > 0 && <Button label="Previous" onPress={previous} />}
          <Button
            label={unanswered ? 'Skip' : isLast ? doneLabel : 'Next'}
            kind={unanswered ? 'outline' : 'primary'}
            grow
            onPress={next}
          />
        </Inline>
      }
    >
      <ProgressBar label="Lesson" done={pageOfPart} total={part.length} />
      <HandsFreeScope>
        {page.kind === 'try' ? (
          <TryExercise key={index} page={page} {...exercise} />
        ) : page.kind === 'find' ? (
          <FindExercise key={index} page={page} {...exercise} />
        ) : page.kind === 'check' ? (
          <CheckQuestion key={index} page={page} {...exercise} />
        ) : (
          <MoveViewer
            pinned
            stickers={startingStickers(page.cube)}
            moves={page.kind === 'watch' ? page.moves : ''}
            view={page.cube.view}
            labels={page.cube.labels}
            intro={intro}
            narration={narration}
            onPastEnd={next}
            onBeforeStart={previous}
          />
        )}
      </HandsFreeScope>
    </Page>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  allWidth: { width: '100%' },
  verdict: { flex: 4 },
});
