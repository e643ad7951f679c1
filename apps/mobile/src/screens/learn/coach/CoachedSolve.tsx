import { movesOf } from '@cube-timer/core/playback';
import {
  beginnerSteps,
  lessonsDoneBy,
  newsAt,
  pagesAround,
  placeAt,
  type CoachPlace,
} from '@cube-timer/core/coach/beginner';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useAppNavigation } from '../../../flows/app-navigation';
import { reportingFailure } from '../../../flows/report-failure';
import { MoveViewer } from '../../../components/viewer/MoveViewer';
import { useScreenAwake } from '../../../lib/device/keep-awake';
import { coachPlace } from '../../../store/coach-place';
import { completeLesson, useCompletedLessons } from '../../../store/lesson-progress';
import { IconButton } from '../../../ui/Button';
import { Column } from '../../../ui/layout';
import { NumberedList } from '../../../ui/NumberedList';
import { Page } from '../../../ui/Page';
import { ProgressBar } from '../../../ui/ProgressBar';
import { LinkRow } from '../../../ui/rows';
import { Afterwards, SubHeading } from '../steps/parts';
import { OnwardFooter } from './OnwardFooter';
import { PieceBrief } from './PieceBrief';

interface CoachedSolveProps {
  place: CoachPlace;
  onPlace: (place: CoachPlace) => void;
  onNewCube: () => void;
}

export function CoachedSolve({ place, onPlace, onNewCube }: CoachedSolveProps): ReactElement {
  const navigation = useAppNavigation();
  const completed = useCompletedLessons();
  // Both hands are on the cube, often for longer than the screen stays on untouched.
  useScreenAwake(useIsFocused());
  const { start, now, source } = place;
  const pages = useMemo(() => pagesAround({ start, now }), [start, now]);
  const index = Math.max(
    0,
    pages.findIndex(({ before }) => before === now),
  );
  const page = pages[index];
  const step = beginnerSteps[page.step - 1];

  const previous = (): void => onPlace(placeAt(place, pages[Math.max(0, index - 1)]));
  const next = (): void => {
    const finished = lessonsDoneBy(pages, index, source).filter((id) => !completed.has(id));
    void reportingFailure(Promise.all(finished.map(completeLesson)));
    if (index + 1 < pages.length) return onPlace(placeAt(place, pages[index + 1]));
    void reportingFailure(coachPlace.set(null));
    navigation.replace('FirstSolve');
  };

  return (
    <Page
      title={`Step ${step.number} of ${beginnerSteps.length}: ${step.title}`}
      actions={
        index > 0 && (
          <IconButton label="Previous piece" icon="arrow-undo-outline" onPress={previous} />
        )
      }
      scrollKey={now}
      footer={
        <OnwardFooter
          played={place.move === movesOf(page.groups).length}
          onNext={next}
          other={{ label: 'Mine looks different', onPress: () => navigation.navigate('Scan') }}
        />
      }
    >
      <ProgressBar label="Your solve" done={index} total={pages.length} />
      <MoveViewer
        stickers={page.shown}
        moves={page.groups}
        view={page.view}
        outcome={page.outcome}
        startAt={place.move}
        intro={<PieceBrief page={page} news={newsAt(pages, index)} />}
        narration={`${page.title}. ${page.hold.words} ${page.why} ${page.recipe.replace(/× (\d)/, '$1 times')}`}
        onPosition={(move) => move !== place.move && onPlace({ ...place, move })}
        onPastEnd={next}
        onBeforeStart={previous}
      >
        {page.doing.length > 1 && (
          <>
            <SubHeading>What to do</SubHeading>
            <NumberedList items={page.doing} />
          </>
        )}
        <Afterwards stickers={page.after} view={page.view} text={page.outcome} />
        <Column gap="xs">
          <LinkRow
            label={`Read about step ${step.number}`}
            help={step.goal.text}
            onPress={() => navigation.push('Step', { step: String(step.number) })}
          />
          <LinkRow label="Start with another cube" onPress={onNewCube} />
        </Column>
      </MoveViewer>
    </Page>
  );
}
