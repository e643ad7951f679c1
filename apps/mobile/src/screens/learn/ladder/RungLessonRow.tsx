import type { Rung } from '@cube-timer/core/lessons/ladder';
import { rungLesson } from '@cube-timer/core/lessons/ladder/rung-lessons.ts';
import { startingStickers } from '@cube-timer/core/lessons';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { lessonPlaces } from '../../../store/lesson-place';
import { Chip } from '../../../ui/Chip';
import { CubePicture } from '../../../ui/cube/CubePicture';
import { LinkRow } from '../../../ui/rows';

const PICTURE_SIZE = 76;

interface RungLessonRowProps {
  rung: Rung;
  done: boolean;
  onPress: () => void;
}

export function RungLessonRow({ rung, done, onPress }: RungLessonRowProps): ReactElement {
  const { pages } = useMemo(() => rungLesson(rung, Math.random), [rung]);
  const place = Math.min(lessonPlaces.useValue()[rung.lessonId] ?? 0, pages.length - 1);
  const { title, cube } = pages[place];
  return (
    <LinkRow
      testID="rung-lesson"
      label={`Lesson: ${title}`}
      help={place > 0 ? `Page ${place + 1} of ${pages.length}` : `${pages.length} short pages`}
      leading={
        <View aria-hidden>
          <CubePicture stickers={startingStickers(cube)} view={cube.view} size={PICTURE_SIZE} />
        </View>
      }
      trailing={done && <Chip label="Done" tone="success" />}
      onPress={onPress}
    />
  );
}
