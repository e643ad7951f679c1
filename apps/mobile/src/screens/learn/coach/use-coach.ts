import {
  canBeCoached,
  coachPages,
  placeAt,
  type CoachPlace,
} from '@cube-timer/core/coach/beginner';
import { useEffect, useState } from 'react';
import { reportingFailure } from '../../../flows/report-failure';
import { coachPlace, useCoachPlace } from '../../../store/coach-place';

export type CoachState =
  { phase: 'choosing'; problem?: string } | { phase: 'coaching'; place: CoachPlace };

export function beginning(start: string, source: CoachPlace['source']): CoachState {
  if (!canBeCoached(start)) {
    return { phase: 'choosing', problem: 'No cube has those colours. Scan yours again.' };
  }
  const [first] = coachPages(start);
  return first
    ? { phase: 'coaching', place: placeAt({ source, start }, first) }
    : { phase: 'choosing', problem: 'That cube is already solved. Mix it up first.' };
}

function resumed(): CoachState {
  const place = coachPlace.get();
  return place ? { phase: 'coaching', place } : { phase: 'choosing' };
}

/**
 * What the coach is doing. A newly scanned cube takes over. The place is stored as it changes, but
 * only its closing is read back, so that coaching goes on even when the disk is full.
 */
export function useCoach(scanned: string | undefined): [CoachState, (state: CoachState) => void] {
  const [state, setState] = useState(resumed);
  const [lastScanned, setLastScanned] = useState<string>();
  if (scanned !== lastScanned) {
    setLastScanned(scanned);
    if (scanned !== undefined) setState(beginning(scanned, 'scan'));
  }

  const isOpen = useCoachPlace() !== null;
  const [wasOpen, setWasOpen] = useState(isOpen);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (!isOpen) setState({ phase: 'choosing' });
  }

  const place = state.phase === 'coaching' ? state.place : null;
  useEffect(() => {
    if (place && place !== coachPlace.get()) {
      void reportingFailure(coachPlace.set(place), 'Your place was not saved.');
    }
  }, [place]);
  return [state, setState];
}
