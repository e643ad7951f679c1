import { FROM_MEMORY } from '@cube-timer/core/coach/beginner/primers.ts';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../types/routes';
import { LessonPlayer } from '../lessons/LessonPlayer';

export function SequencesScreen({ navigation }: ScreenProps<'Sequences'>): ReactElement {
  return <LessonPlayer lesson={FROM_MEMORY} onDone={() => navigation.goBack()} />;
}
