import {
  beginnerSteps,
  lessonsDoneBy,
  newsAt,
  pagesAround,
  placeAt,
  type CoachPlace,
} from '@cube-timer/core/coach/beginner';
import { useMemo, type ReactElement } from 'react';
import { useAppNavigation } from '../../../flows/app-navigation';
import { reportingFailure } from '../../../flows/report-failure';
import { CoachPlayer } from '../../../components/coach/CoachPlayer';
import { coachPlace } from '../../../store/coach-place';
import { completeLesson, useCompletedLessons } from '../../../store/lesson-progress';
import { Column } from '../../../ui/layout';
import { LinkRow } from '../../../ui/rows';

interface CoachedSolveProps {
  place: CoachPlace;
  onPlace: (place: CoachPlace) => void;
  onNewCube: () => void;
}

export function CoachedSolve({ place, onPlace, onNewCube }: CoachedSolveProps): ReactElement {
  const navigation = useAppNavigation();
  const completed = useCompletedLessons();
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
    <CoachPlayer
      title={`Step ${step.number} of ${beginnerSteps.length}: ${step.title}`}
      page={page}
      index={index}
      total={pages.length}
      news={newsAt(pages, index)}
      move={place.move}
      onMove={(move) => onPlace({ ...place, move })}
      onNext={next}
      onPrevious={previous}
      other={{ label: 'Mine looks different', onPress: () => navigation.navigate('Scan') }}
    >
      {() => (
        <Column gap="xs">
          <LinkRow
            label={`Read about step ${step.number}`}
            help={step.goal.text}
            onPress={() => navigation.push('Step', { step: String(step.number) })}
          />
          <LinkRow label="Start with another cube" onPress={onNewCube} />
        </Column>
      )}
    </CoachPlayer>
  );
}
