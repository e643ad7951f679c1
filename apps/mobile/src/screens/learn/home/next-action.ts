import { findNextUp, startingStickers, type NextUp } from '@cube-timer/core/lessons';
import { openTab, useAppNavigation } from '../../../flows/app-navigation';
import { useLadder } from '../../../flows/ladder';
import { useCoachPlace } from '../../../store/coach-place';
import { sessionSolves, useFromRecords, useRecord, useRecordList } from '../../../store/records';
import { useUserProfile } from '../../../store/user-profile';
import { BASICS_ITEMS, STEP_ITEMS, type CourseItem } from './course';

export type SectionId = 'basics' | 'steps' | 'faster';

export interface NextAction extends Omit<CourseItem, 'lessonId' | 'open'> {
  lessonId?: string;
  section: SectionId;
  /** Where it stands in the course. */
  place: string;
  open: () => void;
}

const COURSE = {
  basicsIds: BASICS_ITEMS.map(({ lessonId }) => lessonId),
  stepIds: STEP_ITEMS.map(({ lessonId }) => lessonId),
};

function useNextUp(coaching: boolean): NextUp {
  const coachedAt = useRecord('device', 'coach-place')?.updatedAt ?? null;
  return findNextUp(
    {
      level: useUserProfile().level,
      progress: useRecordList('lessonProgress'),
      coachedAt: coaching ? coachedAt : null,
      hasTimedSolve: useFromRecords(() => sessionSolves.sessionIds().length > 0),
    },
    COURSE,
  );
}

/** What the Continue button shows and does. */
export function useNextAction(): NextAction {
  const navigation = useAppNavigation();
  const coached = useCoachPlace();
  const next = useNextUp(coached !== null);
  const rung = useLadder().suggested;

  if (next.kind === 'basics' || next.kind === 'step') {
    const [section, items, name] =
      next.kind === 'basics'
        ? (['basics', BASICS_ITEMS, 'Cube Basics, lesson'] as const)
        : (['steps', STEP_ITEMS, 'First solve, step'] as const);
    const item = items[next.index];
    const place = `${name} ${next.index + 1} of ${items.length}`;
    return { ...item, section, place, open: () => item.open(navigation) };
  }
  if (next.kind === 'coach' && coached) {
    return {
      lessonId: STEP_ITEMS[coached.step - 1].lessonId,
      stickers: coached.now,
      section: 'steps',
      place: `First solve, step ${coached.step} of ${STEP_ITEMS.length}`,
      title: 'Your cube',
      detail: 'Carry on from where you stopped',
      open: () => navigation.navigate('Coach'),
    };
  }
  const solved = { section: 'faster', stickers: startingStickers({}) } as const;
  if (next.kind === 'timer') {
    return {
      ...solved,
      place: 'You can solve the cube',
      title: 'Time a solve',
      detail: 'Set a first time to beat',
      open: () => openTab(navigation, 'Timer', { mode: 'beginner' }),
    };
  }
  return {
    ...solved,
    place: 'Get faster',
    title: rung.title,
    detail: rung.summary,
    open: () => navigation.navigate('Rung', { rungId: rung.id }),
  };
}
