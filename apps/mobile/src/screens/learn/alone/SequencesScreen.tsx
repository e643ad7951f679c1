import { FROM_MEMORY } from '@cube-timer/core/coach/beginner/primers.ts';
import type { ReactElement } from 'react';
import { useOwnColours } from '../../../flows/own-colours';
import type { ScreenProps } from '../../../types/routes';
import { LessonPlayer } from '../lessons/LessonPlayer';

export function SequencesScreen({ navigation }: ScreenProps<'Sequences'>): ReactElement {
  const lesson = useOwnColours(FROM_MEMORY);
  return <LessonPlayer lesson={lesson} onDone={() => navigation.goBack()} />;
}
