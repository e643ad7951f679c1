import { lastLayerOf, retold } from '@cube-timer/core/coach/beginner/colour-scheme.ts';
import { useEffect, useMemo } from 'react';
import { lastLayerColour } from '../store/cube-colours';
import { reportingFailure } from './report-failure';

/** From now on, the lessons and steps take this cube's colours. */
export function useLearnColoursOf(stickers: string | undefined): void {
  const colour = stickers === undefined ? undefined : lastLayerOf(stickers);
  useEffect(() => {
    if (colour) void reportingFailure(lastLayerColour.update(() => colour));
  }, [colour]);
}

/** A step, a lesson or a text, in the colours of the learner's cube. */
export function useOwnColours<Content>(content: Content): Content {
  const colour = lastLayerColour.useValue();
  return useMemo(() => retold(content, colour), [content, colour]);
}
