import {
  beginnerSteps,
  helpWith,
  lessonsAfter,
  lessonsDoneBy,
  mendingPage,
  pagesAround,
  placeAfterSlip,
  placeAt,
  questionsOn,
  slipsAt,
  stepHeading,
  winOf,
  type CoachPlace,
  type Slip,
  type Win,
} from '@cube-timer/core/coach/beginner';
import { movesOf } from '@cube-timer/core/playback';
import { useMemo, useState, type ReactElement } from 'react';
import { CoachPlayer } from '../../../components/coach/CoachPlayer';
import { useAppNavigation } from '../../../flows/app-navigation';
import { useLearnColoursOf, useOwnColours } from '../../../flows/own-colours';
import { reportingFailure } from '../../../flows/report-failure';
import { coachPlace } from '../../../store/coach-place';
import { markLessons, marksUndoing, useCompletedLessons } from '../../../store/lesson-progress';
import { Column } from '../../../ui/layout';
import { LinkRow } from '../../../ui/rows';
import { AloneStep } from '../alone/AloneStep';
import { LessonPlayer } from '../lessons/LessonPlayer';
import { StepWon } from '../steps/StepWon';
import { usePrimer } from '../steps/use-primer';
import { SlipSheet } from './SlipSheet';

interface CoachedSolveProps {
  place: CoachPlace;
  onPlace: (place: CoachPlace) => void;
  onNewCube: () => void;
}

/** What stands between the learner and the page. It lapses if a scan changes the cube. */
type Interlude = { now: string } & (
  { kind: 'won'; win: Win; undoing: Record<string, boolean> } | { kind: 'slips' }
);

export function CoachedSolve({ place, onPlace, onNewCube }: CoachedSolveProps): ReactElement {
  const navigation = useAppNavigation();
  const { start, now, source, slip, move } = place;
  const pages = useMemo(() => pagesAround({ start, now }), [start, now]);
  const index = Math.max(
    0,
    pages.findIndex(({ before }) => before === now),
  );
  const page = pages[index];
  useLearnColoursOf(start);
  const step = useOwnColours(beginnerSteps[page.step - 1]);
  const params = { step: String(step.number) };
  const help = helpWith(step.number, useCompletedLessons());
  const primer = usePrimer(step, page);
  const [opened, open] = useState<Interlude>();
  const interlude = opened?.now === now ? opened : undefined;
  const [coachedStep, setCoachedStep] = useState<number>();
  // The same slip twice gives the same page, which must still start from its first move.
  const [slipCount, setSlipCount] = useState(0);

  const goTo = (to: CoachPlace): void => {
    open(undefined);
    onPlace(to);
  };
  const previous = (): void =>
    goTo(placeAt(place, slip === undefined ? pages[Math.max(0, index - 1)] : page));
  const backOne = (): void => {
    if (slip !== undefined || index === 0) return previous();
    const last = pages[index - 1];
    goTo({ ...placeAt(place, last), move: movesOf(last.groups).length });
  };
  const next = (): void => {
    const following = pages.at(index + 1);
    const endsStep = following?.step !== step.number;
    const answered = endsStep && help !== 'told' && !place.helped;
    const marks = {
      ...Object.fromEntries(lessonsDoneBy(pages, index, source).map((id) => [id, true])),
      ...(answered && lessonsAfter(step.number, 'answered')),
    };
    const undoing = marksUndoing(marks);
    void reportingFailure(markLessons(marks));
    if (!following) {
      void reportingFailure(coachPlace.set(null));
      return navigation.replace('FirstSolve');
    }
    goTo(placeAt(place, following));
    if (!endsStep) return;
    const win = winOf(step.number, page.after, following.step);
    open({ kind: 'won', now: following.before, win, undoing });
  };
  const noteHelp = (): void => {
    onPlace({ ...place, helped: true });
    void reportingFailure(markLessons(lessonsAfter(step.number, 'helped')));
  };
  const scan = (): void => {
    open(undefined);
    navigation.navigate('Scan', { method: 'beginner' });
  };

  if (interlude?.kind === 'won') {
    const notYet = (): void => {
      void reportingFailure(markLessons(interlude.undoing));
      backOne();
    };
    return <StepWon win={interlude.win} onNext={() => open(undefined)} onNotYet={notYet} />;
  }
  const isUntouched = move === 0 && slip === undefined;
  if (primer && isUntouched) return <LessonPlayer key={primer.lesson.id} {...primer} />;
  // Someone who scans a cube that is past the daisy has come for help with it.
  const beginsStep = index > 0 ? pages[index - 1].step < step.number : step.number === 1;
  if (help === 'alone' && beginsStep && isUntouched && coachedStep !== step.number) {
    return (
      <AloneStep
        step={step}
        onHelp={() => setCoachedStep(step.number)}
        onDone={() => navigation.replace('Alone', { ...params, part: 'check' })}
      />
    );
  }

  const slips = (): Slip[] => slipsAt(place, page);
  const carryOn = (picked: Slip): void => {
    setSlipCount(slipCount + 1);
    goTo(placeAfterSlip(place, page, picked));
  };
  const looksDifferent = (): void => (slips().length > 0 ? open({ kind: 'slips', now }) : scan());
  return (
    <>
      <CoachPlayer
        key={slipCount}
        title={stepHeading(step)}
        page={slip === undefined ? page : mendingPage(page, slip)}
        index={index}
        total={pages.length}
        prompts={help === 'told' || slip !== undefined ? [] : questionsOn(page)}
        move={move}
        onMove={(made) => onPlace({ ...place, move: made })}
        onNext={next}
        onPrevious={previous}
        onBackOne={backOne}
        onHelped={noteHelp}
        other={{ label: 'Mine looks different', onPress: looksDifferent }}
      >
        {() => (
          <Column gap="xs">
            {help !== 'told' && (
              <LinkRow
                label="Do this whole step myself"
                onPress={() => navigation.navigate('Alone', { ...params, part: 'do' })}
              />
            )}
            <LinkRow
              label={`Read about step ${step.number}`}
              help={step.goal.text}
              onPress={() => navigation.push('Step', params)}
            />
            <LinkRow label="Start with another cube" onPress={onNewCube} />
          </Column>
        )}
      </CoachPlayer>
      {interlude?.kind === 'slips' && (
        <SlipSheet
          slips={slips()}
          view={page.view}
          onPick={carryOn}
          onScan={scan}
          onClose={() => open(undefined)}
        />
      )}
    </>
  );
}
